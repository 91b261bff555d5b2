import { isoMonth } from '../cleaning/dates';
import { meanOf, sumOf } from '../decimal/arithmetic';
import { showDecimal, type Separator } from '../decimal/grammar';
import { readNumbers } from '../statistics/numbers';
import { repairHeadings } from '../structure/headings';
import { columnCells, type Row, type Table } from '../table/table';
import { quoted } from '../text/phrases';
import { sortRows } from './sort';

export const GROUP_ORDERS = ['rows', 'name', 'highest', 'lowest'] as const;

export type GroupOrder = (typeof GROUP_ORDERS)[number];

export const GROUP_ORDER_NAMES: Record<GroupOrder, string> = {
  rows: 'in row order',
  name: 'by name or month',
  highest: 'highest first',
  lowest: 'lowest first',
};

export interface Totals {
  readonly by: number;
  readonly byMonth: boolean;
  /** The column to add up, or null to count rows only. */
  readonly of: number | null;
  readonly order: GroupOrder;
}

const NOT_A_DATE = 'Not a date';

/** Where the figures stand in a table of totals. */
const COUNT_COLUMN = 1;
const SUM_COLUMN = 2;
export const DECIMAL_COLUMNS = [SUM_COLUMN, SUM_COLUMN + 1];

function groupRows(rows: readonly Row[], { by, byMonth }: Totals): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const name = byMonth ? (isoMonth(row[by]) ?? NOT_A_DATE) : row[by];
    const group = groups.get(name);
    if (group) group.push(row);
    else groups.set(name, [row]);
  }
  return groups;
}

function sumCells(cells: readonly string[], separator: Separator): string[] {
  const { values, invalidRows } = readNumbers(cells, separator);
  const sum = sumOf(values);
  const figures = values.length === 0 ? ['', ''] : [sum, meanOf(sum, values.length)];
  return [...figures.map((figure) => showDecimal(figure, separator)), String(invalidRows.length)];
}

/** One row per group. A group without a valid number has an empty sum and mean. */
export function totalRows({ headers, rows }: Table, totals: Totals, separator: Separator): Table {
  const { by, byMonth, of, order } = totals;
  const figures = of === null ? [] : [`Sum of ${headers[of]}`, `Mean of ${headers[of]}`, 'Invalid left out'];
  const groups = [...groupRows(rows, totals)].map(([name, group]) => [
    name,
    String(group.length),
    ...(of === null ? [] : sumCells(columnCells(group, of), separator)),
  ]);
  const key =
    order === 'name'
      ? ({ col: 0, dir: 'asc', mode: 'text' } as const)
      : ({
          col: of === null ? COUNT_COLUMN : SUM_COLUMN,
          dir: order === 'lowest' ? 'asc' : 'desc',
          mode: 'decimal',
        } as const);
  return {
    headers: repairHeadings([byMonth ? `Month of ${headers[by]}` : headers[by], 'Count', ...figures]),
    rows: sortRows(groups, order === 'rows' ? [] : [key], separator),
  };
}

export function describeTotals({ by, byMonth, of, order }: Totals, headers: Row): string {
  const what = of === null ? 'Count rows' : `Total ${quoted(headers[of])}`;
  const ordering = order === 'rows' ? '' : `, ordered ${GROUP_ORDER_NAMES[order]}`;
  return `${what} by ${byMonth ? 'the month of ' : ''}${quoted(headers[by])}${ordering}.`;
}
