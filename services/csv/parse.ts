import type { Delimiter } from './delimiter';
import type { Fault } from './fault';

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
  const records: CsvRecord[] = [];
  const strayQuoteLines: number[] = [];
  const { length } = text;
  let nextLf = -1;
  let nextCr = -1;
  let nextDelimiter = -1;
  let line = 0;
  let lineEnd = -1;
  let fault: Fault | null = null;

  /** Steps over the line end and returns where the next line starts. */
  function enterNextLine(): number {
    const start = nextLf === lineEnd + 1 ? lineEnd + 2 : lineEnd + 1;
    if (nextLf < start) nextLf = text.indexOf('\n', start);
    if (nextLf < 0) nextLf = length;
    if (nextCr < start) nextCr = text.indexOf('\r', start);
    if (nextCr < 0) nextCr = length;
    lineEnd = nextLf < nextCr ? nextLf : nextCr;
    line++;
    return start;
  }

  function find(mark: string, from: number): number {
    const at = text.indexOf(mark, from);
    return at < 0 ? length : at;
  }

  function skipSpaces(from: number): number {
    let at = from;
    while (at < lineEnd && text[at] !== delimiter && text[at].trim() === '') at++;
    return at;
  }

  /** Reads a record that holds a quote, or sets `fault`. */
  function readFields(start: number): string[] {
    const cells: string[] = [];
    let count = 0;
    for (let from = start; from <= lineEnd;) {
      let at = trim ? skipSpaces(from) : from;
      if (text[at] === '"') {
        const firstQuote = text.indexOf('"', at + 1);
        let close = firstQuote;
        let next = text[close + 1];
        for (; next === '"' && close >= 0; next = text[close + 1]) close = text.indexOf('"', close + 2);
        if (close < 0) {
          fault = { kind: 'unclosed-quote', line };
          break;
        }

        const openLine = line;
        while (lineEnd < close) enterNextLine();
        const inside = text.substring(at + 1, close);
        at = trim ? skipSpaces(close + 1) : close + 1;
        if ((trim ? text[at] : next) === delimiter || at === lineEnd) {
          cells[count++] = close === firstQuote ? inside : inside.replaceAll('""', '"');
          from = at + 1;
          continue;
        }
        if (line !== openLine) {
          fault = { kind: 'runaway-quote', line: openLine, endLine: line };
          break;
        }
        if (strayQuoteLines[strayQuoteLines.length - 1] !== line) strayQuoteLines.push(line);
      }
      if (nextDelimiter < at) nextDelimiter = find(delimiter, at);
      const end = nextDelimiter < lineEnd ? nextDelimiter : lineEnd;
      cells[count++] = text.substring(from, end);
      from = end + 1;
    }
    return cells;
  }

  let nextQuote = -1;
  for (let count = 0, start = enterNextLine(); start < length; start = enterNextLine()) {
    if (nextQuote < start) nextQuote = find('"', start);
    const firstLine = line;
    const cells = nextQuote < lineEnd ? readFields(start) : text.substring(start, lineEnd).split(delimiter);
    if (fault) break;
    records[count++] = { cells: trim ? cells.map((cell) => cell.trim()) : cells, line: firstLine, start, end: lineEnd };
  }
  return { records, strayQuoteLines, fault };
}
