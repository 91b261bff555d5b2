import type { CsvRecord } from '../../csv/parse';
import { cellKind } from '../../profile/kind';
import { countOf } from '../../text/phrases';
import { evidence } from '../document';
import { markerOf } from './markers';
import { areNumericHeadings } from './numericHeadings';
import { cellAt, filledCount, fitOf, hasGap, isLoneText, repeats, shapeOf, type Shape } from './shape';
import type { Detector } from './suggestion';

/** How far down the table may start, not counting comments. */
const MAX_TITLE_LINES = 60;
const MAX_SUMMARY_ROWS = 12;

function isDataRow(records: readonly CsvRecord[], index: number, shape: Shape): boolean {
  const { cells } = records[index];
  if (filledCount(cells) * 2 <= shape.filled) return false;
  const { matching, clashing } = fitOf(cells, shape);
  if (matching.length <= clashing.length || (cells.length < shape.width && clashing.length > 0)) return false;
  return !areNumericHeadings(cells, matching, records.slice(index + 1));
}

/** How many columns a line could name. Zero for a line that cannot hold the headings. */
function headingScore({ cells }: CsvRecord, shape: Shape): number {
  const labels = cells.slice(0, shape.width).map((cell) => cell.trim());
  const named = shape.typed.filter(
    (column) => cellKind(labels[column] ?? '') !== 'missing' || /^x$/i.test(labels[column]),
  );
  if (named.length === 0 || cells.length < shape.width - 1 || isLoneText(cells)) return 0;
  const corner = labels[0] === '' && filledCount(labels) === labels.length - 1 ? 1 : 0;
  const remark = /^#.|:$/.test(labels[0]) ? 0.5 : 0;
  return new Set(labels.filter((label) => label !== '')).size + corner - remark;
}

/** Passes over a small summary above the table, such as an account's balances, to the table's own first row. */
function pastSummary(text: string, records: readonly CsvRecord[], first: number, shape: Shape): number {
  for (let index = first + 1; index <= first + MAX_SUMMARY_ROWS && index < records.length - 1; index++) {
    const [above, record] = [records[index - 1], records[index]];
    if (!hasGap(text, above, record) && above.cells.length === record.cells.length) continue;
    const isNewHeading =
      fitOf(record.cells, shape).clashing.length === shape.typed.length &&
      headingScore(record, shape) >= shape.width - 1 &&
      records
        .slice(0, first)
        .every(
          (earlier) => !repeats(record.cells, earlier) && headingScore(earlier, shape) < headingScore(record, shape),
        );
    if (isNewHeading && isDataRow(records, index + 1, shape)) return index + 1;
  }
  return first;
}

/** In a table with numbers or dates, the headings are the fullest line above the first data row. */
function startAboveData(text: string, records: readonly CsvRecord[], firstRow: number, shape: Shape): number {
  const first = pastSummary(text, records, firstRow, shape);
  const scores = records.slice(0, first).map((record) => headingScore(record, shape));
  const best = Math.max(0, ...scores);
  if (best === 0) {
    const asWideAsData = records
      .slice(0, first)
      .findIndex(({ cells }) => cells.length >= shape.width && (first === 1 || !isLoneText(cells)));
    if (asWideAsData >= 0) return asWideAsData;
    // Under one heading, rows of two cells are more likely values that hold the delimiter.
    return first === 1 && !hasGap(text, records[0], records[1]) && (shape.width === 2 || !isLoneText(records[0].cells))
      ? 0
      : first;
  }
  // A units row scores as high as its headings, and so may a data row with words in place of numbers.
  let start = scores.lastIndexOf(best);
  for (let index = start - 1; index >= 0 && !hasGap(text, records[index], records[index + 1]); index--) {
    if (
      scores[index] === best ||
      (scores[index] >= 1 &&
        scores[index] % 1 === 0 &&
        filledCount(records[index].cells) >= best &&
        index === 0 &&
        start > 1)
    )
      start = index;
  }
  return start;
}

/** In a table of text, only their width sets title lines apart. */
function startByWidth(text: string, records: readonly CsvRecord[], { width }: Shape): number {
  const isFull = ({ cells }: CsvRecord, index: number): boolean => {
    const next = records[index + 1];
    const filled = filledCount(cells);
    if (filled >= width || !next) return true;
    return (
      filled > 1 &&
      filled * 2 >= width &&
      !hasGap(text, records[index], next) &&
      (cells.length >= width || index === 0) &&
      next.cells.length >= width
    );
  };
  const start = records.findIndex(isFull);
  return start > 0 &&
    start < records.length - 1 &&
    filledCount(records[start].cells) >= width - 1 &&
    cellAt(records[0].cells, 0) !== ''
    ? start
    : 0;
}

function tableStart(text: string, records: readonly CsvRecord[], shape: Shape): CsvRecord | undefined {
  if (shape.width < 2) return records[0];
  const firstRow = shape.typed.length === 0 ? -1 : records.findIndex((_, index) => isDataRow(records, index, shape));
  return records[firstRow < 0 ? startByWidth(text, records, shape) : startAboveData(text, records, firstRow, shape)];
}

/** Titles, account details, comments, `sep=` and code fences above the table. */
export const titleLines: Detector<'startLine'> = {
  key: 'startLine',
  detect({ document, options }) {
    const content = document.content(options.trimValues);
    const uncommented = content.filter(({ cells }) => cells[0][0] !== '#');
    const shape = shapeOf(uncommented.length > 1 ? uncommented : content);
    const unmarked = content.filter(({ cells }) => markerOf(cells, shape.width) === null);
    const start = tableStart(document.text, unmarked.slice(0, MAX_TITLE_LINES), shape);
    if (!start || start === content[0]) return null;

    const above = content.slice(0, content.indexOf(start));
    const what = markerOf(above[0].cells, shape.width) ?? 'title';
    return {
      value: start.line,
      reason: 'Lines above the table',
      message: `The table seems to start on line ${start.line}, below a ${what}. Leave out the ${above.length === 1 ? 'line' : countOf(above.length, 'line')} above it?`,
      evidence: evidence(document, above),
      outcome: `The table is read from line ${start.line}.`,
      yes: 'Leave out',
      no: 'Keep',
    };
  },
};
