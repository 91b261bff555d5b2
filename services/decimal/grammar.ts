export const SEPARATORS = ['.', ','] as const;

export type Separator = (typeof SEPARATORS)[number];

export const SEPARATOR_NAMES: Record<Separator, string> = { '.': 'dot', ',': 'comma' };

export const MODES = ['text', 'decimal'] as const;

/** How cells are read for a filter, a sort or statistics. */
export type Mode = (typeof MODES)[number];

/** These match what is not a plain decimal, since Hermes takes twice as long over a match as over a miss. */
const [NOT_WITH_DOT, NOT_WITH_COMMA] = SEPARATORS.map((mark) => new RegExp(`^(?![+-]?\\d+(?:[${mark}]\\d+)?$)`));

export function otherSeparator(separator: Separator): Separator {
  return separator === '.' ? ',' : '.';
}

/** Whether the text, as it stands, is a sign, digits and an optional fraction. */
export function isPlainDecimal(text: string, separator: Separator): boolean {
  return !(separator === '.' ? NOT_WITH_DOT : NOT_WITH_COMMA).test(text);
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

  const dotted = separator === '.' ? text : text.replace(',', '.');
  const first = text[0];
  const firstDigit = first === '-' || first === '+' ? 1 : 0;
  let start = firstDigit;
  let end = text.length;
  if (text[end - 1] === '0' && dotted.includes('.')) {
    while (text[end - 1] === '0') end--;
    if (dotted[end - 1] === '.') end--;
  }
  while (text[start] === '0' && start + 1 < end && dotted[start + 1] !== '.') start++;

  if (start + 1 === end && text[start] === '0') return '0';
  if (start === firstDigit && end === text.length && first !== '+') return dotted;
  return (first === '-' ? '-' : '') + dotted.substring(start, end);
}

/** A canonical number as the user reads it. */
export function showDecimal(value: string, separator: Separator): string {
  return value.replace('.', separator);
}
