import { cureLabel, diagnose } from './diagnosis';
import { separatorEvidence } from './separator';

const withDot = (cells) => diagnose(cells, '.', separatorEvidence(cells));

test.each([
  [['1,5', '3'], '"1,5" use a comma', 'other-separator'],
  [['2.400,00', '-1.150'], '"2.400,00" use a comma', 'other-separator'],
  [['1.5', '2,5'], '"2,5" use a comma', 'other-separator'],
  [['1,200.50', '3'], '1 value is written with thousands grouping', 'clean'],
  [['$5', '$7'], '2 values are written with a currency sign', 'clean'],
  [['5%'], 'a percent sign', 'clean'],
  [['5 kg'], 'a unit', 'clean'],
  [['(5)'], 'another notation', 'clean'],
  [['$5', '€7'], 'mixes currencies or units, such as "$" and "€"', null],
])('the invalid cells of %j are explained by: %s', (cells, cause, cure) => {
  expect(withDot(cells)).toEqual({ message: expect.stringContaining(cause), cure });
});

test('words need no explanation', () => {
  expect(withDot(['1', 'abc'])).toBeNull();
});

test('a cure is named after what it does', () => {
  expect([cureLabel('clean', '.'), cureLabel('other-separator', '.')]).toEqual([
    'Clean numbers',
    'Use the decimal comma',
  ]);
});
