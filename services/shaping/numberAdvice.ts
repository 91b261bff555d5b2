import { cleanColumn } from '../cleaning/cleaning';
import { otherSeparator, type Separator } from '../decimal/grammar';
import { cureLabel, diagnose } from '../profile/diagnosis';
import { readingNote, separatorEvidence } from '../profile/separator';
import { readNumbers } from '../statistics/numbers';
import { columnCells, type Table } from '../table/table';
import { countOf, quoted } from '../text/phrases';
import type { Advice } from './advice';
import { withCleanNumbers } from './clean';
import type { Plan } from './plan';

/** The filter's numbers change along with the separator, so that they keep their meaning. */
function switchedFrom(separator: Separator, { filter }: Plan): Partial<Plan> {
  const decimalSep = otherSeparator(separator);
  const conditions = filter.conditions.map((each) =>
    each.mode === 'decimal' ? { ...each, value: each.value.replace(separator, decimalSep) } : each,
  );
  return { decimalSep, filter: { ...filter, conditions } };
}

/** For a column that the plan reads as numbers: its invalid cells, and how doubtful marks were read. */
export function numberAdvice(source: Table, plan: Plan, col: number): Advice[] {
  const separator = plan.decimalSep ?? '.';
  const typed = columnCells(source.rows, col);
  const step = plan.cleaning.find((each) => each.col === col);
  const cells = step ? cleanColumn(typed, step, separator).cells : typed;
  const evidence = separatorEvidence(typed);
  const note = readingNote(evidence, separator);
  const other = { label: cureLabel('other-separator', separator), change: switchedFrom(separator, plan) };
  const notes: Advice[] = note ? [{ col, message: note, cure: other, weight: 'note' }] : [];
  const { invalidRows } = readNumbers(cells, separator);
  if (invalidRows.length === 0) return notes;

  const diagnosis = diagnose(cells, separator, evidence);
  const cause =
    diagnosis?.message ?? `See ${quoted(cells[invalidRows[0]])} in row ${invalidRows[0] + 1} of the source.`;
  const clean = { label: cureLabel('clean', separator), change: { cleaning: withCleanNumbers(plan.cleaning, [col]) } };
  const decides =
    plan.totals?.of === col || plan.filter.conditions.some((each) => each.col === col && each.mode === 'decimal');
  const contradicted = evidence.kind === 'proven' && evidence.separator !== separator;
  const invalid: Advice = {
    col,
    message: `${countOf(invalidRows.length, 'cell')} in ${quoted(source.headers[col])} cannot be compared or added. ${cause}`,
    cure: diagnosis?.cure ? { clean, 'other-separator': other }[diagnosis.cure] : null,
    weight: decides || contradicted ? 'flaw' : 'remark',
  };
  return [invalid, ...notes];
}
