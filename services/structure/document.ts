import type { Delimiter } from '../csv/delimiter';
import { parseCsv, type CsvRecord, type Parsed } from '../csv/parse';

/** A text under review. However often the options change, it is parsed at most twice. */
export interface CsvDocument {
  readonly text: string;
  readonly delimiter: Delimiter;
  parse(trim: boolean): Parsed;
  /** The records that hold at least one value. */
  content(trim: boolean): readonly CsvRecord[];
}

function remembered<Value>(compute: (trim: boolean) => Value): (trim: boolean) => Value {
  const values: Value[] = [];
  return (trim) => (values[Number(trim)] ??= compute(trim));
}

export function openDocument(text: string, delimiter: Delimiter): CsvDocument {
  const parse = remembered((trim) => parseCsv(text, delimiter, trim));
  const content = remembered((trim) =>
    parse(trim).records.filter(({ cells, start, end }) => start < end && !isEmptyRow(cells)),
  );
  return { text, delimiter, parse, content };
}

export function isEmptyRow(cells: readonly string[]): boolean {
  for (let column = 0; column < cells.length; column++) if (cells[column].trim() !== '') return false;
  return true;
}

/** A record as it stands in the file. */
export function rawText(document: CsvDocument, record: CsvRecord): string {
  return document.text.substring(record.start, record.end);
}

/** A line of nothing or only spaces. A line of `""` is not blank. */
export function isBlankLine(document: CsvDocument, record: CsvRecord): boolean {
  return record.start === record.end || (record.cells.length === 1 && rawText(document, record).trim() === '');
}

function hasGap({ text }: CsvDocument, above: CsvRecord, below: CsvRecord): boolean {
  return below.start - above.end > (text.startsWith('\r\n', above.end) ? 2 : 1);
}

const SPACING_SAMPLE = 20;

/** Whether other lines lie between two records. In a file with a blank line after every line, that means nothing. */
export function isSetApart(document: CsvDocument, above: CsvRecord, below: CsvRecord): boolean {
  if (!hasGap(document, above, below)) return false;
  const records = document.content(false).slice(0, SPACING_SAMPLE);
  return records.length < 4 || records.slice(1).some((record, index) => !hasGap(document, records[index], record));
}

export interface RawLine {
  line: number;
  text: string;
}

const LINES_SHOWN = 3;

/** The first few records as they stand in the file, to show on a card. */
export function evidence(document: CsvDocument, records: readonly CsvRecord[]): RawLine[] {
  return records.slice(0, LINES_SHOWN).map((record) => ({ line: record.line, text: rawText(document, record) }));
}
