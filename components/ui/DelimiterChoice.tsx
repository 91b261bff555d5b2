import type { ReactElement } from 'react';
import { DELIMITER_NAMES, DELIMITERS, type Delimiter } from '../../services/csv/delimiter';
import type { DelimiterHint } from '../../services/structure/betterDelimiter';
import { Button } from './Button';
import { Notice } from './Notice';
import { Segments } from './Segments';

interface Props {
  chosen: Delimiter;
  hint?: string;
  onChoose(delimiter: Delimiter): void;
}

export function DelimiterChoice(props: Props): ReactElement {
  return (
    <Segments label="Delimiter" values={DELIMITERS} nameOf={(delimiter) => DELIMITER_NAMES[delimiter]} {...props} />
  );
}

/** Offers a delimiter that fits better. Nothing switches without the tap. */
export function DelimiterOffer({
  hint,
  onChoose,
}: { hint: DelimiterHint | null } & Pick<Props, 'onChoose'>): ReactElement | null {
  return (
    hint && (
      <Notice tone="caution" message={hint.message}>
        <Button
          label={`Use ${DELIMITER_NAMES[hint.delimiter]}`}
          size="small"
          onPress={() => onChoose(hint.delimiter)}
        />
      </Notice>
    )
  );
}
