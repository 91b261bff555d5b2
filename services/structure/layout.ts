import type { CsvRecord } from '../csv/parse';
import type { Row } from '../table/table';
import { isBlankLine, isEmptyRow, type CsvDocument } from './document';
import type { ReadingOptions } from './options';

/** The table that the reading options find in a file, before any limit, check or repair. */
export interface Layout {
  /** Null where no line holds headings. */
  readonly heading: CsvRecord | null;
  /** The number of columns. Zero when there is no table. */
  readonly width: number;
  readonly body: readonly CsvRecord[];
  /** Blank lines that were left out, apart from those at the end. */
  readonly blankLines: readonly number[];
}

/** Whether a row has exactly one field too many, and that field is empty. */
export function endsWithDelimiter(cells: Row, width: number): boolean {
  return cells.length === width + 1 && cells[width].trim() === '';
}

function commonestWidth(records: readonly CsvRecord[]): number {
  const counts: number[] = [0];
  let best = 0;
  for (const { cells } of records) {
    const width = cells.length;
    counts[width] = (counts[width] ?? 0) + 1;
    if (counts[width] > counts[best] || (counts[width] === counts[best] && width > best)) best = width;
  }
  return best;
}

function layOut(document: CsvDocument, options: ReadingOptions): Layout {
  const { records } = document.parse(options.trimValues);
  const startLine = options.startLine ?? 1;
  const top = records.findIndex((record) => record.line >= startLine && !isBlankLine(document, record));
  if (top < 0) return { heading: null, width: 0, body: [], blankLines: [] };

  const heading = options.noHeadings ? null : records[top];
  const first = options.firstDataLine ?? 1;
  const last = options.lastDataLine ?? Infinity;
  const skipped = new Set(options.skipLines);
  let lines = records.slice(heading ? top + 1 : top);
  if (first > 1 || last < Infinity || skipped.size > 0) {
    lines = lines.filter(({ line }) => line >= first && line <= last && !skipped.has(line));
  }
  const filled = lines.filter((record) => record.cells.length > 1 || !isBlankLine(document, record));
  const width = heading ? heading.cells.length : commonestWidth(filled);

  // A spreadsheet saves the empty cell of a one-column table as a blank line.
  let body = width === 1 ? lines.slice(0, lastIndex(lines, ({ start, end }) => start < end) + 1) : filled;
  const leavesOutLines = width > 1 && filled.length < lines.length;
  const between = leavesOutLines ? lines.slice(0, lines.lastIndexOf(filled[filled.length - 1]) + 1) : [];
  const blankLines = (options.startLine === null ? records.slice(0, top) : [])
    .concat(between.filter((record) => isBlankLine(document, record)))
    .map((record) => record.line);

  if (options.dropEmptyRows) body = body.filter((record) => !isEmptyRow(record.cells));
  if (options.trailingDelimiter) {
    body = body.map((record) =>
      endsWithDelimiter(record.cells, width) ? { ...record, cells: record.cells.slice(0, width) } : record,
    );
  }
  return { heading, width, body, blankLines };
}

function lastIndex(records: readonly CsvRecord[], matches: (record: CsvRecord) => boolean): number {
  let index = records.length - 1;
  while (index >= 0 && !matches(records[index])) index--;
  return index;
}

const layouts = new WeakMap<CsvDocument, Record<string, Layout>>();

/** Import, the detectors and review all ask for the same few layouts, so each is made once per document. */
export function findLayout(document: CsvDocument, options: ReadingOptions): Layout {
  const made = layouts.get(document) ?? {};
  layouts.set(document, made);
  return (made[JSON.stringify(options)] ??= layOut(document, options));
}
