import type { Separator } from '../decimal/grammar';
import { readDate, type DateOrder } from './dates';
import { cleanNumbers } from './numbers';

/** A date order of null is one that the user has yet to choose. */
export type Cleaning = { readonly kind: 'numbers' } | { readonly kind: 'dates'; readonly order: DateOrder | null };

export interface CleanedColumn {
  readonly cells: readonly string[];
  /** Indexes of the cells that were rewritten, and of those that hold something unreadable and stay as typed. */
  readonly changed: readonly number[];
  readonly unread: readonly number[];
}

export function cleanColumn(cells: readonly string[], cleaning: Cleaning, separator: Separator): CleanedColumn {
  const read =
    cleaning.kind === 'numbers'
      ? cleanNumbers(cells, separator)
      : cells.map((cell) => cleaning.order && readDate(cell, cleaning.order));
  const changed: number[] = [];
  const unread: number[] = [];
  const cleaned = cells.map((cell, index) => {
    const value = read[index];
    if (value === null && cell.trim() !== '') unread.push(index);
    if (value !== null && value !== cell) changed.push(index);
    return value ?? cell;
  });
  return { cells: cleaned, changed, unread };
}
