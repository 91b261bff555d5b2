import { protectionEffect } from '../../services/export/protection';
import type { SeparatorQuestion } from '../../services/profile/separator';
import { adviseOnResult, type Advice } from '../../services/shaping/advice';
import { withCleanNumbers } from '../../services/shaping/clean';
import type { Plan } from '../../services/shaping/plan';
import { runPlan, type Shaped } from '../../services/shaping/run';
import { settlePlan } from '../../services/shaping/settle';
import type { Table } from '../../services/table/table';
import { countOf, quoted } from '../../services/text/phrases';

export interface Result extends Shaped {
  plan: Plan;
  advice: Advice[];
}

export function resultView(source: Table, draft: Plan): Result | { question: SeparatorQuestion } | { refusal: string } {
  const settled = settlePlan(source, draft);
  if ('question' in settled) return settled;
  const { plan } = settled;
  const shaped = runPlan(source, plan);
  if ('refusal' in shaped) return shaped;
  return { ...shaped, plan, advice: adviseOnResult(source, plan) };
}

/**
 * The flaws to ask about before the result is shown: those that one tap cures. Shaping has shown them
 * already, so from there only totals ask again, since a partial sum in a table looks like any other.
 */
export function doubtsToRaise({ advice, plan }: Result, fromShaping: boolean): Advice[] {
  return fromShaping && !plan.totals ? [] : advice.filter(({ weight, cure }) => weight === 'flaw' && cure);
}

export interface ProtectionView {
  summary: string;
  /** The offer to clean amounts that would get an apostrophe. */
  advice: Advice[];
}

export function protectionView({ table, plan }: Result, protecting: boolean): ProtectionView {
  if (!protecting)
    return { summary: 'Every value is exported exactly as it is. You can turn it on in Settings.', advice: [] };
  const { cells, amounts } = protectionEffect(table);
  const summary =
    cells === 0 ? 'No cell needs an apostrophe.' : `${countOf(cells, 'cell gets', 'cells get')} a leading apostrophe.`;
  const columns = plan.totals ? [] : amounts.map(({ column }) => plan.columns[column].sourceIndex);
  const uncleaned = columns.filter((col) => plan.cleaning.every((step) => step.col !== col));
  if (uncleaned.length === 0) return { summary, advice: [] };
  const { example } = amounts[columns.indexOf(uncleaned[0])];
  const message = `Amounts such as ${quoted(example)} would get one, and a spreadsheet would read them as text. As plain numbers they need none.`;
  const change = { cleaning: withCleanNumbers(plan.cleaning, uncleaned) };
  return {
    summary,
    advice: [{ col: uncleaned[0], message, cure: { label: 'Clean numbers', change }, weight: 'remark' }],
  };
}
