/**
 * Runs a file through the services that the screens call. What Import and Structure Review would say
 * goes to standard error, and the result to standard output as JSON. See docs/development.md.
 */
import { openAsBlob } from 'node:fs';
import { describeFault } from '../services/csv/fault';
import { takeFile } from '../services/csv/intake';
import { writeCsv } from '../services/csv/write';
import type { Mode } from '../services/decimal/grammar';
import { withCleanNumbers } from '../services/shaping/clean';
import { conditionError } from '../services/shaping/filter';
import { blankPlan } from '../services/shaping/plan';
import { runPlan } from '../services/shaping/run';
import { analyseColumn } from '../services/statistics/figures';
import { openDocument } from '../services/structure/document';
import { refusal, reviewDocument, type Review } from '../services/structure/review';
import { answerAll } from '../services/structure/suggestions/suggestion';
import { columnCells, type Table } from '../services/table/table';
import { readBlob } from './standIns/blob';
import { readCommand, type Command } from './inspectOptions';

const REFUSED = 2;

function say(sentence: string | null | undefined): void {
  if (sentence) console.error(sentence);
}

function refuse(sentence: string): never {
  say(sentence);
  process.exit(REFUSED);
}

function sayReview({ delimiterHint, suggestions, fault, problems, notes }: Review): void {
  say(delimiterHint?.message);
  for (const { reason, message, outcome } of [...suggestions, ...problems]) say(`${reason}: ${message} ${outcome}`);
  say(fault && describeFault(fault));
  notes.forEach(say);
}

async function accept({ file, delimiter, repairs, takeSuggestions }: Command): Promise<Table> {
  const intake = await takeFile(readBlob(await openAsBlob(file)));
  if ('fault' in intake) refuse(describeFault(intake.fault));

  const document = openDocument(intake.text, delimiter);
  const unanswered = reviewDocument(document, {}, repairs);
  const fault = refusal(document);
  if (fault) {
    say(unanswered.delimiterHint?.message);
    refuse(describeFault(fault));
  }
  const review = reviewDocument(document, answerAll(unanswered.suggestions, takeSuggestions ? 'yes' : 'no'), repairs);
  sayReview(review);
  return review.blocker ? refuse(review.blocker) : review.table;
}

function shape(source: Table, { conditions, sort, separator, cleanNumbers }: Command): Table {
  for (const { col } of [...conditions, ...sort]) {
    if (!(col in source.headers)) throw new Error(`There is no column ${col}. Columns count from 0.`);
  }
  for (const condition of conditions) {
    const error = conditionError(condition, separator);
    if (error) refuse(error);
  }
  const result = runPlan(source, {
    ...blankPlan(source.headers),
    cleaning: withCleanNumbers([], cleanNumbers ? [...source.headers.keys()] : []),
    filter: { match: 'all', conditions },
    sort,
    decimalSep: separator,
  });
  return 'refusal' in result ? refuse(result.refusal) : result.table;
}

async function main(): Promise<void> {
  const command = readCommand();
  const table = shape(await accept(command), command);
  const figures = (column: number, mode: Mode): object => {
    const analysis = analyseColumn(columnCells(table.rows, column), {
      mode,
      separator: command.separator,
      clean: false,
    });
    return 'refusal' in analysis ? { notes: [analysis.refusal] } : analysis.figures;
  };
  const columns = table.headers.map((_, column) => ({
    text: figures(column, 'text'),
    decimal: figures(column, 'decimal'),
  }));
  const csv = writeCsv(table, { delimiter: ',', protectFormulas: command.protectFormulas, bom: false });
  console.log(JSON.stringify({ ...table, csv, columns }));
}

main().catch((error: Error) => {
  say(error.message);
  process.exitCode = 1;
});
