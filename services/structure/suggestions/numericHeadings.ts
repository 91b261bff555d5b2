import type { CsvRecord } from '../../csv/parse';
import { sampleOf } from '../../profile/kind';
import type { Row } from '../../table/table';
import { cellAt } from './shape';

const YEAR = /^(1[89]|2[01])\d\d$/;
const SAMPLE_ROWS = 10;

function areYears(cells: Row, columns: readonly number[]): boolean {
  return columns.every((column) => YEAR.test(cellAt(cells, column)));
}

/** Column numbers or, after a label, whole numbers that rise: three in even steps, or five in any. */
function areSeries(cells: Row, columns: readonly number[]): boolean {
  if (columns.length < 2 || !columns.every((column) => /^\d+$/.test(cellAt(cells, column)))) return false;
  const values = columns.map((column) => Number(cells[column]));
  const counts = values.every((value, index) => value === values[0] + index);
  if (counts && (values[0] === 0 || values.length > 3)) return true;

  const steps = values.slice(1).map((value, index) => value - values[index]);
  const needed = new Set(steps).size === 1 ? 3 : 5;
  return columns[0] > 0 && values.length >= needed && steps.every((step) => step > 0);
}

/** Whether the numbers in the given columns label them: they are years or a series, and most rows' numbers are not. */
export function areNumericHeadings(cells: Row, columns: readonly number[], below: readonly CsvRecord[]): boolean {
  const rows = sampleOf(below, SAMPLE_ROWS);
  return [areYears, areSeries].some(
    (test) => test(cells, columns) && rows.filter((row) => test(row.cells, columns)).length * 2 <= rows.length,
  );
}
