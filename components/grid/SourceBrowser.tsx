import { useState, type ReactElement } from 'react';
import { useOpenOnSource } from '../../hooks/useOpenOnSource';
import { blankPlan, type Plan } from '../../services/shaping/plan';
import { withCondition, withFirstSortKey } from '../../services/shaping/starters';
import type { Source } from '../../services/store/records';
import type { Table } from '../../services/table/table';
import { ColumnSheet, type ColumnChoice } from './ColumnSheet';
import { TableBrowser } from './TableBrowser';

interface Props {
  source: Source;
  /** What a plan made of the Source. Without it, the Source itself is shown. */
  shaped?: { plan: Plan; table: Table };
}

/** The grid of a Source or of its result, with the ways from a column to its statistics or to Shaping. */
export function SourceBrowser({ source, shaped }: Props): ReactElement {
  const open = useOpenOnSource();
  const [column, setColumn] = useState<number | null>(null);
  const table = shaped?.table ?? source;
  const draft = shaped && { plan: shaped.plan };

  function follow(choice: ColumnChoice, shownColumn: number): void {
    if (choice === 'statistics') return open(source.id, 'statistics', draft, shownColumn);
    const plan = shaped?.plan ?? blankPlan(source.headers);
    const { sourceIndex } = plan.columns[shownColumn];
    const change =
      choice === 'sort'
        ? { sort: withFirstSortKey(plan.sort, source, sourceIndex) }
        : { filter: withCondition(plan.filter, source, sourceIndex) };
    return open(source.id, 'shape', { plan: { ...plan, ...change } }, sourceIndex);
  }

  return (
    <>
      <TableBrowser
        table={table}
        emptyText={source.rowCount > 0 ? 'No row passes the filter. Go back to change it.' : undefined}
        onOverview={() => open(source.id, 'overview', draft)}
        onPressHeading={setColumn}
      />
      {column !== null && (
        <ColumnSheet
          heading={table.headers[column]}
          choices={shaped?.plan.totals ? ['statistics'] : ['statistics', 'sort', 'filter']}
          onChoose={(choice) => follow(choice, column)}
          onClose={() => setColumn(null)}
        />
      )}
    </>
  );
}
