import type { Fault } from '../csv/fault';
import { MAX_COLUMNS, MAX_ROWS } from '../table/limits';
import type { Row, Table } from '../table/table';
import { capitalised, countOf, lineList } from '../text/phrases';
import { betterDelimiter, type DelimiterHint } from './betterDelimiter';
import type { CsvDocument } from './document';
import { positionalHeading, repairHeadings } from './headings';
import { findLayout, type Layout } from './layout';
import { PLAIN_READING, type Answers, type ReadingOptions } from './options';
import { findProblems, type Problem, type Repairs } from './problems';
import { suggest } from './suggestions/suggest';
import { answerAll, verdictOn, type Suggestion } from './suggestions/suggestion';

/** A document with what the user has decided about it so far. */
export interface ReviewProgress {
  readonly document: CsvDocument;
  readonly answers: Answers;
  readonly repairs: Repairs;
}

/** All that Structure Review shows for one set of answers and repairs. */
export interface Review {
  readonly options: ReadingOptions;
  readonly delimiterHint: DelimiterHint | null;
  readonly suggestions: readonly Suggestion[];
  readonly fault: Fault | null;
  readonly problems: readonly Problem[];
  /** What the user should know and need not decide. */
  readonly notes: readonly string[];
  /** The table as it would be saved. Its rows may be ragged while `blocker` is set, and a fault leaves none. */
  readonly table: Table;
  readonly rowCount: number;
  readonly colCount: number;
  /** How many questions, problems and faults are still open. */
  readonly unresolved: number;
  /** Why the table cannot be accepted yet. */
  readonly blocker: string | null;
}

function findFault(document: CsvDocument, options: ReadingOptions, { width, body }: Layout): Fault | null {
  const { fault } = document.parse(options.trimValues);
  if (fault) return fault;
  if (width === 0) return { kind: document.text.trim() === '' ? 'empty' : 'nothing-chosen' };
  if (width > MAX_COLUMNS) return { kind: 'too-many-columns', columns: width };
  return body.length > MAX_ROWS ? { kind: 'too-many-rows', rows: body.length } : null;
}

/**
 * The fault that stays even with every suggestion taken. Import refuses such a file, so that the
 * reading options never become a way to cut a table down to a limit.
 */
export function refusal(document: CsvDocument): Fault | null {
  const faultWith = (options: ReadingOptions): Fault | null =>
    findFault(document, options, findLayout(document, options));
  return faultWith(PLAIN_READING) && faultWith({ ...PLAIN_READING, ...answerAll(suggest(document, {}), 'yes') });
}

function findNotes(document: CsvDocument, options: ReadingOptions, { blankLines }: Layout): string[] {
  const strays = document
    .parse(options.trimValues)
    .strayQuoteLines.filter((line) => line >= (options.startLine ?? 1) && line <= (options.lastDataLine ?? Infinity));
  return [
    blankLines.length > 0 &&
      `${countOf(blankLines.length, 'blank line is', 'blank lines are')} left out: ${lineList(blankLines)}.`,
    strays.length > 0 &&
      `${capitalised(lineList(strays))} ${strays.length === 1 ? 'has' : 'have'} text after a closing quote. Such a value is kept as typed, with its quotes.`,
  ].filter((note) => note !== false);
}

function buildTable({ heading, width, body }: Layout, repairs: Repairs): Table {
  const headers = heading?.cells ?? Array.from({ length: width }, (_, index) => positionalHeading(index));
  const pad = (cells: Row): Row =>
    repairs.padRows && cells.length < width ? headers.map((_, index) => cells[index] ?? '') : cells;
  return {
    headers: repairs.repairHeadings ? repairHeadings(headers) : headers,
    rows: body.map((record) => pad(record.cells)),
  };
}

function findBlocker(openQuestions: number, fault: Fault | null, unresolved: readonly Problem[]): string | null {
  if (openQuestions > 0) return `Answer ${countOf(openQuestions, 'question')} above first.`;
  if (fault) return 'The table cannot be read with these choices.';
  if (unresolved.length === 0) return null;
  const { repair } = unresolved[0];
  if (repair === null) return 'A table with long rows cannot be accepted.';
  return `Turn on "${repair === 'padRows' ? 'Pad short rows' : 'Repair headings'}" to continue.`;
}

export function reviewDocument(document: CsvDocument, answers: Answers, repairs: Repairs): Review {
  const options = { ...PLAIN_READING, ...answers };
  const delimiterHint = betterDelimiter(document);
  // Under the wrong delimiter every line looks odd, and questions about them would mislead.
  const suggestions = delimiterHint ? [] : suggest(document, answers);
  const layout = findLayout(document, options);
  const fault = refusal(document) ?? findFault(document, options, layout);
  const problems = fault ? [] : findProblems(document, layout);
  const openQuestions = suggestions.filter((suggestion) => verdictOn(suggestion, answers) === 'open').length;
  const openProblems = problems.filter(({ repair }) => repair === null || !repairs[repair]);
  return {
    options,
    delimiterHint,
    suggestions,
    fault,
    problems,
    notes: findNotes(document, options, layout),
    table: fault ? { headers: [], rows: [] } : buildTable(layout, repairs),
    rowCount: layout.body.length,
    colCount: layout.width,
    unresolved: openQuestions + openProblems.length + (fault ? 1 : 0),
    blocker: findBlocker(openQuestions, fault, openProblems),
  };
}
