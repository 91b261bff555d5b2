import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SEPARATOR_NAMES, SEPARATORS, type Separator } from '../../services/decimal/grammar';
import type { SeparatorQuestion } from '../../services/profile/separator';
import { capitalised } from '../../services/text/phrases';
import { Labelled } from './Labelled';
import { Notice } from './Notice';
import { Option } from './Option';
import { Segments } from './Segments';

interface Props {
  /** Where the data does not settle the separator, each choice says what it would mean. */
  question: SeparatorQuestion | null;
  chosen: Separator | null;
  hint?: string;
  onChoose(separator: Separator): void;
}

const LABEL = 'Decimal separator';

function nameOf(separator: Separator): string {
  return capitalised(SEPARATOR_NAMES[separator]);
}

export function SeparatorChoice({ question, chosen, hint, onChoose }: Props): ReactElement {
  if (!question)
    return (
      <Segments label={LABEL} values={SEPARATORS} nameOf={nameOf} chosen={chosen} hint={hint} onChoose={onChoose} />
    );
  return (
    <Labelled label={LABEL}>
      {chosen === null && <Notice tone="caution" message={question.message} />}
      <View role="radiogroup" aria-label={LABEL}>
        {SEPARATORS.map((separator) => (
          <Option
            key={separator}
            name={question.readings[separator]}
            detail={`${nameOf(separator)} is the decimal separator`}
            chosen={separator === chosen}
            onChoose={() => onChoose(separator)}
          />
        ))}
      </View>
    </Labelled>
  );
}
