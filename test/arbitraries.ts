import * as fc from 'fast-check';

const PIECES = [
  ',',
  ';',
  '\t',
  '"',
  '\n',
  '\r',
  '\r\n',
  ' ',
  '\0',
  '\ufeff',
  '=',
  '-',
  '1',
  '.',
  'a',
  'é',
  '語',
  '😀',
  '～',
];

export const awkwardText = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 6 });

const digits = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...'00123456789'), minLength: 1, maxLength, size: 'max' });

/** Valid cells with a decimal dot: short ones that tie, and ones far past what a float holds. */
export const decimalText = fc
  .tuple(fc.constantFrom('', '-', '+'), fc.oneof(digits(2), digits(25)), fc.option(fc.oneof(digits(2), digits(12))))
  .map(([sign, whole, fraction]) => sign + whole + (fraction ? `.${fraction}` : ''));

export const numberCell = fc.oneof({ arbitrary: decimalText, weight: 5 }, fc.constantFrom('', ' ', 'n/a', '1,5'));

export function tablesOf(cell, minWidth = 1) {
  return fc.integer({ min: minWidth, max: 4 }).chain((width) => {
    const row = fc.array(cell, { minLength: width, maxLength: width });
    return fc.record(
      { headers: row.map((cells) => cells.map((text) => `h${text}`)), rows: fc.array(row, { maxLength: 12 }) },
      { noNullPrototype: true },
    );
  });
}

/** A decimal as a BigInt of 10⁻¹⁴, for checks that share no code with the app. */
export function scaled(text) {
  const [whole, fraction = ''] = text.replace('+', '').split('.');
  return BigInt(whole + fraction.padEnd(14, '0'));
}
