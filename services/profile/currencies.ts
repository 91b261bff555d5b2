import { isCurrency } from '../cleaning/units';
import { columnCells, type Table } from '../table/table';
import { listOf, quoted } from '../text/phrases';

/** How many columns from its amounts a column of currencies may stand. */
const REACH = 2;

/** A warning for a column of amounts that has several currencies listed beside it. */
export function currencyNote({ headers, rows }: Table, amounts: number, groupedBy?: number): string | null {
  for (const [column, header] of headers.entries()) {
    if (Math.abs(column - amounts) > REACH || column === groupedBy) continue;
    if (!rows.every((row) => row[column] === '' || isCurrency(row[column]))) continue;
    const currencies = [...new Set(columnCells(rows, column))].filter((cell) => cell !== '');
    if (currencies.length > 1)
      return `${quoted(header)} holds ${listOf(currencies)}. Amounts are added as they are, with no conversion.`;
  }
  return null;
}
