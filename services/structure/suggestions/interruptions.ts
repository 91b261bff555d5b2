import type { CsvRecord } from '../../csv/parse';
import { MAX_ROWS } from '../../table/limits';
import { capitalised, countOf, lineList, listOf } from '../../text/phrases';
import { evidence } from '../document';
import { markerOf } from './markers';
import { repeats } from './shape';
import type { Detector, Reading } from './suggestion';
import { totalLabel } from './totalLabel';
import { isTotalRow } from './totalRow';

function interruption({ layout, shape }: Reading, record: CsvRecord, index: number): string | null {
  const { cells } = record;
  const marker = markerOf(cells, layout.width);
  if (marker) return `a ${marker}`;
  if (repeats(cells, layout.heading)) return 'the headings again';

  // Between the rows only a total that is unlike them counts: in a full row, "Total" is a category.
  const first = cells[0] || cells[1] || '';
  const unlike = shape.alwaysFilled.some((column) => !cells[column]) || (shape.typed[0] === 0 && first[0] > '9');
  if ((!unlike && index > 0) || totalLabel(first) === null) return null;
  return isTotalRow(record, index === 0 ? layout.body.slice(1) : [], shape) ? 'a total' : null;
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
