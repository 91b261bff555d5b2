import type { CsvRecord } from '../../csv/parse';
import { cellKind, sampleOf } from '../../profile/kind';
import { MAX_COLUMNS } from '../../table/limits';
import type { Row } from '../../table/table';
import { evidence } from '../document';
import { areNumericHeadings } from './numericHeadings';
import { cellAt, fitOf, repeats, type Shape } from './shape';
import type { Detector } from './suggestion';
import { standsForValue } from './words';

const SAMPLE_ROWS = 40;
const ADDRESS = /^(https?:\/\/|[\w.+-]+@[\w-]+\.\w)/;

/** The line has numbers and dates where the rows do. Only a date outweighs a word in such a column. */
function fitsTypedColumns(cells: Row, body: readonly CsvRecord[], shape: Shape): boolean {
  const { matching, clashing } = fitOf(cells, shape);
  if (matching.some((column) => shape.kinds[column] === 'date')) return matching.length >= clashing.length;
  const hasName = clashing.some((column) => !standsForValue(cellAt(cells, column)));
  return matching.length > clashing.length && !hasName && !areNumericHeadings(cells, matching, body);
}

/** Among text, a "heading" is a value where it is an address or keeps coming up in its own column. */
function fitsTextColumns(heading: CsvRecord, body: readonly CsvRecord[], shape: Shape): boolean {
  const rows = sampleOf(body, SAMPLE_ROWS).filter(({ cells }) => !repeats(cells, heading));
  return shape.alwaysFilled.some((column) => {
    const name = cellAt(heading.cells, column);
    if (name === '') return false;
    if (ADDRESS.test(name)) return rows.some(({ cells }) => ADDRESS.test(cellAt(cells, column)));
    return rows.filter(({ cells }) => cells[column] === heading.cells[column]).length >= Math.max(2, rows.length / 10);
  });
}

function readsAsData(heading: CsvRecord, body: readonly CsvRecord[], shape: Shape): boolean {
  if (body.length === 0) {
    const kinds = heading.cells.slice(0, MAX_COLUMNS).map(cellKind);
    return kinds.includes('date') && kinds.includes('number');
  }
  return shape.typed.length > 0 ? fitsTypedColumns(heading.cells, body, shape) : fitsTextColumns(heading, body, shape);
}

/** A first line that looks just like the rows under it. */
export const noHeadings: Detector<'noHeadings'> = {
  key: 'noHeadings',
  detect({ document, layout: { heading, body }, shape }) {
    if (!heading || !readsAsData(heading, body, shape)) return null;
    return {
      value: true,
      reason: 'No heading row',
      message: `Line ${heading.line} looks like data rather than headings. Read it as the first row?`,
      evidence: evidence(document, [heading]),
      outcome: 'The columns are named "Column 1", "Column 2" and so on. You can rename them in Shaping.',
      yes: 'It is data',
      no: 'Keep as headings',
    };
  },
};
