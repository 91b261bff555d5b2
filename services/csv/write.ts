import type { Row, Table } from '../table/table';
import type { Delimiter } from './delimiter';
import { protectRow } from './formula';

export interface WriteOptions {
  delimiter: Delimiter;
  protectFormulas: boolean;
  /** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
  bom: boolean;
}

export function writeCsv(table: Table, { delimiter, protectFormulas, bom }: WriteOptions): string {
  const typed = [table.headers].concat(table.rows);
  const rows = protectFormulas ? typed.map(protectRow) : typed;

  // Searching the whole table, then a whole row, is far quicker than searching each cell.
  const contents = rows.map((row) => row.join(''));
  const content = contents.join('');
  const marks = [delimiter, '"', '\n', '\r'].filter((mark) => content.includes(mark));
  const needsQuotes = new RegExp(`[${marks.join('')}]`);

  function writeCell(cell: string): string {
    if (!needsQuotes.test(cell)) return cell;
    return '"' + (cell.includes('"') ? cell.replaceAll('"', '""') : cell) + '"';
  }

  function writeRow(row: Row, index: number): string {
    // A bare blank line would be lost when the file is read back.
    if (row.length === 1 && row[0] === '') return '""';
    for (const mark of marks) {
      if (contents[index].includes(mark)) return row.map(writeCell).join(delimiter);
    }
    return row.join(delimiter);
  }

  return (bom ? '\ufeff' : '') + rows.map(writeRow).concat('').join('\r\n');
}
