import { countOf, lineList } from '../../text/phrases';
import { evidence, isEmptyRow } from '../document';
import type { Detector } from './suggestion';

/** Rows that were cleared in a spreadsheet and saved as bare delimiters. In one column they are empty cells. */
export const emptyRows: Detector<'dropEmptyRows'> = {
  key: 'dropEmptyRows',
  detect({ document, layout }) {
    const empty = layout.width > 1 ? layout.body.filter((record) => isEmptyRow(record.cells)) : [];
    if (empty.length === 0) return null;
    return {
      value: true,
      reason: 'Empty rows',
      message: `Every cell is empty on ${lineList(empty.map((record) => record.line))}. Leave out ${empty.length === 1 ? 'this row' : 'these rows'}?`,
      evidence: evidence(document, empty),
      outcome: `The table has ${countOf(empty.length, 'row')} fewer.`,
      yes: 'Leave out',
      no: 'Keep',
    };
  },
};
