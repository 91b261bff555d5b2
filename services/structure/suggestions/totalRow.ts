import { readAmount } from '../../cleaning/amount';
import type { CsvRecord } from '../../csv/parse';
import { isNear, isTooLong, meanOf, sumOf } from '../../decimal/arithmetic';
import { readDecimal, SEPARATORS, type Separator } from '../../decimal/grammar';
import { cellKind, isNumeric, sampleOf, type Kind } from '../../profile/kind';
import { separatorEvidence } from '../../profile/separator';
import type { Row } from '../../table/table';
import { cellAt, hasHole, type Shape } from './shape';
import { totalLabel } from './totalLabel';
import { standsForValue } from './words';

/** A row that may be a total, with the rows that it would sum up. */
interface Candidate {
  readonly cells: Row;
  readonly kinds: readonly Kind[];
  /** The columns in which it may hold a sum. */
  readonly figures: readonly number[];
  readonly others: readonly Row[];
  readonly shape: Shape;
}

type Relation = (figure: string, values: readonly string[]) => boolean;

const isExactSum: Relation = (figure, values) =>
  values.filter((value) => value !== '0').length > 1 && figure === sumOf(values);
const isRoundedSum: Relation = (figure, values) => isNear(figure, sumOf(values));
const isRoundedMean: Relation = (figure, values) =>
  values.length > 1 && isNear(figure, meanOf(sumOf(values), values.length));

const COLUMNS_TRIED = 3;
const SAMPLE_ROWS = 20;

function possibleSeparators(cells: readonly string[]): readonly Separator[] {
  const evidence = separatorEvidence(cells);
  if (evidence.kind === 'unneeded') return ['.'];
  return evidence.kind === 'proven' ? [evidence.separator] : SEPARATORS;
}

function valueOf(cell: string, separator: Separator): string | null {
  const amount = readAmount(cell, separator);
  const value = amount && readDecimal(amount.plain, separator);
  return value === null || isTooLong(value) ? null : value;
}

/** Whether one of the row's numbers stands in the relation to those of the other rows. */
function holds(relation: Relation, { cells, figures, others }: Candidate): boolean {
  return sampleOf(figures, COLUMNS_TRIED).some((column) => {
    const above = others.map((row) => cellAt(row, column));
    return possibleSeparators([cells[column], ...sampleOf(above, SAMPLE_ROWS)]).some((separator) => {
      const figure = valueOf(cells[column], separator);
      const values = above.map((cell) => valueOf(cell, separator)).filter((value) => value !== null);
      return figure !== null && relation(figure, values);
    });
  });
}

function isDated({ kinds, shape }: Candidate): boolean {
  return kinds.some((kind, column) => kind === 'date' && shape.kinds[column] === 'date');
}

/** Whether the row lacks something that tells the records apart: a text, a date, or whatever precedes `column`. */
function lacksIdentity({ cells, shape }: Candidate, column: number): boolean {
  return shape.alwaysFilled.some(
    (each) => cellAt(cells, each) === '' && (each < column || !isNumeric(shape.kinds[each])),
  );
}

const FEWEST_PARTS = 4;
const FEWEST_DIGITS = 4;

/** In a row whose figures are mostly longer than those above, as sums are: those too exact to add up by chance. */
function tellingFigures({ cells, figures, others }: Candidate): number[] {
  const sample = sampleOf(others, SAMPLE_ROWS);
  const sizeAt = (row: Row, column: number): number => cellAt(row, column).replace('-', '').length;
  const tried = sampleOf(figures, COLUMNS_TRIED);
  const long = tried.filter(
    (column) => sample.filter((row) => sizeAt(row, column) < sizeAt(cells, column)).length * 2 > sample.length,
  );
  if (others.length < FEWEST_PARTS || long.length * 2 < tried.length) return [];
  return long.filter((column) => cells[column].replace(/[^1-9]/g, '').length >= FEWEST_DIGITS);
}

/** Without a known label, a total holds the exact sum and has no words, words out of place, or a telling figure. */
function isUnlabelledTotal(candidate: Candidate): boolean {
  const { cells, kinds, shape } = candidate;
  const firstNumber = kinds.findIndex(isNumeric);
  const hasForeignLabel = shape.typed.some(
    (column) => column < firstNumber && kinds[column] === 'text' && !standsForValue(cellAt(cells, column)),
  );
  const isBare = !kinds.includes('text') && lacksIdentity(candidate, firstNumber);
  const figures = hasForeignLabel || isBare ? candidate.figures : tellingFigures(candidate);
  return !isDated(candidate) && holds(isExactSum, { ...candidate, figures });
}

/** What a total may sum up. Below rows with labels like its own: all rows, the other rows, or the last group. */
function summedGroups(rows: readonly Row[], column: number): (readonly Row[])[] {
  const labelled = rows.map((row) => totalLabel(cellAt(row, column)) !== null);
  if (!labelled.includes(true)) return [rows];
  return [rows.filter((_, index) => !labelled[index]), rows.slice(labelled.lastIndexOf(true) + 1), rows];
}

function isLabelledTotal(candidate: Candidate, column: number): boolean {
  const { cells, others, shape } = candidate;
  const label = totalLabel(cells[column]);
  const dated = isDated(candidate);
  const isOutOfPlace = shape.kinds[column] === 'date' || (!dated && shape.typed.includes(column));
  if (isOutOfPlace) return true;
  // A label that full rows carry too is a category, as in a table of men, women and both.
  if (others.some((row) => row[column] === cells[column] && !hasHole(row, shape))) return false;
  if (label === 'certain') return true;

  const isAnonymous = !dated && lacksIdentity(candidate, column);
  if (isAnonymous && (label !== 'part' || cellAt(cells, 0) === '')) return true;

  const groups = summedGroups(others, column);
  const sumsUp = (relation: Relation): boolean =>
    groups.some((rows) => holds(relation, { ...candidate, others: rows }));
  if (dated) return label === 'whole' && sumsUp(isExactSum);
  if (label === 'mean') return sumsUp(isRoundedMean);
  return sumsUp(label === 'whole' || isAnonymous ? isRoundedSum : isExactSum);
}

/** A label that may be a name makes no total: the row must also differ from the records, or hold their sum. */
export function isTotalRow(record: CsvRecord, others: readonly CsvRecord[], shape: Shape): boolean {
  const cells = record.cells.slice(0, shape.width);
  const kinds = cells.map(cellKind);
  if (!kinds.some(isNumeric)) return false;

  const column = cells.findIndex((cell, each) => kinds[each] === 'text' && totalLabel(cell) !== null);
  // A number before the label counts the rows, and 3 is the sum of 1 and 2 by chance.
  const figures = kinds.flatMap((kind, each) =>
    each > column && isNumeric(kind) && /[1-9]/.test(cells[each]) ? [each] : [],
  );
  const candidate = { cells, kinds, figures, others: others.map((other) => other.cells), shape };
  return column < 0 ? isUnlabelledTotal(candidate) : isLabelledTotal(candidate, column);
}
