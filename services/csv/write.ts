import type { Row, Table } from '../table/table';
import type { Delimiter } from './delimiter';
import { protectCell } from './formula';

export interface WriteOptions {
  delimiter: Delimiter;
  protectFormulas: boolean;
  /** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
  bom: boolean;
}

function quote(cell: string): string {
  return '"' + cell.replaceAll('"', '""') + '"';
}

export function writeCsv(table: Table, { delimiter, protectFormulas, bom }: WriteOptions): string {
  function needsQuotes(text: string): boolean {
    return text.includes(delimiter) || text.includes('"') || text.includes('\n') || text.includes('\r');
  }

  function writeRow(row: Row): string {
    const cells = protectFormulas ? row.map(protectCell) : row;
    const content = cells.join('');
    // A bare blank line would be lost when the file is read back.
    if (content === '' && cells.length === 1) return '""';
    if (!needsQuotes(content)) return cells.join(delimiter);
    return cells.map((cell) => (needsQuotes(cell) ? quote(cell) : cell)).join(delimiter);
  }

  return (bom ? '\ufeff' : '') + [table.headers, ...table.rows].map(writeRow).join('\r\n') + '\r\n';
}
