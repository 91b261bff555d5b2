import * as fc from 'fast-check';
import { DATE_ORDERS, isDate, isoMonth, provenDateOrder, readDate } from './dates';

describe('a date', () => {
  test.each([
    ['01/02/2026', 'dmy', '2026-02-01'],
    ['01/02/2026', 'mdy', '2026-01-02'],
    ['1. 2. 2026', 'dmy', '2026-02-01'],
    ['2026.02.01.', 'ymd', '2026-02-01'],
    ['20260201', 'ymd', '2026-02-01'],
    ['2026年2月1日', 'ymd', '2026-02-01'],
    ['2026-02-01', 'mdy', '2026-02-01'],
    ['29.02.2024', 'dmy', '2024-02-29'],
    ['1/2/68', 'dmy', '2068-02-01'],
    ['1/2/69', 'dmy', '1969-02-01'],
    ['22-Jul-11', 'dmy', '2011-07-22'],
    ['01FEB2026', 'dmy', '2026-02-01'],
    ['3. März 2026', 'dmy', '2026-03-03'],
    ['3 de mayo de 2026', 'dmy', '2026-05-03'],
    ['Sunday, March 1st, 2026', 'mdy', '2026-03-01'],
    ['18.01.2025 9:05:55', 'dmy', '2025-01-18 09:05:55'],
    ['May 5, 2020, 10:10 PM', 'mdy', '2020-05-05 22:10'],
    ['5/6/2020 12:10 AM', 'mdy', '2020-05-06 00:10'],
  ])('%j in the order %s is %s', (cell, order, date) => {
    expect(readDate(cell, order)).toBe(date);
  });

  test.each([
    '',
    'soon',
    '29.02.2026',
    '29.02.1900',
    '31/04/2026',
    '13/13/2026',
    '2026-02-30',
    'March 2026',
    '12/30',
    '46082',
    '1/2/2026 25:00',
    'Feb. 13 - 18',
    'Feb 13-18',
  ])('%j is none in any order', (cell) => {
    expect(isDate(cell)).toBe(false);
  });

  test('is read back from every order', () => {
    const days = fc.date({ min: new Date('1900-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
    fc.assert(
      fc.property(days, fc.constantFrom(...DATE_ORDERS), fc.constantFrom('/', '.', '-'), (date, order, mark) => {
        const iso = date.toISOString().slice(0, 10);
        const typed = [...order].map((part) => iso.split('-')['ymd'.indexOf(part)]).join(mark);
        expect(readDate(typed, order)).toBe(iso);
      }),
    );
  });
});

test.each([
  [['01/02/2026', '13/02/2026'], 'dmy'],
  [['01/02/2026', '02/13/2026', '', 'soon', '31/31/2026'], 'mdy'],
  [['2026/02/01'], 'ymd'],
  [['01/02/2026', '03/04/2026'], null],
  [['13/02/2026', '02/13/2026'], null],
  [['13/02/26'], null],
  [[], null],
])('the column %j proves the order %s', (cells, order) => {
  expect(provenDateOrder(cells)).toBe(order);
});

test.each([
  ['2026-03-01', '2026-03'],
  ['2026-03-01T10:00:00Z', '2026-03'],
  ['2026-02-30', null],
  ['01.03.2026', null],
])('the month of %j is %s', (cell, month) => {
  expect(isoMonth(cell)).toBe(month);
});
