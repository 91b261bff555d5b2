import { columnCells, type Table } from '../table/table';
import { columnKind, isNumeric, sampleOf } from './kind';

const SAMPLE_ROWS = 12;

/** The first number column with more than bare digits, which years and ids are. Failing that, the first number column. */
export function likelyAmountColumn({ rows }: Table, columns: readonly number[]): number | undefined {
  const sample = sampleOf(rows, SAMPLE_ROWS);
  const holdsNumbers = (col: number): boolean => isNumeric(columnKind(columnCells(sample, col)));
  return (
    columns.find((col) => sample.some((row) => /\d\D|\D\d/.test(row[col].trim())) && holdsNumbers(col)) ??
    columns.find(holdsNumbers)
  );
}
