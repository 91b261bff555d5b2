import type { CsvRecord } from '../../csv/parse';
import { MAX_ROWS } from '../../table/limits';
import { capitalised, lineList, listOf } from '../../text/phrases';
import { evidence, isSetApart } from '../document';
import { isFootnote, isUnlikeRows } from './footnote';
import { markerOf } from './markers';
import { cellAt, filledCount, fitOf, repeats } from './shape';
import type { Detector, Reading } from './suggestion';
import { isSubtotalLabel, totalLabel } from './totalLabel';
import { isTotalRow } from './totalRow';

const MAX_LINES = 60;
/** Each line with figures may cost a sum over the table. */
const MAX_LINES_WITH_FIGURES = 12;
const MAX_SURCHARGES = 3;

interface Footer {
  readonly rows: readonly CsvRecord[];
  /** The last row of data. */
  readonly last: CsvRecord;
  /** A name for each kind of line in it. */
  readonly kinds: readonly string[];
}

/** What a line near the end is, or null where nothing shows that it is not a record. */
function footerKind({ document, layout, filledRows, shape }: Reading, index: number): string | null {
  const record = filledRows[index];
  const { cells } = record;
  const marker = markerOf(cells, layout.width);
  if (marker) return `a ${marker}`;

  const isWordList = layout.width === 1 && shape.typed.length === 0;
  if (!isWordList && repeats(cells, layout.heading)) return 'the headings again';

  const above = filledRows.slice(Math.max(0, index - MAX_ROWS - MAX_LINES), index);
  const setApart = isSetApart(document, filledRows[index - 1], record);
  if ((setApart && totalLabel(cells[0]) === 'whole') || isTotalRow(record, above, shape)) return 'a total';
  return isUnlikeRows(cells, shape) && isFootnote(cells, above, shape, setApart) ? 'a footnote' : null;
}

/** Whether a line is laid out like a subtotal just above it, and unlike the rows, as tax and postage are. */
function followsSubtotal({ filledRows, shape }: Reading, index: number): boolean {
  const { cells } = filledRows[index];
  if (filledCount(cells) >= shape.filled) return false;
  return filledRows.slice(Math.max(0, index - MAX_SURCHARGES), index).some((above) => {
    const sameLayout = above.cells.every((cell, column) => (cell.trim() === '') === (cellAt(cells, column) === ''));
    return sameLayout && above.cells.some(isSubtotalLabel);
  });
}

/** Walks up to the last line that is clearly a row. The footer starts at the highest line that is clearly none. */
function findFooter(reading: Reading): Footer | null {
  const { filledRows: rows, shape } = reading;
  const kinds: string[] = [];
  let start = rows.length;
  let withFigures = 0;
  for (let index = rows.length - 1; index > 0 && index >= rows.length - MAX_LINES; index--) {
    const kind = footerKind(reading, index);
    if (kind !== null) {
      kinds.unshift(kind);
      start = index;
    } else if (!isUnlikeRows(rows[index].cells, shape) && !followsSubtotal(reading, index)) break;
    if (fitOf(rows[index].cells, shape).matching.some((column) => column > 0)) withFigures++;
    if (withFigures === MAX_LINES_WITH_FIGURES) break;
  }
  return kinds.length > 0 ? { rows: rows.slice(start), last: rows[start - 1], kinds: [...new Set(kinds)] } : null;
}

/** Totals, footnotes, a closing code fence or the headings again, below the data. */
export const footer: Detector<'lastDataLine'> = {
  key: 'lastDataLine',
  detect(reading) {
    const found = findFooter(reading);
    if (!found) return null;
    const { rows, last, kinds } = found;
    const hasTotal = kinds.includes('a total');
    const subject = capitalised(lineList(rows.map((record) => record.line)));
    return {
      value: last.line,
      reason: hasTotal ? 'Total row' : 'Lines below the table',
      message: `${subject} ${rows.length === 1 ? 'looks' : 'look'} like ${listOf(kinds)} rather than data. Leave ${rows.length === 1 ? 'it' : 'them'} out?`,
      evidence: evidence(reading.document, rows),
      outcome: `Data ends on line ${last.line}${hasTotal ? ', so sums do not count the total twice' : ''}.`,
      yes: 'Leave out',
      no: 'Keep',
    };
  },
};
