import { isPlainDecimal } from '../decimal/grammar';

/** Whether a spreadsheet could run the cell. A plain negative number, with either separator, is safe. */
export function isFormulaLike(cell: string): boolean {
  const first = cell[0];
  if (first === '-') return !isPlainDecimal(cell, '.') && !isPlainDecimal(cell, ',');
  return first === '=' || first === '+' || first === '@' || first === '\t' || first === '\r';
}

export function protectCell(cell: string): string {
  return isFormulaLike(cell) ? "'" + cell : cell;
}
