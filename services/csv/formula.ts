import { isPlainDecimal } from '../decimal/grammar';
import type { Row } from '../table/table';

/** A spreadsheet may take a cell that starts with one of these for a formula. */
export const FORMULA_STARTS = ['-', '=', '+', '@', '\t', '\r'];

const STARTS_FORMULA = Array.from({ length: 128 }, (_, code) => FORMULA_STARTS.includes(String.fromCharCode(code)));

/**
 * Puts an apostrophe before each cell that a spreadsheet could run. A plain negative number, with
 * either separator, is safe. A row without such a cell is returned as it is.
 */
export function protectRow(row: Row): Row {
  let copy: string[] | undefined;
  for (let column = 0, width = row.length; column < width; column++) {
    const cell = row[column];
    const code = cell.charCodeAt(0);
    if (!(code < 128 && STARTS_FORMULA[code])) continue;
    if (cell[0] === '-' && (isPlainDecimal(cell, '.') || isPlainDecimal(cell, ','))) continue;
    copy ??= row.slice();
    copy[column] = "'" + cell;
  }
  return copy ?? row;
}
