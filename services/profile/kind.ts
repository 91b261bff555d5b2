import { readAmount } from '../cleaning/amount';
import { monthNumber } from '../cleaning/months';
import { isMoneyOrPercent } from '../cleaning/units';
import { isPlainDecimal, type Mode } from '../decimal/grammar';
import { isMissing } from '../text/missing';

/** What a cell looks like. A `measure` is a number with a unit other than money or percent. */
export type Kind = 'missing' | 'number' | 'measure' | 'date' | 'text';

const LONGEST_DATE = 80;
const DIGIT_NEAR_START = /^\D{0,24}[\d０-９]/;
const WHOLE_DATE = /^(?:\d{4}|\d\d?)([-/]|\. ?)\d\d?\1(?:\d{4}|\d\d?)\.?(?:$|[T ,])/;
/** A month, a day without its year, or a time of day. */
const PART_OF_DATE = /^(?:\d{4}[-/]\d\d$|\d\d?\/\d\d(?:\d\d)?$|\d\d\.\d\d\.$|\d\d?:\d\d|\d{4}[年년])/;
const NAMED_DATE =
  /^(?:\w{3,9},? )??(?:\d\d?[-/. ]{0,2}([a-zäéû]{3,10})[-/., ]{0,2}\d{0,4}|([a-z]{3,9})[-/. ]+\d{1,4})(?:$|[ ,])/i;

function looksLikeDate(text: string): boolean {
  if (text.length > LONGEST_DATE) return false;
  if (WHOLE_DATE.test(text) || PART_OF_DATE.test(text)) return true;
  const named = NAMED_DATE.exec(text);
  return named !== null && monthNumber(named[1] ?? named[2]) !== null;
}

/** A loose reading that guides questions and alignment. No figure depends on it. */
export function cellKind(cell: string): Kind {
  const text = cell.trim();
  if (isPlainDecimal(text, '.') || isPlainDecimal(text, ',')) return 'number';
  if (!DIGIT_NEAR_START.test(text)) return isMissing(text) ? 'missing' : 'text';
  if (looksLikeDate(text)) return 'date';
  const amount = readAmount(text, '.') ?? readAmount(text, ',');
  if (!amount) return 'text';
  return amount.unit === '' || isMoneyOrPercent(amount.unit) ? 'number' : 'measure';
}

/** At most `size` items, evenly spread, in their order. */
export function sampleOf<Item>(items: readonly Item[], size: number): readonly Item[] {
  if (items.length <= size) return items;
  return Array.from({ length: size }, (_, index) => items[Math.floor((index * (items.length - 1)) / (size - 1))]);
}

/** The kind of more than half of the values. */
export function prevailingKind(kinds: readonly Kind[]): Kind {
  const values = kinds.filter((kind) => kind !== 'missing');
  if (values.length === 0) return 'missing';
  const prevails = (kind: Kind): boolean => values.filter((each) => each === kind).length * 2 > values.length;
  return (['number', 'date', 'measure'] as const).find(prevails) ?? 'text';
}

const SAMPLE_SIZE = 25;

/** The kinds of some of the column's values. */
function sampleKinds(cells: readonly string[]): Kind[] {
  const kinds = sampleOf(cells, SAMPLE_SIZE)
    .map(cellKind)
    .filter((kind) => kind !== 'missing');
  if (kinds.length * 2 > SAMPLE_SIZE || cells.length <= SAMPLE_SIZE) return kinds;
  return sampleOf(
    cells.filter((cell) => cell !== '' && !isMissing(cell)),
    SAMPLE_SIZE,
  ).map(cellKind);
}

export function columnKind(cells: readonly string[]): Kind {
  return prevailingKind(sampleKinds(cells));
}

export function isNumeric(kind: Kind): boolean {
  return kind === 'number' || kind === 'measure';
}

/** Decimal where most values are numbers, Text where hardly any is. In between, the user must choose. */
export function provenMode(cells: readonly string[]): Mode | null {
  if (isNumeric(columnKind(cells))) return 'decimal';
  const kinds = sampleKinds(cells);
  return kinds.filter((kind) => kind === 'number').length * 5 > kinds.length ? null : 'text';
}
