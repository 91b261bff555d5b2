import type { Mode, Separator } from '../../services/decimal/grammar';
import { currencyNote } from '../../services/profile/currencies';
import { provenMode } from '../../services/profile/kind';
import { likelyAmountColumn } from '../../services/profile/likelyColumn';
import { separatorEvidence, type SeparatorQuestion } from '../../services/profile/separator';
import { describePlan } from '../../services/shaping/describe';
import type { Advice } from '../../services/shaping/advice';
import { numberColumns, type Plan } from '../../services/shaping/plan';
import { DECIMAL_COLUMNS } from '../../services/shaping/totals';
import { analyseColumn, type Analysis, type ColumnReading } from '../../services/statistics/figures';
import type { Report, Source, Stamp } from '../../services/store/records';
import { describeReading } from '../../services/structure/options';
import { columnCells, type Table } from '../../services/table/table';

/** What the user has chosen. Null leaves it to what the column proves. */
export interface Choices {
  column: number;
  mode: Mode | null;
  separator: Separator | null;
  clean: boolean;
}

export function choicesFor(column: number): Choices {
  return { column, mode: null, separator: null, clean: false };
}

/** A column that the plan has read as numbers keeps the separator that it was read with. */
export function inheritedSeparator(column: number, plan: Plan | null): Separator | null {
  if (!plan) return null;
  const read = plan.totals
    ? DECIMAL_COLUMNS.includes(column)
    : numberColumns(plan).includes(plan.columns[column].sourceIndex);
  return read ? plan.decimalSep : null;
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

export function statisticsView(table: Table, choices: Choices, advice: readonly Advice[]): StatisticsView {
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
  const told = (weight: Advice['weight']): string[] =>
    advice.filter((each) => each.weight === weight).map(({ message }) => message);
  const currencies = mode === 'decimal' ? currencyNote(table, choices.column) : null;
  const notes = [...new Set([...analysis.figures.notes, ...told('note'), ...(currencies ? [currencies] : [])])];
  return { ...view, outcome: { ...analysis, figures: { ...analysis.figures, notes, flaws: told('flaw') }, reading } };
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
    steps: [...describeReading(source.reading), ...(plan ? describePlan(plan, source.headers) : [])],
  };
}
