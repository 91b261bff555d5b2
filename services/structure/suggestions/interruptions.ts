import type { CsvRecord } from '../../csv/parse';
import { MAX_ROWS } from '../../table/limits';
import type { Row } from '../../table/table';
import { capitalised, countOf, lineList, listOf } from '../../text/phrases';
import { evidence } from '../document';
import { markerOf } from './markers';
import { hasHole, labelOf, repeats, type Shape } from './shape';
import type { Detector, Reading } from './suggestion';
import { isBalanceLabel, isSubtotalLabel, totalLabel } from './totalLabel';
import { isTotalRow } from './totalRow';

const KEY_COLUMNS = 4;

/** A test cheap enough for every row: one of its first values is missing, or a letter stands in place of a digit. */
function standsOut(cells: Row, { alwaysFilled, typed }: Shape): boolean {
  for (let index = 0; index < alwaysFilled.length && index < KEY_COLUMNS; index++) {
    if (!cells[alwaysFilled[index]]) return true;
  }
  return typed[0] === 0 && cells[0] > ':';
}

/** The rows since the last one with a total's label. */
function groupAbove(body: readonly CsvRecord[], index: number): CsvRecord[] {
  let start = index;
  while (start > 0 && totalLabel(labelOf(body[start - 1].cells)) === null) start--;
  return body.slice(start, index);
}

function interruption({ layout, options, shape }: Reading, record: CsvRecord, index: number): string | null {
  const { cells } = record;
  const marker = markerOf(cells, layout.width);
  if (marker) return `a ${marker}`;
  if (repeats(cells, layout.heading)) return 'the headings again';

  // In a ledger the opening balance is an entry like any other. A statement also ends with one.
  if (index === 0 && options.lastDataLine !== null && cells.some(isBalanceLabel) && !hasHole(cells, shape))
    return 'an opening balance';

  const label = labelOf(cells);
  if (isSubtotalLabel(label) && shape.typed.length > 0) return 'a total';
  // A total may lead the table. Further down, "Total" in a row like any other is a category.
  if (index > 0 && !standsOut(cells, shape)) return null;
  if (totalLabel(label) === null) return null;
  return isTotalRow(record, index === 0 ? layout.body.slice(1) : groupAbove(layout.body, index), shape)
    ? 'a total'
    : null;
}

/** Subtotals, comments, ruled lines or the headings again, between the rows. */
export const interruptions: Detector<'skipLines'> = {
  key: 'skipLines',
  detect(reading) {
    const { body, width } = reading.layout;
    if (width < 2 || body.length > MAX_ROWS * 3) return null;
    const kinds = body.map((record, index) => interruption(reading, record, index));
    const rows = body.filter((_, index) => kinds[index] !== null);
    if (rows.length === 0 || rows.length === body.length) return null;

    const lines = rows.map((record) => record.line);
    const what = listOf(
      [...new Set(kinds)].filter((kind) => kind !== null),
      'or',
    );
    return {
      value: lines,
      reason: 'Lines between the rows',
      message: `${capitalised(lineList(lines))} ${rows.length === 1 ? 'looks' : 'each look'} like ${what} rather than data. Leave ${rows.length === 1 ? 'it' : 'them'} out?`,
      evidence: evidence(reading.document, rows),
      outcome: `The table has ${countOf(rows.length, 'row')} fewer.`,
      yes: 'Leave out',
      no: 'Keep',
    };
  },
};
