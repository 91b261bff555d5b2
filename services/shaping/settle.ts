import { separatorEvidence, type SeparatorQuestion } from '../profile/separator';
import { columnCells, type Table } from '../table/table';
import { quoted } from '../text/phrases';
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

  const overall = separatorEvidence(proofs);
  if ('question' in overall) return { question: { ...overall.question, col: numberColumns(plan)[0] } };
  if (overall.kind === 'proven') return { plan: { ...plan, decimalSep: overall.separator } };
  const typedDot = plan.filter.conditions.some(({ mode, value }) => mode === 'decimal' && value.includes('.'));
  return { plan: typedDot ? { ...plan, decimalSep: '.' } : plan };
}
