import type { CsvRecord } from '../../csv/parse';
import { sampleOf } from '../../profile/kind';
import { MAX_COLUMNS } from '../../table/limits';
import { evidence, rawText, type CsvDocument } from '../document';
import { dataRows } from './shape';
import type { Detector } from './suggestion';

const SAMPLE_ROWS = 30;

function isPadded(cell: string): boolean {
  return cell.trim() !== cell;
}

/** A row of a column in which every value has spaces at an edge. */
function paddedRecord(records: readonly CsvRecord[]): CsvRecord | undefined {
  const sample = dataRows(sampleOf(records, SAMPLE_ROWS));
  for (let column = 0; column < MAX_COLUMNS; column++) {
    if (!sample.some(({ cells }) => column < cells.length && isPadded(cells[column]))) continue;
    const filled = sample.filter(({ cells }) => cells[column]?.trim());
    const padded = filled.filter(({ cells }) => isPadded(cells[column]));
    // One value may go without: the heading.
    if (padded.length > 1 && padded.length >= filled.length - 1 && padded.length * 2 >= sample.length) return padded[0];
  }
  return undefined;
}

/** A row with a space before an opening quote, which makes the quote ordinary text. */
function spacedQuoteRecord(document: CsvDocument, records: readonly CsvRecord[]): CsvRecord | undefined {
  const { text, delimiter } = document;
  const spacedQuote = new RegExp(`${delimiter} +"`);
  if (!text.includes(' "')) return undefined;
  return records.find(
    (record) => spacedQuote.test(rawText(document, record)) && record.cells.some((cell) => /^ +"/.test(cell)),
  );
}

/** A row with spaces after a closing quote, which keep the quotes in the value. */
function paddedQuoteRecord(document: CsvDocument): CsvRecord | undefined {
  const { records, strayQuoteLines } = document.parse(false);
  if (strayQuoteLines.length === 0) return undefined;
  const remaining = new Set(document.parse(true).strayQuoteLines);
  const cured = strayQuoteLines.find((line) => !remaining.has(line));
  return records.find((record) => record.line === cured);
}

/** Spaces that pad a whole column, or that stand between a quote and the delimiter. */
export const spaces: Detector<'trimValues'> = {
  key: 'trimValues',
  detect({ document }) {
    const { records, fault } = document.parse(false);
    const record =
      paddedRecord(document.content(false)) ?? spacedQuoteRecord(document, records) ?? paddedQuoteRecord(document);
    const curesFault = fault !== null && document.parse(true).fault === null;
    if (!curesFault && (!record || document.parse(true).fault)) return null;
    return {
      value: true,
      reason: 'Spaces around values',
      message: `Values have spaces next to the delimiter${record ? `, as on line ${record.line}` : ''}. Ignore those spaces?`,
      evidence: evidence(document, record ? [record] : []),
      outcome: 'Each value is read without the spaces before and after it.',
      yes: 'Ignore spaces',
      no: 'Keep',
    };
  },
};
