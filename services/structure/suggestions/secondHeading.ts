import type { CsvRecord } from '../../csv/parse';
import { cellKind } from '../../profile/kind';
import type { Row } from '../../table/table';
import { capitalised, lineList } from '../../text/phrases';
import { evidence } from '../document';
import { startsOutOfPlace } from './footnote';
import { areNumericHeadings } from './numericHeadings';
import { cellAt, fitOf, isLoneText, repeats, type Shape } from './shape';
import type { Detector } from './suggestion';
import { describesColumn, standsForValue } from './words';

const MAX_ROWS = 10;

/** Whether the row leaves the first column empty, where every data row has its name or key. */
function lacksKey(cells: Row, shape: Shape): boolean {
  return shape.alwaysFilled.length > 0 && cellAt(cells, shape.alwaysFilled[0]) === '';
}

/** A record gives itself away by a word such as "pending", or by one that comes up again in its column. */
function holdsValue(record: CsvRecord, columns: readonly number[], below: readonly CsvRecord[]): boolean {
  return columns.some((column) => {
    const word = cellAt(record.cells, column);
    if (standsForValue(word) || cellKind(word) === 'number') return true;
    return below.some(({ cells }) => cells[column] === record.cells[column] && !repeats(cells, record));
  });
}

/** Beside a name, one letter alone is a size or a grade rather than a unit. */
function areUnits(words: readonly string[], cells: Row, shape: Shape): boolean {
  const first = cellAt(cells, 0);
  const isNamed = shape.kinds[0] === 'text' && cellKind(first) === 'text' && !describesColumn(first);
  return words.every(describesColumn) && !(isNamed && words.every((word) => /^[A-Z]$/.test(word)));
}

/** Headings differ from each other and cover most typed columns. Just two of them need a further sign. */
function areHeadings(words: readonly string[], columns: readonly number[], shape: Shape): boolean {
  if (columns.length * 2 <= shape.typed.length) return false;
  const different = new Set(words).size;
  return (
    different > 2 ||
    (different === 2 && (columns[0] === 0 || words.some((word) => word.length > 1 && describesColumn(word))))
  );
}

function isSecondHeading(record: CsvRecord, below: readonly CsvRecord[], shape: Shape): boolean {
  const { cells } = record;
  // A dash stands for "no unit".
  if (cells.length > 1 && cells.every((cell) => /^-?$/.test(cell.trim())))
    return !below.some((row) => repeats(row.cells, record));

  const { matching, clashing } = fitOf(cells, shape);
  const words = clashing.map((column) => cellAt(cells, column));
  if (holdsValue(record, clashing, below)) return false;
  const hasUnits = words.length > 0 && areUnits(words, cells, shape);
  if (matching.length > 0) {
    // Numbers head a column as years do, or as the 1000 of a row of units does.
    return lacksKey(cells, shape) && (hasUnits || (matching.length > 1 && areNumericHeadings(cells, matching, below)));
  }
  if (hasUnits) return true;
  if (words.length === 0) return false;
  if (isLoneText(cells)) return shape.filled > 2 && startsOutOfPlace(cells, shape);
  return lacksKey(cells, shape) || areHeadings(words, clashing, shape);
}

/** Below one such row, another needs only a label in place of the first column's number or date, and no value. */
function countHeadingRows(rows: readonly CsvRecord[], shape: Shape): number {
  let count = 0;
  for (; count < Math.min(MAX_ROWS, rows.length - 1); count++) {
    const { cells } = rows[count];
    const continues = count > 0 && startsOutOfPlace(cells, shape) && fitOf(cells, shape).matching.length === 0;
    if (!continues && !isSecondHeading(rows[count], rows.slice(count + 1), shape)) break;
  }
  return count;
}

/** Units or more headings between the headings and the data. */
export const secondHeading: Detector<'firstDataLine'> = {
  key: 'firstDataLine',
  detect({ document, layout, filledRows: body, shape }) {
    if (!layout.heading) return null;
    const count = countHeadingRows(body, shape);
    if (count === 0) return null;

    const rows = body.slice(0, count);
    const subject = capitalised(lineList(rows.map((record) => record.line)));
    return {
      value: body[count].line,
      reason: 'Units or second headings',
      message: `${subject} ${count === 1 ? 'looks' : 'look'} like units or more headings rather than data. Leave ${count === 1 ? 'it' : 'them'} out?`,
      evidence: evidence(document, rows),
      outcome: `Data starts on line ${body[count].line}.`,
      yes: 'Leave out',
      no: 'Keep',
    };
  },
};
