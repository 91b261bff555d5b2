import type { Row, Table } from '../table/table';
import { listOf, quoted } from '../text/phrases';

export interface OutputColumn {
  readonly sourceIndex: number;
  readonly outName: string;
}

function keepsEveryPlace(columns: readonly OutputColumn[], width: number): boolean {
  return columns.length === width && columns.every(({ sourceIndex }, index) => sourceIndex === index);
}

export function pickColumns({ headers, rows }: Table, columns: readonly OutputColumn[]): Table {
  const indexes = columns.map(({ sourceIndex }) => sourceIndex);
  return {
    headers: columns.map(({ outName }) => outName),
    rows: keepsEveryPlace(columns, headers.length) ? rows : rows.map((row) => indexes.map((index) => row[index])),
  };
}

/** Every source column in its place, under its new name. Totals take the names and not the choice or the order. */
export function namesOnly(columns: readonly OutputColumn[], headers: Row): OutputColumn[] {
  return headers.map(
    (outName, index) => columns.find(({ sourceIndex }) => sourceIndex === index) ?? { sourceIndex: index, outName },
  );
}

/** What is wrong with one column's name among the others. */
export function nameError({ sourceIndex, outName }: OutputColumn, columns: readonly OutputColumn[]): string | null {
  const name = outName.trim();
  if (name === '') return 'Enter a name.';
  const taken = columns.some((other) => other.sourceIndex !== sourceIndex && other.outName.trim() === name);
  return taken ? 'Name used twice.' : null;
}

/** Null when the columns are those of the source. */
export function describeColumns(columns: readonly OutputColumn[], headers: Row): string | null {
  const isRenamed = ({ sourceIndex, outName }: OutputColumn): boolean => outName !== headers[sourceIndex];
  const named = (list: readonly OutputColumn[], link: string): string =>
    listOf(
      list.map(
        (column) =>
          quoted(headers[column.sourceIndex]) + (isRenamed(column) ? ` ${link} ${quoted(column.outName)}` : ''),
      ),
    );
  if (!keepsEveryPlace(columns, headers.length)) return `Output ${named(columns, 'as')}.`;
  return columns.some(isRenamed) ? `Rename ${named(columns.filter(isRenamed), 'to')}.` : null;
}
