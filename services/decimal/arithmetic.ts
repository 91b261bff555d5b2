import { Decimal } from 'decimal.js';
import { MAX_DIGITS } from '../table/limits';

/**
 * All of the app's arithmetic. Numbers go in and come out as canonical text.
 *
 * The precision is so high that adding and multiplying never round. Nothing here may call `div`
 * or `sqrt` on `Exact`, which would compute that many digits.
 */
const Exact = Decimal.clone({ precision: 1e9, rounding: Decimal.ROUND_HALF_EVEN });

const PLACES = 6;
const SCALE = new Exact(`1e${PLACES}`);
const UNSCALE = new Exact(`1e-${PLACES}`);

function plain(value: Decimal): string {
  return value.isZero() ? '0' : value.toFixed();
}

export function digitCount(value: string): number {
  return value.length - (value[0] === '-' ? 1 : 0) - (value.includes('.') ? 1 : 0);
}

export function isTooLong(value: string): boolean {
  return value.length > MAX_DIGITS && digitCount(value) > MAX_DIGITS;
}

/** Cuts digits into numbers of the given length, from the right, and adds those up. */
function fold(digits: string, length: number): string {
  const pieces: string[] = [];
  for (let end = digits.length; end > 0; end -= length) pieces.push(digits.substring(end - length, end));
  return Exact.sum(...pieces).toFixed();
}

/**
 * Fewer numbers with the same sum, for numbers of one sign, length and count of decimals.
 *
 * decimal.js spends its time per number rather than per digit. So the numbers are written side by side,
 * with zeros between them for the carries: 12, 34, 56 and 78 are added as 012034 + 056078, then 068 + 112.
 */
function condense(alike: readonly string[]): readonly string[] {
  const sideBySide = Math.floor(Math.sqrt(alike.length));
  if (sideBySide < 4) return alike;
  const [first] = alike;
  const carries = '0'.repeat(String(alike.length).length);
  const length = carries.length + digitCount(first);
  const digits = alike.join(carries).replaceAll('-', '').replaceAll('.', '');
  const decimals = first.split('.')[1]?.length ?? 0;
  return [`${first[0] === '-' ? '-' : ''}${fold(fold(digits, length * sideBySide), length)}e-${decimals}`];
}

export function sumOf(values: readonly string[]): string {
  const byShape = new Map<number, string[]>();
  for (const value of values) {
    // The point's index is below the length, so no two shapes share a number.
    const shape = (value.length * value.length + value.indexOf('.') + 1) * (value[0] === '-' ? -1 : 1);
    const alike = byShape.get(shape);
    if (alike) alike.push(value);
    else byShape.set(shape, [value]);
  }
  return plain(Exact.sum(0, ...[...byShape.values()].flatMap(condense)));
}

/** Rounded once, half-even, to six decimals. Dividing first and rounding after would round twice. */
export function meanOf(sum: string, count: number): string {
  return plain(SCALE.times(sum).toNearest(count).divToInt(count).times(UNSCALE));
}

/** The number that lies the given share of the way from `low` to `high`. */
export function between(low: string, high: string, share: number): string {
  return plain(new Exact(high).minus(low).times(share).plus(low));
}

/** The sample standard deviation of two or more values, rounded once, half-even, to six decimals. */
export function deviationOf(values: readonly string[], sum: string): string {
  const count = values.length;
  const squares = Exact.sum(...values.map((value) => new Exact(value)).map((value) => value.times(value)));
  // The variance, scaled so that the wanted decimals of its root are whole, is numerator ÷ pairs.
  const numerator = squares.times(count).minus(new Exact(sum).times(sum)).times(SCALE).times(SCALE);
  const pairs = count * (count - 1);

  const whole = numerator.divToInt(pairs);
  const Root = Decimal.clone({ precision: Math.ceil(whole.sd(true) / 2) + 1, rounding: Decimal.ROUND_DOWN });
  const floor = new Exact(new Root(whole).sqrt().floor());
  const half = floor.plus(0.5);
  const side = numerator.cmp(half.times(half).times(pairs));
  return plain(
    half
      .plus(side / 4)
      .round()
      .times(UNSCALE),
  );
}

/** Round edges, 1, 2 or 5 times a power of ten apart, that cover `min` to `max` in at most `maxBins` steps. */
export function roundEdges(min: string, max: string, maxBins: number, smallestStep: string): string[] {
  const range = Exact.max(new Exact(max).minus(min), smallestStep);
  for (let power = range.e - 2; ; power++) {
    for (const factor of [1, 2, 5]) {
      const step = new Exact(`${factor}e${power}`);
      const first = new Exact(min).toNearest(step, Decimal.ROUND_FLOOR);
      const bins = new Exact(max).minus(first).divToInt(step).toNumber() + 1;
      if (bins <= maxBins && step.gte(smallestStep)) {
        return Array.from({ length: bins + 1 }, (_, index) => plain(step.times(index).plus(first)));
      }
    }
  }
}

/** Writes out a number such as `1.5e3`. Null where that would pass the digit limit. */
export function withoutExponent(mantissa: string, exponent: number): string | null {
  if (Math.abs(exponent) > MAX_DIGITS + mantissa.length) return null;
  const value = plain(new Exact(`${mantissa}e${exponent}`));
  return isTooLong(value) ? null : value;
}

/** Whether two numbers differ by at most one part in a hundred, as a total of rounded values may. */
export function isNear(left: string, right: string): boolean {
  return new Exact(left).minus(right).abs().times(100).lte(new Exact(left).abs());
}
