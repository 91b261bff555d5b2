import * as fc from 'fast-check';
import { numberCell } from '../../test/arbitraries';
import { figuresOf } from '../../test/records';
import { valueBars } from '../chart/topValues';
import { selectRows } from './selection';

test('a selection gives the indexes of its cells', () => {
  const cells = ['1', ' ', 'abc', '-0.0', '2'];
  expect(['empty', 'invalid', 'zero'].map((kind) => selectRows(cells, { kind }, 'decimal', '.'))).toEqual([
    [1],
    [2],
    [3],
  ]);
});

test('every count, bin and bar selects as many rows as it shows', () => {
  fc.assert(
    fc.property(
      fc.array(numberCell, { maxLength: 30, size: 'max' }),
      fc.constantFrom('text', 'decimal'),
      (cells, mode) => {
        const figures = figuresOf(cells, mode);
        const shown = [
          ...['total', 'empty', 'invalid', 'zero', 'valid'].map((kind) => ({
            selection: { kind },
            count: figures[kind],
          })),
          ...figures.histogram.map((bin) => ({ selection: { kind: 'bin', ...bin }, count: bin.count })),
          ...valueBars(figures),
        ];
        expect(shown.map(({ selection }) => selectRows(cells, selection, mode, '.').length)).toEqual(
          shown.map(({ count }) => count),
        );
      },
    ),
  );
});
