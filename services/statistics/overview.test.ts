import { overviewOf } from './overview';

test('a number column is counted with the separator that it proves', () => {
  expect(overviewOf(['3,20', '0', '', 'x', '45'])).toMatchObject({
    kind: 'number',
    separator: ',',
    valid: 3,
    zero: 1,
    empty: 1,
    invalid: 1,
    max: '45',
  });
});

test('a column whose separator is in doubt gets no numeric range', () => {
  expect(overviewOf(['19,582', '2,705'])).toMatchObject({ kind: 'number', mode: 'text', unsettled: true });
});
