import { MAX_BYTES, MAX_COLUMNS, MAX_ROWS } from '../table/limits';
import { formatCount, formatSize } from '../text/phrases';

/** Why a text cannot become a table. */
export type Fault =
  | { kind: 'too-large'; /** Null when the file's provider does not tell its size. */ bytes: number | null }
  | { kind: 'not-utf8' }
  | { kind: 'empty' }
  | { kind: 'nothing-chosen' }
  | { kind: 'unclosed-quote'; line: number }
  | { kind: 'runaway-quote'; line: number; endLine: number }
  | { kind: 'too-many-rows'; rows: number }
  | { kind: 'too-many-columns'; columns: number };

function exactSize(bytes: number): string {
  return `${formatSize(bytes)} (${formatCount(bytes)} bytes)`;
}

export function describeFault(fault: Fault): string {
  switch (fault.kind) {
    case 'too-large':
      return `This CSV is ${fault.bytes === null ? 'too large' : exactSize(fault.bytes)}. The limit is ${exactSize(MAX_BYTES)}. Export a shorter period or split it.`;
    case 'not-utf8':
      return 'This file is not UTF-8 text. Open it in a spreadsheet, save it as "CSV UTF-8" and import that copy.';
    case 'empty':
      return 'This CSV is empty. It needs at least a line of headings.';
    case 'nothing-chosen':
      return 'The chosen lines hold no table. Change the reading options.';
    case 'unclosed-quote':
      return `The quote that opens on line ${fault.line} is never closed. Close it or remove it.`;
    case 'runaway-quote':
      return `The quote that opens on line ${fault.line} seems to be left open: it swallows everything up to a quote on line ${fault.endLine}. Close it or remove it.`;
    case 'too-many-rows':
      return `This table has ${formatCount(fault.rows)} data rows. The limit is ${formatCount(MAX_ROWS)} rows, and Rowloupe never cuts a table short.`;
    case 'too-many-columns':
      return `This table has ${formatCount(fault.columns)} columns. The limit is ${MAX_COLUMNS} columns, and Rowloupe never cuts a table short.`;
  }
}
