import { cleanColumn } from '../cleaning/cleaning';
import { isDate, isoMonth, provenDateOrder } from '../cleaning/dates';
import { otherSeparator, type Separator } from '../decimal/grammar';
import { cureLabel, diagnose } from '../profile/diagnosis';
import { columnKind } from '../profile/kind';
import { readingNote, separatorEvidence } from '../profile/separator';
import { readNumbers } from '../statistics/numbers';
import { columnCells, type Table } from '../table/table';
import { countOf, quoted } from '../text/phrases';
import { withCleanNumbers } from './clean';
import { numberColumns, type Plan } from './plan';

/** Something about a column that would make a plan's result misleading, with the plan that mends it. */
export interface Advice {
  readonly col: number;
  readonly message: string;
  readonly cure: { readonly label: string; readonly change: Partial<Plan> } | null;
}

function cleanedCells(source: Table, plan: Plan, col: number): readonly string[] {
  const cells = columnCells(source.rows, col);
  const step = plan.cleaning.find((each) => each.col === col);
  return step ? cleanColumn(cells, step, plan.decimalSep ?? '.').cells : cells;
}

function numberAdvice(source: Table, plan: Plan, col: number, separator: Separator): Advice[] {
  const evidence = separatorEvidence(columnCells(source.rows, col));
  const note = readingNote(evidence, separator);
  const advice: Advice[] = note ? [{ col, message: note, cure: null }] : [];
  const cells = cleanedCells(source, plan, col);
  const { invalidRows } = readNumbers(cells, separator);
  if (invalidRows.length === 0) return advice;

  const diagnosis = diagnose(cells, separator, evidence);
  const cause = diagnosis?.message ?? `The first is ${quoted(cells[invalidRows[0]])} in row ${invalidRows[0] + 1}.`;
  const change: Partial<Plan> =
    diagnosis?.cure === 'clean'
      ? { cleaning: withCleanNumbers(plan.cleaning, [col]) }
      : { decimalSep: otherSeparator(separator) };
  return [
    {
      col,
      message: `${countOf(invalidRows.length, 'cell')} in ${quoted(source.headers[col])} cannot be compared or added. ${cause}`,
      cure: diagnosis?.cure ? { label: cureLabel(diagnosis.cure, separator), change } : null,
    },
    ...advice,
  ];
}

function dateAdvice(source: Table, plan: Plan, col: number): Advice[] {
  const cells = cleanedCells(source, plan, col);
  const byMonth = plan.totals?.byMonth === true && plan.totals.by === col;
  if (!byMonth && columnKind(cells) !== 'date') return [];
  const others = cells.filter((cell) => cell.trim() !== '' && isoMonth(cell) === null);
  const rewritten = plan.cleaning.some((step) => step.col === col);
  const curable = !rewritten && others.slice(0, 20).some(isDate);
  if (others.length === 0 || (!byMonth && !curable && !rewritten)) return [];

  const effect = byMonth ? 'have no month to be grouped by' : 'do not compare in time order';
  const step = { kind: 'dates', col, order: curable ? provenDateOrder(cells) : null } as const;
  return [
    {
      col,
      message: `${countOf(others.length, 'value')} in ${quoted(source.headers[col])}, such as ${quoted(others[0])}, ${others.length === 1 ? 'is' : 'are'} not YYYY-MM-DD. Such values ${effect}.`,
      cure: curable ? { label: 'Rewrite dates', change: { cleaning: [...plan.cleaning, step] } } : null,
    },
  ];
}

const ORDERING = ['gt', 'lt', 'ge', 'le'];

export function adviseOn(source: Table, plan: Plan): Advice[] {
  const { filter, sort, totals } = plan;
  const ordered = [...filter.conditions.filter(({ op }) => ORDERING.includes(op)), ...sort].filter(
    ({ mode }) => mode === 'text',
  );
  const dateColumns = new Set([...ordered.map(({ col }) => col), ...(totals?.byMonth ? [totals.by] : [])]);
  return [
    ...numberColumns(plan).flatMap((col) => numberAdvice(source, plan, col, plan.decimalSep ?? '.')),
    ...[...dateColumns].flatMap((col) => dateAdvice(source, plan, col)),
  ];
}
