import { separatorEvidence, type SeparatorQuestion } from '../profile/separator';
import { columnCells, type Table } from '../table/table';
import { quoted } from '../text/phrases';
import { takesValue } from './filter';
import { numberColumns, type Plan } from './plan';

export interface PlanQuestion extends SeparatorQuestion {
  /** The column that raises it. */
  readonly col: number;
}

/**
 * Gives the plan the separator that its number columns prove, or returns the question that the user
 * must answer first. Whole numbers leave it open, so that a recipe asks when a later file needs it.
 */
export function settlePlan(source: Table, plan: Plan): { plan: Plan } | { question: PlanQuestion } {
  if (plan.decimalSep !== null) return { plan };
  const proofs: string[] = [];
  for (const column of numberColumns(plan)) {
    const evidence = separatorEvidence(columnCells(source.rows, column));
    if ('question' in evidence) {
      const { message, readings } = evidence.question;
      return { question: { message: `Column ${quoted(source.headers[column])}: ${message}`, readings, col: column } };
    }
    if (evidence.kind === 'proven') proofs.push(evidence.example);
  }

  // Where the columns hold only whole numbers, the numbers typed into the filter decide.
  const typed = plan.filter.conditions.filter(({ mode, op }) => mode === 'decimal' && takesValue(op));
  const overall = separatorEvidence(proofs.length > 0 ? proofs : typed.map(({ value }) => value));
  if ('question' in overall) return { question: { ...overall.question, col: typed[0]?.col ?? numberColumns(plan)[0] } };
  return { plan: overall.kind === 'proven' ? { ...plan, decimalSep: overall.separator } : plan };
}
