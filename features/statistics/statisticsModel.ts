import type { Mode, Separator } from '../../services/decimal/grammar';
import { provenMode } from '../../services/profile/kind';
import { likelyAmountColumn } from '../../services/profile/likelyColumn';
import { separatorEvidence, type SeparatorQuestion } from '../../services/profile/separator';
import { describePlan } from '../../services/shaping/describe';
import { adviseOn } from '../../services/shaping/advice';
import { numberColumns, type Plan } from '../../services/shaping/plan';
import { DECIMAL_COLUMNS } from '../../services/shaping/totals';
import { analyseColumn, type Analysis, type ColumnReading } from '../../services/statistics/figures';
import type { Report, Source, Stamp } from '../../services/store/records';
import { columnCells, type Table } from '../../services/table/table';

/** What the user has chosen. Null leaves it to what the column proves. */
export interface Choices {
  column: number;
  mode: Mode | null;
  separator: Separator | null;
  clean: boolean;
}

/** A column that the plan has read as numbers keeps the separator that it was read with. */
export function choicesFor(column: number, plan: Plan | null): Choices {
  const read =
    plan &&
    (plan.totals ? DECIMAL_COLUMNS.includes(column) : numberColumns(plan).includes(plan.columns[column].sourceIndex));
  return { column, mode: null, separator: read ? plan.decimalSep : null, clean: false };
}

/** The column that the route asks for, or else the likeliest amounts. */
export function firstColumn(table: Table, asked: string | undefined): number {
  const columns = [...table.headers.keys()];
  return columns.find((column) => String(column) === asked) ?? likelyAmountColumn(table, columns) ?? 0;
}

export interface Results extends Analysis {
  reading: ColumnReading;
}

export interface StatisticsView {
  mode: Mode | null;
  /** Null also for whole numbers, which need none. */
  separator: Separator | null;
  question: SeparatorQuestion | null;
  outcome: Results | { refusal: string } | { waitingFor: string };
}

/** What the shaping left out or read doubtfully, which figures from its result must say. */
export function planCaveats(source: Table, plan: Plan | null): string[] {
  return (plan ? adviseOn(source, plan) : []).filter(({ lasting }) => lasting).map(({ message }) => message);
}

export function statisticsView(table: Table, choices: Choices, caveats: readonly string[]): StatisticsView {
  const cells = columnCells(table.rows, choices.column);
  const mode = choices.mode ?? provenMode(cells);
  const evidence = separatorEvidence(mode === 'decimal' ? cells : []);
  const separator = choices.separator ?? (evidence.kind === 'proven' ? evidence.separator : null);
  const view = { mode, separator, question: 'question' in evidence ? evidence.question : null };
  if (mode === null) return { ...view, outcome: { waitingFor: 'Choose Text or Decimal to see the figures.' } };
  if (view.question && separator === null)
    return { ...view, outcome: { waitingFor: 'Choose the decimal separator to see the figures.' } };

  const reading = { mode, separator: separator ?? '.', clean: choices.clean };
  const analysis = analyseColumn(cells, reading, evidence);
  if ('refusal' in analysis) return { ...view, outcome: analysis };
  const notes = [...new Set([...analysis.figures.notes, ...caveats])];
  return { ...view, outcome: { ...analysis, figures: { ...analysis.figures, notes }, reading } };
}

export function frozenReport(
  title: string,
  source: Source,
  plan: Plan | null,
  columnName: string,
  { figures, reading }: Results,
): Omit<Report, keyof Stamp> {
  return {
    ...figures,
    title,
    sourceName: source.name,
    columnName,
    mode: reading.mode,
    decimalSep: reading.separator,
    steps: plan ? describePlan(plan, source.headers) : [],
  };
}
