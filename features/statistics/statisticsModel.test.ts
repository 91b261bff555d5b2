import { adviseOn } from '../../services/shaping/advice';
import { blankPlan } from '../../services/shaping/plan';
import { runPlan } from '../../services/shaping/run';
import { sourceOf, tableOf } from '../../test/records';
import { choicesFor, firstColumn, frozenReport, inheritedSeparator, statisticsView } from './statisticsModel';

const startOn = (...cells) => statisticsView(tableOf('v', ...cells), choicesFor(0), []);

test('mode and separator start on a choice only where the column proves it', () => {
  expect(startOn('3,20', '45')).toMatchObject({
    mode: 'decimal',
    separator: ',',
    outcome: { figures: { sum: '48.2' } },
  });
  expect(startOn('3', '45')).toMatchObject({ mode: 'decimal', separator: null, outcome: { figures: { sum: '48' } } });
  expect(startOn('Ayr', 'Oban')).toMatchObject({ mode: 'text' });
  expect(startOn('Ayr', '1', 'Oban')).toMatchObject({
    mode: null,
    outcome: { waitingFor: expect.stringMatching('Text or Decimal') },
  });
});

test.each([[['19,582', '2,705']], [['-1.150', '7']], [['1.5', '2,5']]])(
  '%j gives no figure before the user chooses',
  (cells) => {
    expect(startOn(...cells)).toMatchObject({
      separator: null,
      outcome: { waitingFor: expect.stringMatching('separator') },
    });
  },
);

test('it opens on the column asked for, or else on the amounts', () => {
  const table = tableOf('day|id|sum', '2026-03-01|17|3.20');
  expect([firstColumn(table, '0'), firstColumn(table, undefined), firstColumn(table, '9')]).toEqual([0, 2, 2]);
});

test('a report on totals freezes the steps, the separator and what the totals left out', () => {
  const source = sourceOf(tableOf('k|n', 'a|1,125', 'a|0,5', 'b|open'));
  const plan = {
    ...blankPlan(source.headers),
    decimalSep: ',',
    totals: { by: 0, byMonth: false, of: 1, order: 'rows' },
  };
  const { outcome } = statisticsView(
    runPlan(source, plan).table,
    { ...choicesFor(2), separator: inheritedSeparator(2, plan) },
    adviseOn(source, plan),
  );
  expect(frozenReport('T', source, plan, 'Sum of n', outcome)).toMatchObject({
    sum: '1.625',
    decimalSep: ',',
    steps: ['Read numbers with a decimal comma.', 'Total "n" by "k".'],
    flaws: [expect.stringMatching('"open" in row 3 of the source')],
  });
});
