import type { CsvRecord } from '../../csv/parse';
import { cellKind, prevailingKind, sampleOf, type Kind } from '../../profile/kind';
import type { Row } from '../../table/table';
import { totalLabel } from './totalLabel';

/** What the data rows of a file look like. Detectors hold other lines against it. */
export interface Shape {
  readonly width: number;
  readonly kinds: readonly Kind[];
  /** Columns of numbers or dates. */
  readonly typed: readonly number[];
  /** Columns in which every sampled row has a value. */
  readonly alwaysFilled: readonly number[];
  /** How many values a typical row has. */
  readonly filled: number;
}

export function cellAt(cells: Row, column: number): string {
  return (cells[column] ?? '').trim();
}

export function filledCount(cells: Row): number {
  let count = 0;
  for (let column = 0; column < cells.length; column++) if (cells[column].trim() !== '') count++;
  return count;
}

/** A line with one value, at its start, as titles and footnotes are. */
export function isLoneText(cells: Row): boolean {
  return cellAt(cells, 0) !== '' && filledCount(cells) === 1;
}

/** Whether a row says the same as the headings. Either may end with a delimiter. */
export function repeats(cells: Row, heading: CsvRecord | null): boolean {
  if (heading === null || cells.length < heading.cells.length - 1) return false;
  if (cells[0].trim() !== heading.cells[0].trim()) return false;
  return heading.cells.every((header, column) => header.trim() === cellAt(cells, column));
}

/** What a row is called: its first value. */
export function labelOf(cells: Row): string {
  return cells[0] || (cells.find((cell) => cell !== '') ?? '');
}

/** Rows whose cells are counted, and the fewer whose cells are read. */
const ROWS_COUNTED = 36;
const ROWS_READ = 12;
const MAX_WIDTH = 64;

/** The rows of the width that holds most of the data. Many narrow title lines lose to a few full rows. */
export function dataRows(records: readonly CsvRecord[]): CsvRecord[] {
  const groups = new Map<number, { rows: CsvRecord[]; fullest: number }>();
  for (const record of records) {
    const group = groups.get(record.cells.length) ?? { rows: [], fullest: 0 };
    group.rows.push(record);
    if (group.fullest < record.cells.length) group.fullest = Math.max(group.fullest, filledCount(record.cells));
    groups.set(record.cells.length, group);
  }
  // A width that only one line has counts for little, however full that line is.
  const weighed = [...groups.values()].map(({ rows, fullest }) => ({
    rows,
    weight: (rows.length - 0.9) * fullest ** 2,
  }));
  return weighed.sort((left, right) => right.weight - left.weight)[0]?.rows ?? [];
}

/** Up to this many rows of words may stand above a column's numbers: headings and units. */
const HEADING_ROWS = 3;

function kindBelowHeadings(kinds: readonly Kind[]): Kind {
  const values = kinds.filter((kind) => kind !== 'missing');
  const firstTyped = values.findIndex((kind) => kind !== 'text');
  return prevailingKind(values.slice(Math.min(Math.max(firstTyped, 0), HEADING_ROWS)));
}

export function shapeOf(records: readonly CsvRecord[]): Shape {
  const sample = sampleOf(records, ROWS_COUNTED);
  const withoutTotals = sample.filter(({ cells }, index) => index === 0 || totalLabel(labelOf(cells)) === null);
  const group = dataRows(withoutTotals).map(({ cells }) => cells.slice(0, MAX_WIDTH));
  const counts = group.map(filledCount);
  const filled = [...counts].sort((left, right) => right - left)[Math.floor(counts.length / 3)] ?? 0;
  const full = group.filter((_, index) => counts[index] * 2 > filled);
  const rows = sampleOf(full, ROWS_READ);
  const columns = (rows[0] ?? []).map((_, column) => column);
  const kinds = columns.map((column) => kindBelowHeadings(rows.map((row) => cellKind(row[column]))));
  const typed = columns.filter((column) => kinds[column] !== 'text' && kinds[column] !== 'missing');
  // Where rows start with a date or a number, a line that starts with words is no measure of them.
  const regular = typed[0] === 0 ? full.filter((row) => row[0] === '' || /\d/.test(row[0])) : full;
  const alwaysFilled = columns.filter((column) => regular.every((row) => row[column].trim() !== ''));
  return { width: columns.length, kinds, typed, alwaysFilled, filled };
}

export interface Fit {
  /** The typed columns in which the row has a value of their kind, and those in which it has something else. */
  readonly matching: readonly number[];
  readonly clashing: readonly number[];
}

export function fitOf(cells: Row, shape: Shape): Fit {
  const matching: number[] = [];
  const clashing: number[] = [];
  for (const column of shape.typed) {
    const cell = cellAt(cells, column);
    const kind = cellKind(cell);
    if (kind === shape.kinds[column]) matching.push(column);
    // "x" can mark a missing value, but is more often a heading.
    else if (kind !== 'missing' || cell.toLowerCase() === 'x') clashing.push(column);
  }
  return { matching, clashing };
}

/** Whether the row lacks a value that every data row has. */
export function hasHole(cells: Row, shape: Shape): boolean {
  return shape.alwaysFilled.some((column) => cellAt(cells, column) === '');
}

/** Whether the row has at most half as many values as a typical one. */
export function isHalfEmpty(cells: Row, shape: Shape): boolean {
  return filledCount(cells) * 2 <= shape.filled;
}
