import { readDecimal, type Mode, type Separator } from '../decimal/grammar';

/**
 * A value's place in an order. Ranks compare first; under a negative rank, text runs backwards.
 * So negating every rank reverses the order.
 */
export interface OrderKey {
  readonly rank: number;
  readonly text: string;
}

export function compareKeys(left: OrderKey, right: OrderKey): number {
  if (left.rank !== right.rank) return left.rank - right.rank;
  if (left.text === right.text) return 0;
  return left.text < right.text ? -left.rank : left.rank;
}

/** The exact key of a canonical number of any length: the signed length of its whole part, then the number. */
export function decimalKey(value: string): OrderKey {
  const point = value.indexOf('.');
  const wholeLength = point < 0 ? value.length : point;
  return { rank: value[0] === '-' ? -wholeLength : wholeLength, text: value };
}

const HIGH_UNIT = /[\ud800-\uffff]/;
const HIGH_UNITS = new RegExp(HIGH_UNIT.source, 'g');

function surrogatesLast(unit: string): string {
  const code = unit.charCodeAt(0);
  return String.fromCharCode(code < 0xe000 ? code + 0x2000 : code - 0x800);
}

/** The key for code-point order. JavaScript's own `<` would put U+1F600 before U+FF5E. */
export function textKey(text: string): OrderKey {
  return { rank: 1, text: HIGH_UNIT.test(text) ? text.replace(HIGH_UNITS, surrogatesLast) : text };
}

/** Null for a cell that has no place in the order: in Decimal mode, an empty or invalid one. */
export function cellKey(cell: string, mode: Mode, separator: Separator): OrderKey | null {
  if (mode === 'text') return textKey(cell);
  const value = readDecimal(cell, separator);
  return value === null ? null : decimalKey(value);
}
