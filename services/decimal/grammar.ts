export const SEPARATORS = ['.', ','] as const;

export type Separator = (typeof SEPARATORS)[number];

export const SEPARATOR_NAMES: Record<Separator, string> = { '.': 'dot', ',': 'comma' };

export const MODES = ['text', 'decimal'] as const;

/** How cells are read for a filter, a sort or statistics. */
export type Mode = (typeof MODES)[number];

const PLAIN: Record<Separator, RegExp> = { '.': /^[+-]?\d+(?:\.\d+)?$/, ',': /^[+-]?\d+(?:,\d+)?$/ };

export function otherSeparator(separator: Separator): Separator {
  return separator === '.' ? ',' : '.';
}

/** Whether the text, as it stands, is a sign, digits and an optional fraction. */
export function isPlainDecimal(text: string, separator: Separator): boolean {
  return PLAIN[separator].test(text);
}

export function isEmptyCell(cell: string, mode: Mode): boolean {
  return (mode === 'decimal' ? cell.trim() : cell) === '';
}

/**
 * A cell's number in canonical form, or null for an empty or invalid cell. Equal numbers have one
 * canonical form: a dot, no plus sign, no spare zeros and never `-0`.
 */
export function readDecimal(cell: string, separator: Separator): string | null {
  const text = cell.trim();
  if (!isPlainDecimal(text, separator)) return null;

  const negative = text[0] === '-';
  const point = text.indexOf(separator);
  const wholeEnd = point < 0 ? text.length : point;
  let start = negative || text[0] === '+' ? 1 : 0;
  while (text[start] === '0' && start < wholeEnd - 1) start++;
  let end = text.length;
  while (end > wholeEnd && (text[end - 1] === '0' || end === wholeEnd + 1)) end--;

  const digits = text.substring(start, end);
  const size = separator === ',' && end > wholeEnd ? digits.replace(',', '.') : digits;
  return negative && size !== '0' ? '-' + size : size;
}

/** A canonical number as the user reads it. */
export function showDecimal(value: string, separator: Separator): string {
  return value.replace('.', separator);
}
