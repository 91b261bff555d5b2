import * as fc from 'fast-check';
import { isPlainDecimal } from '../decimal/grammar';
import { readAmount } from './amount';

describe('an amount', () => {
  test.each([
    ['007', '.', '007'],
    ['1,234,567.80', '.', '1234567.80'],
    ['-1.150', ',', '-1150'],
    ['1\u202f234,5', ',', '1234,5'],
    ['1’234.50', '.', '1234.50'],
    ['12,34,567', '.', '1234567'],
    ['−40', '.', '-40'],
    ['10,50-', ',', '-10,50'],
    ['12,50+', ',', '12,50'],
    ['(8.25)', '.', '-8.25'],
    ['-.18', '.', '-0.18'],
    ['5.', '.', '5'],
    ['1.200,-', ',', '1200'],
    ['1.5E+3', '.', '1500'],
    ['-2,5e-2', ',', '-0,025'],
    ['１２．５', '.', '12.5'],
  ])('%j with the separator %j is %s', (cell, separator, plain) => {
    expect(readAmount(cell, separator)).toMatchObject({ plain, unit: '' });
  });

  test.each([
    ['-$0.50', '-0.50', '$'],
    ['$-1', '-1', '$'],
    ['- $1,350.00', '-1350.00', '$'],
    ['($85.00)', '-85.00', '$'],
    ['$ (85.00)', '-85.00', '$'],
    ['$.23', '0.23', '$'],
    ['Rs.500', '500', 'Rs.'],
    ['CHF 12.–', '12', 'CHF'],
    ['5 €', '5', '€'],
    ['37%', '37', '%'],
    ['%37', '37', '%'],
    ['12 km/h', '12', 'km/h'],
  ])('%j is %s in %s', (cell, plain, unit) => {
    expect(readAmount(cell, '.')).toMatchObject({ plain, unit });
  });

  test.each([
    '',
    'n/a',
    '1,5',
    '0,500',
    '12,3456',
    '1,234 567',
    '1.2.3',
    '2026-03-01',
    '12:30',
    '5 May',
    '9 pm',
    '10-20',
    '--5',
    '(5',
    '-(5)',
    '60+',
    '<5',
    'A12',
    '0x1F',
    '1_000',
    '50.00 DR',
    '1e5000',
  ])('%j is doubtful and not read', (cell) => {
    expect(readAmount(cell, '.')).toBeNull();
  });

  test('an open range is no amount under either separator', () => {
    expect([readAmount('$150,000+', '.'), readAmount('$150,000+', ',')]).toEqual([null, null]);
  });

  test.each([
    ['en-US', '.'],
    ['en-IN', '.'],
    ['de-CH', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
    ['sv-SE', ','],
    ['nl-NL', ','],
    ['pt-BR', ','],
  ])('money as %s writes it keeps its value', (locale, separator) => {
    const money = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR', currencySign: 'accounting' });
    fc.assert(
      fc.property(fc.integer(), (cents) => {
        expect(readAmount(money.format(cents / 100), separator)?.plain).toBe(
          (cents / 100).toFixed(2).replace('.', separator),
        );
      }),
    );
  });

  test('whatever is read is a plain decimal', () => {
    const cell = fc.string({ unit: fc.constantFrom(..."0159.,-+() $e'"), maxLength: 7 });
    fc.assert(
      fc.property(cell, fc.constantFrom('.', ','), (text, separator) => {
        expect(isPlainDecimal(readAmount(text, separator)?.plain ?? '0', separator)).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});
