import { tableOf } from '../../test/records';
import { columnWindow, layOutGrid } from './gridLayout';

const lay = (table, room = {}) =>
  layOutGrid(table, [...table.rows.keys()], { viewport: 390, fontScale: 1, pinned: false, ...room });
const LONG = tableOf('a|b|c', Array(3).fill('word '.repeat(40)).join('|'));

test('a narrow table fills the viewport, and its numbers are marked for right alignment', () => {
  expect(lay(tableOf('day|sum', '2026-03-01|-1.150,00'))).toMatchObject({
    width: 390,
    columns: [{ numeric: false }, { numeric: true }],
  });
});

test('long text has a widest column, which grows with the text size and shrinks when pinned', () => {
  expect([{}, { fontScale: 2 }, { pinned: true }].map((room) => lay(LONG, room).columns[0].width)).toEqual([
    284, 544, 156,
  ]);
});

test('the window holds every column that touches the range', () => {
  expect([columnWindow(lay(LONG), 0, 390), columnWindow(lay(LONG), 400, 790)]).toEqual([
    [0, 2],
    [1, 3],
  ]);
});
