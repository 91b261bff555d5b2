import type { Separator } from '../decimal/grammar';
import { isMissing } from '../text/missing';
import { readAmount, type Amount } from './amount';
import { isCurrency, mayScale } from './units';

export function unitsOf(amounts: readonly (Amount | null)[]): string[] {
  return [...new Set(amounts.map((amount) => amount?.unit ?? ''))].filter((unit) => unit !== '');
}

/** In a column that is mostly words, a number with a letter in it is a code, as `ETH2` and `8E94` are. */
function withoutCodes(cells: readonly string[], amounts: (Amount | null)[], values: number): (Amount | null)[] {
  if (amounts.filter((amount) => amount !== null).length * 2 >= values) return amounts;
  return amounts.map((amount, row) => (/^\d*[a-z]+\d+$/i.test(cells[row].trim()) ? null : amount));
}

/** The one unit that belongs to the whole column and so can be dropped, or ''. */
function commonUnit(amounts: readonly (Amount | null)[], values: number): string {
  const units = unitsOf(amounts);
  if (units.length !== 1) return '';
  const [unit] = units;
  const carriers = amounts.filter((amount) => amount?.unit === unit).length;
  if (isCurrency(unit)) {
    // A few signs among many bare amounts mark the exceptions: payments in a foreign currency.
    const bare = amounts.filter((amount) => amount?.unit === '' && /[1-9]/.test(amount.plain)).length;
    return carriers * 2 >= bare ? unit : '';
  }

  const hasBareNumbers = amounts.some((amount) => amount?.unit === '');
  if (hasBareNumbers && unit.split(' ').some(mayScale)) return '';
  return carriers * 2 > values || (unit === '%' && !hasBareNumbers) ? unit : '';
}

/** Each cell as a plain decimal, or null where it cannot be read. A cell that is already plain stays as typed. */
export function cleanNumbers(cells: readonly string[], separator: Separator): (string | null)[] {
  const read = cells.map((cell) => readAmount(cell, separator));
  const values = cells.filter((cell, row) => read[row] !== null || !isMissing(cell)).length;
  const amounts = withoutCodes(cells, read, values);
  const unit = commonUnit(amounts, values);
  return amounts.map((amount, row) => {
    if (amount === null || (amount.unit !== '' && amount.unit !== unit)) return null;
    return amount.plain === cells[row].trim() ? cells[row] : amount.plain;
  });
}
