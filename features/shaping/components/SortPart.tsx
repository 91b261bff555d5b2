import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { Segments } from '../../../components/ui/Segments';
import { MODES } from '../../../services/decimal/grammar';
import { MAX_SORT_KEYS, type SortKey } from '../../../services/shaping/sort';
import { freeColumns, startSortKey } from '../../../services/shaping/starters';
import { capitalised } from '../../../services/text/phrases';
import { replaced } from '../shapingModel';
import type { StepsProps } from '../useDraft';
import { Part, Step } from './Part';

export function SortPart(editor: StepsProps): ReactElement {
  const {
    source,
    steps: { sort, totals },
    onChange,
  } = editor;
  const free = freeColumns(source, sort);
  return (
    <Part
      title="Sort"
      hint={
        totals
          ? 'This orders the rows before they are totalled. Totals has its own "Order of groups".'
          : sort.length === 0 && 'Order the rows. Equal ones stay as they were.'
      }
    >
      {sort.map((key, index) => {
        const replace = (by: SortKey | null): void => onChange({ sort: replaced(sort, index, by) });
        return (
          <Step
            key={index}
            editor={editor}
            name={`sort key ${index + 1}`}
            columnLabel={index === 0 ? 'Sort by' : 'Then by'}
            col={key.col}
            onColumn={(col) => replace({ ...startSortKey(source, col), dir: key.dir })}
            onRemove={() => replace(null)}
          >
            <Segments
              hideLabel
              label="Sort mode"
              values={MODES}
              nameOf={capitalised}
              chosen={key.mode}
              onChoose={(mode) => replace({ ...key, mode })}
            />
            <Segments
              hideLabel
              label="Direction"
              values={['asc', 'desc']}
              nameOf={(dir) => (dir === 'asc' ? 'Ascending' : 'Descending')}
              chosen={key.dir}
              onChoose={(dir) => replace({ ...key, dir })}
            />
          </Step>
        );
      })}
      {sort.length < MAX_SORT_KEYS && free.length > 0 && (
        <Button
          label={sort.length === 0 ? 'Add sort' : 'Add sort key'}
          icon="add"
          look="tonal"
          size="small"
          onPress={() => onChange({ sort: [...sort, startSortKey(source, free[0])] })}
        />
      )}
    </Part>
  );
}
