import type { CsvRecord } from '../../csv/parse';
import { sampleOf } from '../../profile/kind';
import { evidence } from '../document';
import { areNumericHeadings } from './numericHeadings';
import { cellAt, fitOf, repeats, type Shape } from './shape';
import type { Detector } from './suggestion';

const SAMPLE_ROWS = 100;

function readsAsData(heading: CsvRecord, body: readonly CsvRecord[], shape: Shape): boolean {
  if (shape.typed.length > 0) {
    const { matching, clashing } = fitOf(heading.cells, shape);
    const labelled = shape.typed.some((column) => /^x$/i.test(cellAt(heading.cells, column)));
    return (
      matching.length > 0 && clashing.length === 0 && !labelled && !areNumericHeadings(heading.cells, matching, body)
    );
  }
  // Among text, the one sign is a "heading" that keeps coming up as a value in its own column.
  const rows = sampleOf(body, SAMPLE_ROWS).filter(({ cells }) => !repeats(cells, heading));
  return shape.alwaysFilled.some(
    (column) =>
      rows.filter(({ cells }) => cells[column] === heading.cells[column]).length >= Math.max(2, rows.length / 10),
  );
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
