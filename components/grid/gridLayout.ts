import { columnKind, isNumeric, sampleOf } from '../../services/profile/kind';
import { columnCells, type Row, type Table } from '../../services/table/table';
import { countOf, formatCount } from '../../services/text/phrases';

/** Only the grid cuts a table short. Everything else uses all rows. */
export const GRID_ROWS = 100;

export const CELL_PADDING = 12;

/** More characters than the widest column can show. */
export const CELL_CHARACTERS = 120;

export interface GridColumn {
  readonly index: number;
  readonly left: number;
  readonly width: number;
  readonly numeric: boolean;
}

export interface GridLayout {
  readonly numberWidth: number;
  readonly columns: readonly GridColumn[];
  readonly width: number;
}

const NARROWEST = 64;
const WIDEST = 260;
const WIDEST_HEADING = 180;
const MOST_STRETCH = 2;
const SAMPLE_ROWS = 8;

/** About how wide the text is at the cell's font size. Measuring it would take a layout pass. */
export function textWidth(text: string): number {
  let width = 0;
  for (const character of text.substring(0, 48)) {
    if (character >= '\u1100' || 'mwMW@%'.includes(character)) width += 14;
    else if (" .,:;'|()ijltfrI".includes(character)) width += 5;
    else width += character >= 'A' && character <= 'Z' ? 10 : 8.8;
  }
  return width;
}

/** A heading may take two lines, broken at the space that balances them best. */
function headingWidth(header: string): number {
  const words = header.substring(0, CELL_CHARACTERS).split(' ');
  const widths = words.map((_, cut) =>
    Math.max(...[words.slice(0, cut), words.slice(cut)].map((line) => textWidth(line.join(' ')))),
  );
  return Math.min(...widths, WIDEST_HEADING);
}

function longestCell(rows: readonly Row[], column: number): string {
  let longest = '';
  for (const row of rows) if (row[column].length > longest.length) longest = row[column];
  return longest;
}

interface Room {
  viewport: number;
  fontScale: number;
  pinned: boolean;
}

/** Columns as wide as their content, stretched where they would not fill the viewport. */
export function layOutGrid(table: Table, shown: readonly number[], { viewport, fontScale, pinned }: Room): GridLayout {
  const rows = shown.map((index) => table.rows[index]);
  const lastNumber = Math.max(0, ...shown) + 1;
  const numberWidth = Math.ceil(Math.max(String(lastNumber).length, 2) * 8 * fontScale + 18);
  const wanted = table.headers.map((header, index) => {
    const content = Math.max(textWidth(longestCell(rows, index)), headingWidth(header));
    const width = Math.max(Math.min(content, WIDEST) * fontScale + CELL_PADDING * 2, NARROWEST);
    // A pinned column must leave room for the others.
    return pinned && index === 0 ? Math.min(width, viewport * 0.4) : width;
  });
  const toFill = (viewport - numberWidth) / wanted.reduce((sum, width) => sum + width, 0);
  const stretch = Math.min(Math.max(toFill, 1), MOST_STRETCH);
  const sample = sampleOf(table.rows, GRID_ROWS);
  let right = numberWidth;
  const columns = wanted.map((each, index): GridColumn => {
    const width = Math.floor(each * stretch);
    const filled = columnCells(sample, index).filter((cell) => cell !== '');
    right += width;
    return { index, left: right - width, width, numeric: isNumeric(columnKind(sampleOf(filled, SAMPLE_ROWS))) };
  });
  return { numberWidth, columns, width: Math.max(right, viewport) };
}

/** The first column that reaches past `from`, and the first that starts at or after `to`. */
export function columnWindow({ columns }: GridLayout, from: number, to: number): [number, number] {
  return [
    columns.filter(({ left, width }) => left + width <= from).length,
    columns.filter(({ left }) => left < to).length,
  ];
}

/** The smallest scroll offset at which a column shows in full. */
export function offsetToReveal({ columns }: GridLayout, column: number, viewport: number): number {
  const { left, width } = columns[column];
  return Math.max(0, Math.min(left, left + width + CELL_PADDING - viewport));
}

export function gridFooter(shown: number, found: number, searching: boolean): string {
  if (!searching) return `Showing ${formatCount(shown)} of ${countOf(found, 'row')}`;
  return found === 0 ? 'No matching rows' : `Showing ${formatCount(shown)} of ${countOf(found, 'matching row')}`;
}
