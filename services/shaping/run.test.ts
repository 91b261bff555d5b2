import * as fc from 'fast-check';
import { awkwardText, numberCell, tablesOf } from '../../test/arbitraries';
import { condition, figuresOf, tableOf } from '../../test/records';
import { writeCsv } from '../csv/write';
import { describePlan } from './describe';
import { OPERATORS } from './filter';
import { blankPlan } from './plan';
import { runPlan } from './run';

const SOURCE = tableOf(
  'shop|sum|state',
  'Kiosk|1.200,5|done',
  'Bakery|3|done',
  'Garage|2.000|done',
  'Kiosk|999|done',
  'Dairy|5.000|open',
);
const PLAN = {
  cleaning: [{ kind: 'numbers', col: 1 }],
  filter: {
    match: 'all',
    conditions: [condition(1, 'gt', '100', 'decimal'), condition(2, 'eq', 'DONE', 'text', true)],
  },
  sort: [{ col: 1, dir: 'desc', mode: 'decimal' }],
  columns: [{ sourceIndex: 0, outName: 'Payee' }],
  dedupe: true,
  totals: null,
  decimalSep: ',',
};

test('a plan cleans, filters, sorts, picks and removes duplicates, so a step may use a column that is not output', () => {
  expect(runPlan(SOURCE, PLAN)).toEqual({ table: tableOf('Payee', 'Garage', 'Kiosk'), kept: 2, dropped: 3 });
});

test('totals come last and use the new names', () => {
  const { table } = runPlan(SOURCE, {
    ...PLAN,
    dedupe: false,
    totals: { by: 0, byMonth: false, of: 1, order: 'highest' },
  });
  expect([table.headers[0], ...table.rows.map((row) => row[2])]).toEqual(['Payee', '2199,5', '2000']);
});

test('totals refuse a number past the digit limit, naming its row in the source', () => {
  const source = tableOf('k|n', 'b|1', `a|${'9'.repeat(1001)}`);
  const plan = {
    ...blankPlan(source.headers),
    sort: [{ col: 0, dir: 'asc', mode: 'text' }],
    totals: { by: 0, byMonth: false, of: 1, order: 'rows' },
  };
  expect(runPlan(source, plan).refusal).toMatch('row 2');
});

test('each step has a sentence, and the blank plan has none', () => {
  expect(describePlan({ ...PLAN, totals: { by: 0, byMonth: false, of: 1, order: 'highest' } }, SOURCE.headers)).toEqual(
    [
      'Read numbers with a decimal comma.',
      'Clean the numbers in "sum".',
      'Keep rows where "sum" > 100 and "state" equals "DONE" (ignoring case).',
      'Sort by "sum" (as numbers, descending).',
      'Output "shop" as "Payee".',
      'Remove rows that repeat an earlier one in every output column.',
      'Total "sum" by "shop", ordered highest first.',
    ],
  );
  expect(describePlan(blankPlan(SOURCE.headers), SOURCE.headers)).toEqual([]);
});

test('no operation changes its source', () => {
  const col = fc.nat(1);
  const mode = fc.constantFrom('text', 'decimal');
  const plans = fc.record({
    cleaning: fc.subarray([
      { kind: 'numbers', col: 0 },
      { kind: 'dates', col: 1, order: 'dmy' },
    ]),
    filter: fc.record({
      match: fc.constantFrom('all', 'any'),
      conditions: fc.array(
        fc.record({ col, mode, op: fc.constantFrom(...OPERATORS), value: numberCell, ignoreCase: fc.boolean() }),
        { maxLength: 2 },
      ),
    }),
    sort: fc.array(fc.record({ col, mode, dir: fc.constantFrom('asc', 'desc') }), { maxLength: 3 }),
    columns: fc.shuffledSubarray(blankPlan(['a', 'b']).columns, { minLength: 1 }),
    dedupe: fc.boolean(),
    totals: fc.option(fc.record({ by: col, of: col, byMonth: fc.boolean(), order: fc.constant('highest') }), {
      freq: 2,
    }),
    decimalSep: fc.constantFrom('.', ','),
  });
  fc.assert(
    fc.property(
      tablesOf(fc.oneof(awkwardText, numberCell, fc.constantFrom('$1,200', '13.03.2026')), 2),
      plans,
      (source, plan) => {
        const before = JSON.stringify(source);
        const { table } = runPlan(source, plan);
        writeCsv(table, { delimiter: ',', protectFormulas: true, bom: false });
        for (const row of table.rows) figuresOf(row, 'decimal', '.', true);
        expect(JSON.stringify(source)).toBe(before);
      },
    ),
  );
});

test.each(['01/02/2026', '2026-02-01'])('a filter on rewritten dates understands the bound %s', (bound) => {
  const source = tableOf('day', '28/01/2026', '03/02/2026', '15/12/2025');
  const steps = {
    cleaning: [{ kind: 'dates', col: 0, order: 'dmy' }],
    filter: { match: 'all', conditions: [condition(0, 'ge', bound)] },
  };
  expect(runPlan(source, { ...blankPlan(['day']), ...steps }).table.rows).toEqual([['2026-02-03']]);
});

test('rows whose totalled amounts differ are no duplicates, even with that column unticked', () => {
  const { table } = runPlan(SOURCE, { ...PLAN, totals: { by: 0, byMonth: false, of: 1, order: 'highest' } });
  expect(table.rows[0].slice(0, 3)).toEqual(['Kiosk', '2', '2199,5']);
});
