import { readAmount } from '../../cleaning/amount';
import type { CsvRecord } from '../../csv/parse';
import { isNear, isTooLong, sumOf } from '../../decimal/arithmetic';
import { readDecimal, SEPARATORS, type Separator } from '../../decimal/grammar';
import { cellKind, isNumeric } from '../../profile/kind';
import type { Row } from '../../table/table';
import { cellAt, hasHole, type Shape } from './shape';
import { totalLabel } from './totalLabel';

const COLUMNS_ADDED = 3;

function valueOf(cell: string, separator: Separator): string | null {
  const amount = readAmount(cell, separator);
  const value = amount && readDecimal(amount.plain, separator);
  return value === null || isTooLong(value) ? null : value;
}

/** Whether one of the row's last numbers is the sum of two or more numbers in the other rows. */
function addsUp(
  cells: Row,
  columns: readonly number[],
  others: readonly CsvRecord[],
  equal: (left: string, right: string) => boolean,
): boolean {
  return columns.slice(-COLUMNS_ADDED).some((column) =>
    SEPARATORS.some((separator) => {
      const total = valueOf(cells[column], separator);
      if (total === null || total === '0') return false;
      const values = others.flatMap((record) => valueOf(cellAt(record.cells, column), separator) ?? []);
      return values.filter((value) => value !== '0').length > 1 && equal(total, sumOf(values));
    }),
  );
}

/** A label alone makes no total: the row must also differ from the data, or hold the sum of the other rows. */
export function isTotalRow(record: CsvRecord, others: readonly CsvRecord[], shape: Shape): boolean {
  const cells = record.cells.slice(0, shape.width);
  const kinds = cells.map(cellKind);
  const numbers = kinds.flatMap((kind, column) => (isNumeric(kind) ? [column] : []));
  if (numbers.length === 0) return false;

  const dated = kinds.some((kind, column) => kind === 'date' && shape.kinds[column] === 'date');
  const labels = cells.map((cell, column) => (kinds[column] === 'text' ? totalLabel(cell) : null));
  const column = labels.findIndex((label) => label !== null);
  const same = (left: string, right: string): boolean => left === right;
  if (column < 0) {
    const unlike =
      shape.typed.some((typed) => kinds[typed] === 'text') || (hasHole(cells, shape) && !kinds.includes('text'));
    return unlike && !dated && addsUp(cells, numbers, others, same);
  }

  const label = labels[column];
  if (!dated && shape.typed.includes(column)) return true;
  // A label that data rows carry too is a category, as in a table of men, women and both.
  if (others.some((other) => other.cells[column] === cells[column] && !hasHole(other.cells, shape))) return false;
  if (label === 'certain') return true;
  if (dated) return label === 'whole' && addsUp(cells, numbers, others, same);
  const lacksName = shape.alwaysFilled.some(
    (each) => cellAt(cells, each) === '' && (each < column || !isNumeric(shape.kinds[each])),
  );
  const standsAlone = label === 'whole' || kinds.filter((kind) => kind === 'text').length === 1;
  return (lacksName && standsAlone) || addsUp(cells, numbers, others, label === 'whole' ? isNear : same);
}
