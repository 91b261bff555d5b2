import type { CsvRecord } from '../../csv/parse';
import type { Row } from '../../table/table';
import { isSetApart, type CsvDocument } from '../document';
import { areNumericHeadings } from './numericHeadings';
import { cellAt, filledCount, fitOf, isHalfEmpty, isLoneText, type Shape } from './shape';

/** The first lines of a file that hold values, and what the file's data rows look like. */
interface Top {
  readonly document: CsvDocument;
  readonly lines: readonly CsvRecord[];
  readonly shape: Shape;
}

const MAX_SUMMARY_ROWS = 12;

function hasGapAbove({ document, lines }: Top, index: number): boolean {
  return isSetApart(document, lines[index - 1], lines[index]);
}

/** A setting and its value, such as `Account:,1234` or `#Mode,fast`. */
function isSetting(cells: Row): boolean {
  return /^#\D|:$/.test(cellAt(cells, 0)) && !/^#|:$/.test(cellAt(cells, 1));
}

/** A word where the rows start with a number, and one value: `Points,1000` over an instrument's readings. */
function isLabelledValue(cells: Row, shape: Shape): boolean {
  const { matching, clashing } = fitOf(cells, shape);
  return filledCount(cells) === 2 && clashing[0] === 0 && matching.length === 1;
}

/** How many columns a line names. The first is not counted, since headings often leave that corner empty. */
function namedColumns(cells: Row, shape: Shape): number {
  return filledCount(cells.slice(1, shape.width));
}

function isDataRow({ lines, shape }: Top, index: number): boolean {
  const { cells } = lines[index];
  if (isHalfEmpty(cells, shape) || isSetting(cells)) return false;
  const { matching, clashing } = fitOf(cells, shape);
  if (cells.length < shape.width && clashing.length > 0) return false;
  return matching.length > clashing.length && !areNumericHeadings(cells, matching, lines.slice(index + 1));
}

/** Headings span the table, but for a trailing delimiter, and name a column of numbers or dates. */
function canHoldHeadings(cells: Row, shape: Shape): boolean {
  if (cells.length < shape.width - 1 || (shape.width > 1 && isLoneText(cells))) return false;
  const { matching, clashing } = fitOf(cells, shape);
  return matching.length + clashing.length > 0;
}

/**
 * The fullest line above a row, or -1. Of equally full lines, the block nearest to the row holds the
 * headings, on its first line: the others are units or more headings.
 */
function headingsAbove(top: Top, row: number): number {
  const scores = top.lines.slice(0, row).map(({ cells }) => {
    if (!canHoldHeadings(cells, top.shape)) return -1;
    const losesTie = isSetting(cells) || cellAt(cells, top.shape.width) !== '';
    return namedColumns(cells, top.shape) + (losesTie ? 0 : 0.5);
  });
  let index = scores.lastIndexOf(Math.max(0, ...scores));
  for (let above = index - 1; above >= 0 && !hasGapAbove(top, above + 1); above--) {
    if (isLabelledValue(top.lines[above].cells, top.shape)) break;
    if (scores[above] === scores[index]) index = above;
  }
  return index;
}

function opensTable(top: Top, index: number): boolean {
  const { lines, shape } = top;
  const [above, { cells }] = [lines[index - 1].cells, lines[index]];
  const opensBlock = hasGapAbove(top, index) || above.length !== cells.length || isLoneText(above);
  return (
    opensBlock &&
    namedColumns(cells, shape) >= shape.width - 2 &&
    fitOf(cells, shape).clashing.length === shape.typed.length &&
    isDataRow(top, index + 1)
  );
}

/** Where the first rows are only a summary, such as an account's balances: the headings of the larger table, or -1. */
function headingsBelowSummary(top: Top, firstRow: number, summaryHeadings: CsvRecord | null): number {
  const { lines, shape } = top;
  const summaryColumns = summaryHeadings ? namedColumns(summaryHeadings.cells, shape) : 0;
  return lines.findIndex(({ cells }, index) => {
    if (index <= firstRow || index > firstRow + MAX_SUMMARY_ROWS || index === lines.length - 1) return false;
    return namedColumns(cells, shape) > summaryColumns && opensTable(top, index);
  });
}

/** In a table without headings, titles are the first lines that are narrow or hold one value. */
function startWithoutHeadings(top: Top, firstRow: number): number {
  const { lines, shape } = top;
  if (firstRow === 1 && !hasGapAbove(top, 1)) {
    // One line right above the rows is their headings, unless it is a bare title. Under one heading,
    // rows of two cells are more likely values with a comma in them.
    const mayBeOneColumn = shape.width === 1 || (shape.width === 2 && top.document.delimiter === ',');
    return lines[0].cells.length === 1 && !mayBeOneColumn ? 1 : 0;
  }
  return lines.findIndex(({ cells }, index) => {
    const holdsValues = !isLoneText(cells) || fitOf(cells, shape).matching.length > 0;
    return index === firstRow || (cells.length >= shape.width && holdsValues);
  });
}

/** Among text, a title is a line that leaves columns unnamed and also stands out in another way. */
function isTitleOverText(top: Top, index: number): boolean {
  const { lines, shape } = top;
  const { cells } = lines[index];
  if (namedColumns(cells, shape) === shape.width - 1) return false;
  const filled = filledCount(cells);
  if (filled === 1 || filled * 2 < shape.width || hasGapAbove(top, index + 1)) return true;
  // A narrow first line right above wide ones is the headings of long rows.
  return cells.length < shape.width && (index > 0 || lines[1].cells.length < shape.width);
}

function startOfText(top: Top): number {
  const { lines, shape } = top;
  const start = lines.slice(0, -1).findIndex((_, index) => !isTitleOverText(top, index));
  return start > 0 && filledCount(lines[start].cells) >= shape.width - 1 ? start : 0;
}

/** The line that holds the headings or, where none does, the first row. */
export function tableStart(top: Top): CsvRecord | undefined {
  const { lines, shape } = top;
  const firstRow = shape.typed.length === 0 ? -1 : lines.findIndex((_, index) => isDataRow(top, index));
  if (firstRow < 0) return lines[startOfText(top)];

  const headings = lines[headingsAbove(top, firstRow)] ?? null;
  return lines[headingsBelowSummary(top, firstRow, headings)] ?? headings ?? lines[startWithoutHeadings(top, firstRow)];
}
