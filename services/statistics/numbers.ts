import { digitCount, isTooLong } from '../decimal/arithmetic';
import { isEmptyCell, readDecimal, type Separator } from '../decimal/grammar';
import { MAX_DIGITS } from '../table/limits';
import { formatCount } from '../text/phrases';

export interface Numbers {
  /** The valid cells, in canonical form and in row order. */
  readonly values: readonly string[];
  /** Indexes of the cells that are neither empty nor valid. */
  readonly invalidRows: readonly number[];
}

export function readNumbers(cells: readonly string[], separator: Separator): Numbers {
  const values: string[] = [];
  const invalidRows: number[] = [];
  cells.forEach((cell, row) => {
    const value = readDecimal(cell, separator);
    if (value !== null) values.push(value);
    else if (!isEmptyCell(cell, 'decimal')) invalidRows.push(row);
  });
  return { values, invalidRows };
}

/** Why the cells cannot be added up, if one of them has too many digits. */
export function tooLongRefusal(cells: readonly string[], separator: Separator): string | null {
  for (let row = 0; row < cells.length; row++) {
    const value = cells[row].length > MAX_DIGITS ? readDecimal(cells[row], separator) : null;
    if (value !== null && isTooLong(value)) {
      return `The number in row ${row + 1} has ${formatCount(digitCount(value))} digits. Rowloupe adds up numbers of at most ${formatCount(MAX_DIGITS)} digits.`;
    }
  }
  return null;
}
