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
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** A line with one value, at its start, as titles and footnotes are. */
export function isLoneText(cells: Row): boolean {
  return cellAt(cells, 0) !== '' && filledCount(cells) === 1;
}

/** Whether blank lines lie between two records, or rows that were passed over. */
export function hasGap(text: string, above: CsvRecord, below: CsvRecord): boolean {
  return below.start - above.end > (text.startsWith('\r\n', above.end) ? 2 : 1);
}

export function repeats(cells: Row, heading: CsvRecord | null): boolean {
  return heading !== null && heading.cells.every((header, column) => header.trim() === cellAt(cells, column));
}

const SAMPLE_ROWS = 16;
const MAX_WIDTH = 64;

/** The rows of the width that holds most of the data. Many narrow title lines lose to a few full rows. */
function dataRows(rows: readonly Row[]): Row[] {
  const byWidth = new Map<number, Row[]>();
  for (const row of rows) byWidth.set(row.length, [...(byWidth.get(row.length) ?? []), row]);
  const weight = (group: readonly Row[]): number => (group.length - 0.9) * Math.max(...group.map(filledCount)) ** 2;
  return [...byWidth.values()].sort((left, right) => weight(right) - weight(left))[0] ?? [];
}

/** Up to this many rows of words may stand above a column's numbers: headings and units. */
const HEADING_ROWS = 3;

function kindBelowHeadings(kinds: readonly Kind[]): Kind {
  const values = kinds.filter((kind) => kind !== 'missing');
  const firstTyped = values.findIndex((kind) => kind !== 'text');
  return prevailingKind(values.slice(Math.min(Math.max(firstTyped, 0), HEADING_ROWS)));
}

export function shapeOf(records: readonly CsvRecord[]): Shape {
  const sample = sampleOf(records, SAMPLE_ROWS * 3).map(({ cells }) => cells.slice(0, MAX_WIDTH));
  const group = dataRows(
    sample.filter((cells, index) => index === 0 || totalLabel(cells[0] || cells[1] || '') === null),
  );
  const counts = group.map(filledCount);
  const filled = [...counts].sort((left, right) => right - left)[Math.floor(counts.length / 3)] ?? 0;
  const full = group.filter((_, index) => counts[index] * 2 > filled);
  const rows = sampleOf(full, SAMPLE_ROWS);
  const columns = (rows[0] ?? []).map((_, column) => column);
  const kinds = columns.map((column) => kindBelowHeadings(rows.map((row) => cellKind(row[column]))));
  return {
    width: columns.length,
    kinds,
    typed: columns.filter((column) => kinds[column] !== 'text' && kinds[column] !== 'missing'),
    alwaysFilled: columns.filter((column) => full.every((row) => cellAt(row, column) !== '')),
    filled,
  };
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
    const kind = cellKind(cellAt(cells, column));
    if (kind === shape.kinds[column]) matching.push(column);
    else if (kind !== 'missing') clashing.push(column);
  }
  return { matching, clashing };
}

/** Whether the row lacks a value that every data row has. */
export function hasHole(cells: Row, shape: Shape): boolean {
  return shape.alwaysFilled.some((column) => cellAt(cells, column) === '');
}
