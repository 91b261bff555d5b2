import type { Separator } from '../decimal/grammar';
import { isMissing } from '../text/missing';
import { readAmount, type Amount } from './amount';
import { isCurrency, mayScale } from './units';

export function unitsOf(amounts: readonly (Amount | null)[]): string[] {
  return [...new Set(amounts.map((amount) => amount?.unit ?? ''))].filter((unit) => unit !== '');
}

/** The one unit that belongs to the whole column and so can be dropped, or ''. */
function commonUnit(cells: readonly string[], amounts: readonly (Amount | null)[]): string {
  const units = unitsOf(amounts);
  if (units.length !== 1) return '';
  const [unit] = units;
  if (isCurrency(unit)) return unit;

  const carriers = amounts.filter((amount) => amount?.unit === unit).length;
  const hasBareNumbers = amounts.some((amount) => amount?.unit === '');
  if (hasBareNumbers && unit.split(' ').some(mayScale)) return '';
  const values = cells.filter((cell) => !isMissing(cell)).length;
  return carriers * 2 > values || (unit === '%' && !hasBareNumbers) ? unit : '';
}

/** Each cell as a plain decimal, or null where it cannot be read. A cell that is already plain stays as typed. */
export function cleanNumbers(cells: readonly string[], separator: Separator): (string | null)[] {
  const amounts = cells.map((cell) => readAmount(cell, separator));
  const unit = commonUnit(cells, amounts);
  return amounts.map((amount, row) => {
    if (amount === null || (amount.unit !== '' && amount.unit !== unit)) return null;
    return amount.plain === cells[row].trim() ? cells[row] : amount.plain;
  });
}
