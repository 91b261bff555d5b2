import type { Delimiter } from './delimiter';
import type { Fault } from './fault';

/** Reads a record that holds quotes, and so may run over several lines. */
export interface FieldReader {
  readonly strayQuoteLines: readonly number[];
  /** Starts a record at this place in the text. */
  begin(start: number): void;
  /** Reads on to the end of a line. Null means that a quoted field goes on past it. */
  readLine(line: number, lineEnd: number): string[] | Fault | null;
}

export function fieldReader(text: string, delimiter: Delimiter, trim: boolean): FieldReader {
  const strayQuoteLines: number[] = [];
  let cells: string[] = [];
  let fieldStart = 0;
  let nextDelimiter = -1;

  function endsField(character: string | undefined): boolean {
    return character === delimiter || character === '\n' || character === '\r' || character === undefined;
  }

  function skipSpaces(from: number): number {
    let at = from;
    while (!endsField(text[at]) && text[at].trim() === '') at++;
    return at;
  }

  function readLine(line: number, lineEnd: number): string[] | Fault | null {
    let from = fieldStart;
    for (let count = cells.length; from <= lineEnd; count++) {
      let at = trim ? skipSpaces(from) : from;
      if (text[at] === '"') {
        let close = text.indexOf('"', at + 1);
        let inside = text.substring(at + 1, close);
        let next = text[close + 1];
        for (; next === '"' && close >= 0; next = text[close + 1]) {
          // Of two quotes in a row, the second is text.
          const second = close + 1;
          close = text.indexOf('"', second + 1);
          inside += text.substring(second, close);
        }
        if (close < 0) return { kind: 'unclosed-quote', line };

        at = trim ? skipSpaces(close + 1) : close + 1;
        if (next === delimiter || endsField(text[at])) {
          cells[count] = inside;
          from = at + 1;
          continue;
        }
        if (close > lineEnd)
          return { kind: 'runaway-quote', line, endLine: line + inside.split(/\r\n?|\n/).length - 1 };
        if (strayQuoteLines[strayQuoteLines.length - 1] !== line) strayQuoteLines.push(line);
      }
      if (nextDelimiter < at) nextDelimiter = text.indexOf(delimiter, at);
      if (nextDelimiter < 0) nextDelimiter = text.length;
      const end = nextDelimiter < lineEnd ? nextDelimiter : lineEnd;
      cells[count] = text.substring(from, end);
      from = end + 1;
    }
    fieldStart = from;
    return from === lineEnd + 1 ? cells : null;
  }

  function begin(start: number): void {
    cells = [];
    fieldStart = start;
  }

  return { strayQuoteLines, begin, readLine };
}
