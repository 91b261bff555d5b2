import { useState, type ReactElement } from 'react';
import type { Handoffs } from '../../context/handoff';
import { useOpenOnSource } from '../../hooks/useOpenOnSource';
import { planError } from '../../services/shaping/check';
import { blankPlan } from '../../services/shaping/plan';
import { withCondition, withFirstSortKey, withTotalsBy } from '../../services/shaping/starters';
import type { Source } from '../../services/store/records';
import type { Table } from '../../services/table/table';
import { ColumnSheet, type ColumnChoice } from './ColumnSheet';
import { TableBrowser } from './TableBrowser';

interface Props {
  source: Source;
  /** What `draft` made of the Source. Without the two, the Source itself is shown. */
  table?: Table;
  draft?: Handoffs['draft'];
}

/** The grid of a Source or of its result, with the ways from a column to its statistics or to a shaping by it. */
export function SourceBrowser({ source, table = source, draft }: Props): ReactElement {
  const open = useOpenOnSource();
  const [column, setColumn] = useState<number | null>(null);

  function follow(choice: ColumnChoice, shownColumn: number): void {
    if (choice === 'statistics') return open(source.id, 'statistics', draft, shownColumn);
    const plan = draft?.plan ?? blankPlan(source.headers);
    const col = plan.columns[shownColumn].sourceIndex;
    if (choice === 'totals') {
      const totalled = { ...plan, ...withTotalsBy(plan, source, col) };
      return open(source.id, planError(totalled) ? 'shape' : 'result', { plan: totalled }, col);
    }
    const change =
      choice === 'sort'
        ? { sort: withFirstSortKey(plan.sort, source, col) }
        : { filter: withCondition(plan.filter, source, col) };
    return open(source.id, 'shape', { plan: { ...plan, ...change } }, col);
  }

  return (
    <>
      <TableBrowser
        table={table}
        emptyText={source.rowCount > 0 ? 'No row passes the filter. Loosen a condition in Shaping.' : undefined}
        onOverview={() => open(source.id, 'overview', draft)}
        onPressHeading={setColumn}
      />
      {column !== null && (
        <ColumnSheet
          heading={table.headers[column]}
          choices={draft?.plan.totals ? ['statistics'] : ['statistics', 'sort', 'filter', 'totals']}
          onChoose={(choice) => follow(choice, column)}
          onClose={() => setColumn(null)}
        />
      )}
    </>
  );
}
