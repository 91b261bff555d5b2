import { tableOf } from '../../test/records';
import { cleanRows, withCleanNumbers } from './clean';

test('each step rewrites its own column, and what it cannot read stays', () => {
  const { rows } = tableOf('day|sum|note', '13.03.2026|1.150,00|1.150,00', '31.02.2026|offen|x');
  const steps = [
    { kind: 'dates', col: 0, order: 'dmy' },
    { kind: 'numbers', col: 1 },
  ];
  expect(cleanRows(rows, steps, ',')).toEqual([['2026-03-13', '1150,00', '1.150,00'], rows[1]]);
});

test('a column has one cleaning step at most', () => {
  expect(withCleanNumbers([{ kind: 'dates', col: 1, order: 'dmy' }], [1])).toEqual([{ kind: 'numbers', col: 1 }]);
});
