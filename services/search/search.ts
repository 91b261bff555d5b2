import { columnCells, type Row } from '../table/table';
import { foldCase } from '../text/foldCase';
import { startOf } from '../text/visible';

/** Joins cells so that no match spans two. A search field cannot hold a line break. */
const BETWEEN_CELLS = '\n';

/** Drops case and the accents of Latin letters, and keeps the text's length. */
function fold(text: string): string {
  return foldCase(text).replace(/[\u00e0-\u024f\u1e00-\u1eff]/g, (letter) => letter.normalize('NFD')[0]);
}

/** A search over every cell that returns row indexes. It folds the rows once, when first used. */
export function searcher(rows: readonly Row[]): (query: string) => number[] {
  let folded: string[] | undefined;
  return (query) => {
    folded ??= rows.map((row) => fold(row.join(BETWEEN_CELLS)));
    const wanted = fold(query);
    const found: number[] = [];
    folded.forEach((row, index) => row.includes(wanted) && found.push(index));
    return found;
  };
}

/** The leftmost column in which any of the rows has a match. */
export function matchingColumn(rows: readonly Row[], query: string): number | undefined {
  const wanted = fold(query);
  return [...(rows[0] ?? []).keys()].find((column) =>
    fold(columnCells(rows, column).join(BETWEEN_CELLS)).includes(wanted),
  );
}

const LEAD_IN = 8;

/**
 * A cell cut at its matches, which are the pieces at odd indexes. Where the first match lies past
 * `room` characters, the text starts just before it, so that it shows.
 */
export function splitAtMatches(cell: string, query: string, room: number): string[] {
  const folded = fold(cell);
  const wanted = fold(query);
  let match = wanted === '' ? -1 : folded.indexOf(wanted);
  const start = match > LEAD_IN && match + wanted.length > room ? startOf(cell, match - LEAD_IN).length : 0;
  const pieces: string[] = [];
  let from = start;
  while (match >= 0 && match < start + room * 2) {
    pieces.push(cell.substring(from, match), cell.substring(match, match + wanted.length));
    from = match + wanted.length;
    match = folded.indexOf(wanted, from);
  }
  pieces.push(cell.substring(from));
  if (start > 0) pieces[0] = `…${pieces[0]}`;
  return pieces;
}
