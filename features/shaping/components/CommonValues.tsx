import { useMemo, type ReactElement } from 'react';
import { ChipRow, Chip } from '../../../components/ui/Chip';
import type { Table } from '../../../services/table/table';
import { cellExcerpt } from '../../../services/text/visible';
import { commonValues } from '../shapingModel';

interface Props {
  source: Table;
  col: number;
  typed: string;
  onChoose(value: string): void;
}

/** A column's most common values, to filter by without typing. */
export function CommonValues({ source, col, typed, onChoose }: Props): ReactElement | null {
  const values = useMemo(() => commonValues(source, col), [source, col]);
  if (values.length === 0 || values.includes(typed)) return null;
  return (
    <ChipRow>
      {values.map((value) => (
        <Chip key={value} text={cellExcerpt(value, 24)} onPress={() => onChoose(value)} />
      ))}
    </ChipRow>
  );
}
