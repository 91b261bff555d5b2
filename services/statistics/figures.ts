import { cleanColumn } from '../cleaning/cleaning';
import { meanOf, sumOf } from '../decimal/arithmetic';
import type { Mode, Separator } from '../decimal/grammar';
import { diagnose, type Diagnosis } from '../profile/diagnosis';
import { readingNote, separatorEvidence, type SeparatorEvidence } from '../profile/separator';
import { countOf, formatCount, listOf, quoted } from '../text/phrases';
import { readNumbers, tooLongRefusal } from './numbers';
import { spreadOf, type Spread } from './spread';
import { NO_FIGURE, summarise, type Summary } from './summary';

/** Everything that Statistics shows and a report freezes. Numbers are canonical text, or `NO_FIGURE`. */
export interface Figures extends Summary, Spread {
  readonly sum: string;
  readonly mean: string;
  readonly sampleValues: readonly string[];
  readonly notes: readonly string[];
  /** How the shaping that made the column may have left values out. */
  readonly flaws: readonly string[];
}

export interface ColumnReading {
  readonly mode: Mode;
  readonly separator: Separator;
  /** Whether "Clean numbers" runs first. It applies in Decimal mode only. */
  readonly clean: boolean;
}

export interface Analysis {
  readonly figures: Figures;
  /** The cells that the figures describe, after any cleaning. */
  readonly cells: readonly string[];
  readonly diagnosis: Diagnosis | null;
  /** What the sum would be with "Clean numbers", where that is the cure. */
  readonly cleanedSum: { readonly sum: string; readonly valid: number } | null;
}

const SAMPLE_VALUES = 20;
const EXAMPLES = 3;

/** "38 of 41 values": what a sum covers when some cells are invalid. */
export function coverage({ valid, invalid }: Pick<Summary, 'valid' | 'invalid'>): string {
  return `${formatCount(valid)} of ${countOf(valid + invalid, 'value')}`;
}

function leftOutNote(cells: readonly string[], summary: Summary, invalidRows: readonly number[]): string {
  const examples = invalidRows.slice(0, EXAMPLES).map((row) => `${quoted(cells[row])} (row ${row + 1})`);
  if (invalidRows.length > EXAMPLES) examples.push(`${formatCount(invalidRows.length - EXAMPLES)} more`);
  return `The figures cover ${coverage(summary)}. Left out as invalid: ${listOf(examples)}.`;
}

function sumWhenCleaned(cells: readonly string[], separator: Separator): Analysis['cleanedSum'] {
  const cleaned = cleanColumn(cells, { kind: 'numbers' }, separator).cells;
  if (tooLongRefusal(cleaned, separator)) return null;
  const { values } = readNumbers(cleaned, separator);
  return { sum: sumOf(values), valid: values.length };
}

export function analyseColumn(
  typed: readonly string[],
  { mode, separator, clean }: ColumnReading,
  evidence: SeparatorEvidence = separatorEvidence(mode === 'decimal' ? typed : []),
): Analysis | { refusal: string } {
  const decimal = mode === 'decimal';
  const { cells, changed } =
    decimal && clean ? cleanColumn(typed, { kind: 'numbers' }, separator) : { cells: typed, changed: [] };
  const refusal = decimal && tooLongRefusal(cells, separator);
  if (refusal) return { refusal };

  const { summary, numbers } = summarise(cells, mode, separator);
  const { values, invalidRows } = numbers;
  const diagnosis = invalidRows.length > 0 ? diagnose(cells, separator, evidence) : null;
  const sum = values.length > 0 ? sumOf(values) : NO_FIGURE;
  const notes = [
    invalidRows.length > 0 ? leftOutNote(cells, summary, invalidRows) : null,
    diagnosis && diagnosis.message,
    changed.length > 0
      ? `The numbers were cleaned first: ${countOf(changed.length, 'cell')} changed, such as ${quoted(typed[changed[0]])} to ${quoted(cells[changed[0]])}.`
      : null,
    readingNote(evidence, separator),
  ];
  return {
    figures: {
      ...summary,
      sum,
      mean: values.length > 0 ? meanOf(sum, values.length) : NO_FIGURE,
      ...spreadOf(values, sum),
      sampleValues: cells.slice(0, SAMPLE_VALUES),
      notes: notes.filter((note) => note !== null),
      flaws: [],
    },
    cells,
    diagnosis,
    cleanedSum: diagnosis?.cure === 'clean' ? sumWhenCleaned(cells, separator) : null,
  };
}
