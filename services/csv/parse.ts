import type { Delimiter } from './delimiter';
import type { Fault } from './fault';
import { fieldReader } from './fields';

export interface CsvRecord {
  readonly cells: readonly string[];
  /** The line of the file on which the record starts, from 1. */
  readonly line: number;
  /** Where its text starts and ends, without the line end. */
  readonly start: number;
  readonly end: number;
}

export interface Parsed {
  /** Every record, blank lines too. With a fault, those before it. */
  readonly records: readonly CsvRecord[];
  /** Lines with text after a closing quote. Such a field is kept as typed. */
  readonly strayQuoteLines: readonly number[];
  readonly fault: Fault | null;
}

/**
 * Splits text into records. With `trim`, spaces around values and their quotes are ignored.
 *
 * It jumps between marks with `indexOf`, since a loop over characters is slow on Hermes, and
 * remembers where each mark comes next, so that no stretch of text is searched twice.
 */
export function parseCsv(text: string, delimiter: Delimiter, trim: boolean = false): Parsed {
  const { length } = text;
  const { strayQuoteLines, begin, readLine } = fieldReader(text, delimiter, trim);
  const records: CsvRecord[] = [];
  let count = 0;
  let fault: Fault | null = null;
  /** Where the record starts that is being read field by field. */
  let quoted: { line: number; start: number } | null = null;
  let nextLf = -1;
  let nextCr = -1;
  let nextQuote = text.indexOf('"');

  for (let start = 0, line = 1; start < length && !fault; line++) {
    if (nextLf < start) nextLf = text.indexOf('\n', start);
    if (nextLf < 0) nextLf = length;
    if (nextCr < start) nextCr = text.indexOf('\r', start);
    if (nextCr < 0) nextCr = length;
    const end = nextLf < nextCr ? nextLf : nextCr;

    if (nextQuote < 0 || nextQuote > end) {
      records[count++] = { cells: text.substring(start, end).split(delimiter), line, start, end };
    } else {
      if (!quoted) begin(start);
      quoted ??= { line, start };
      const read = readLine(line, end);
      if (read && 'length' in read) {
        records[count++] = { cells: read, line: quoted.line, start: quoted.start, end };
        quoted = null;
        nextQuote = text.indexOf('"', end);
      } else fault = read;
    }
    start = nextLf === end + 1 ? end + 2 : end + 1;
  }
  return { records: trim ? records.map(trimmed) : records, strayQuoteLines, fault };
}

function trimmed({ cells, line, start, end }: CsvRecord): CsvRecord {
  return { cells: cells.map((cell) => cell.trim()), line, start, end };
}
