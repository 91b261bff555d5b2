import { withoutExponent } from '../decimal/arithmetic';
import { isPlainDecimal, showDecimal, type Separator } from '../decimal/grammar';
import { isMoneyOrPercent, isNoUnit } from './units';

/** A number as people write it, taken apart. */
export interface Amount {
  /** A plain decimal in the separator that it was read with. */
  readonly plain: string;
  /** Its currency, unit or percent sign, or ''. */
  readonly unit: string;
  readonly grouped: boolean;
}

const NOT_ASCII = /[^ -~]/;
const FULL_WIDTH_SHIFT = 0xfee0;

function toAscii(text: string): string {
  if (!NOT_ASCII.test(text)) return text;
  return text
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_SHIFT))
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/[\u00a0\u2007\u2009\u202f\u3000]/g, ' ')
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/\u2019/g, "'");
}

const PARTS = /^(\D{0,12})(\d(?:[\d.,' ]*\d)?)(?:[eE]([+-]?\d+))?(\D{0,16})$/;
const BEFORE = /^([(+-]?) *([^ ()+-]*) *([(+-]?) *$/;
const AFTER =
  /^ *([)+-]?) *((?:[A-Za-z%$\u00a1-\u00b5\u00c0-\u1fff\u2030\u20a0-\u2138\u3040-\ud7ff\uffe0-\uffe6][^ ()+-]*)?) *([)+-]?)$/;
const GROUPS = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;
const DIGITS = /^\d*$/;

/** The marks before and after a number, joined by a bar, and the sign that they give it. */
const SIGNS: Partial<Record<string, string>> = { '|': '', '+|': '', '|+': '', '-|': '-', '|-': '-', '(|)': '-' };

/** Reads one cell as a number in any common notation. Null for a cell that is none, or a doubtful one. */
export function readAmount(cell: string, separator: Separator): Amount | null {
  const text = cell.trim();
  if (isPlainDecimal(text, separator)) return { plain: text, unit: '', grouped: false };
  const parts = PARTS.exec(toAscii(text));
  if (!parts) return null;

  // `.5` lacks its zero, whereas the dot of `Rs.5` ends a word. `5.` and `5,-` are whole amounts.
  const bare = parts[1].endsWith(separator) && !/[a-zа-я/].$/i.test(parts[1]);
  const before = BEFORE.exec(bare ? parts[1].slice(0, -1) : parts[1]);
  if (!before || (before[2] !== '' && !isMoneyOrPercent(before[2]))) return null;
  const after = AFTER.exec(
    parts[4][0] === separator && !parts[2].includes(separator) ? parts[4].replace(/^.(-+|$)/, '') : parts[4],
  );
  if (!after || (after[2] !== '' && isNoUnit(after[2]))) return null;

  const [whole, fraction = '', ...more] = (bare ? `0${separator}${parts[2]}` : parts[2]).split(separator);
  const grouped = !DIGITS.test(whole);
  if (more.length > 0 || !DIGITS.test(fraction) || (grouped && !GROUPS.test(whole))) return null;

  const marks = `${before[1]}${before[3]}|${after[1]}${after[3]}`;
  const sign = SIGNS[marks];
  // `60+` and `150,000+` are ranges, whereas `12,50+` is a credit.
  if (sign === undefined || (marks === '|+' && fraction.length !== 2)) return null;

  const digits = whole.replace(/\D/g, '') + (fraction && `.${fraction}`);
  const size = parts[3] === undefined ? digits : withoutExponent(digits, Number(parts[3]));
  if (size === null) return null;
  return { plain: sign + showDecimal(size, separator), unit: `${before[2]} ${after[2]}`.trim(), grouped };
}
