import type { CsvRecord } from '../../csv/parse';
import { sampleOf } from '../../profile/kind';
import type { Row } from '../../table/table';
import { cellAt } from './shape';

const YEAR = /^(1[89]|2[01])\d\d$/;
const SAMPLE_ROWS = 10;

/** Whether the numbers in the given columns label them: years over other values, or a counted series. */
export function areNumericHeadings(cells: Row, columns: readonly number[], below: readonly CsvRecord[]): boolean {
  const rows = sampleOf(below, SAMPLE_ROWS).map((record) => record.cells);
  const areYears = (row: Row): boolean => columns.every((column) => YEAR.test(cellAt(row, column)));
  const isSeries = (row: Row): boolean => {
    const values = columns.map((column) => (/^\d+$/.test(cellAt(row, column)) ? Number(row[column]) : NaN));
    const step = values[1] - values[0];
    const labelled = columns[0] > 0 && values.length > 2;
    return (
      step > 0 &&
      (labelled || (values[0] === 0 && step === 1)) &&
      values.every((value, index) => value === values[0] + index * step)
    );
  };
  return [areYears, isSeries].some((test) => test(cells) && rows.filter(test).length * 2 <= rows.length);
}
