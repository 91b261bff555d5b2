import type { Row, Table } from '../table/table';
import type { Delimiter } from './delimiter';
import { FORMULA_STARTS, protectRow } from './formula';

export interface WriteOptions {
  delimiter: Delimiter;
  protectFormulas: boolean;
  /** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
  bom: boolean;
}

function holdsAny(text: string, marks: readonly string[]): boolean {
  for (let index = 0; index < marks.length; index++) if (text.indexOf(marks[index]) >= 0) return true;
  return false;
}

export function writeCsv(table: Table, { delimiter, protectFormulas, bom }: WriteOptions): string {
  const rows = [table.headers].concat(table.rows);

  // Searching the whole table, then a whole row, is far quicker than looking at each cell.
  const contents = rows.map((row) => row.join(''));
  const everything = contents.join('');
  const occurs = (mark: string): boolean => everything.includes(mark);
  const formulaStarts = protectFormulas ? FORMULA_STARTS.filter(occurs) : [];
  const quotedMarks = [delimiter, '"', '\n', '\r'].filter(occurs);
  const breaks = quotedMarks.filter((mark) => mark !== '"');

  function writeCell(cell: string): string {
    if (cell.indexOf('"') >= 0) return '"' + cell.replaceAll('"', '""') + '"';
    return holdsAny(cell, breaks) ? '"' + cell + '"' : cell;
  }

  function writeRow(row: Row, index: number): string {
    const content = contents[index];
    // A bare blank line would be lost when the file is read back.
    if (content === '' && row.length === 1) return '""';
    const cells = holdsAny(content, formulaStarts) ? protectRow(row) : row;
    return (holdsAny(content, quotedMarks) ? cells.map(writeCell) : cells).join(delimiter);
  }

  return (bom ? '\ufeff' : '') + rows.map(writeRow).concat('').join('\r\n');
}
