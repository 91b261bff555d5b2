import type { CsvRecord } from '../../csv/parse';
import { cellKind } from '../../profile/kind';
import type { Row } from '../../table/table';
import { cellAt, filledCount, fitOf, hasHole, isHalfEmpty, isLoneText, type Shape } from './shape';
import { standsForValue } from './words';

const NOTE_OPENINGS = [
  /^([*†©]|\(c\)|[([]?\d\d?[)\]] )/i,
  /^(notes?|footnotes?|(data )?sources?|quelle|stand|hinweis|fuente|fonte|notas?|bron|källa|kilde|źródło|источник) ?:/i,
  /^(注|备注|来源|資料|出典)[:：]/,
  /^(end of|copyright|disclaimer)\b/i,
  /^(report |date )?(generated|exported|downloaded|printed|created|last updated)( on| at| by| from|:| \d)/i,
  /^((total\w*( \w+)?|records|rows|count) ?:|\(?\d+ (rows?|records?)\b)/i,
];

const ROWS_COMPARED = 20;
const SHORTEST_SENTENCE = 5;

function noteOpening(cells: Row): RegExp | undefined {
  const first = cellAt(cells, 0);
  return NOTE_OPENINGS.find((opening) => opening.test(first));
}

function wordCount(text: string): number {
  return text.trim().split(' ', 50).length;
}

/** A sentence that its commas have split into cells. */
function isProse(cells: Row): boolean {
  return cells.length > 1 && wordCount(cells[0]) > 2 && cells.slice(1).every((cell) => cell[0] === ' ');
}

/** One text, of clearly more words than any row starts with. */
function isSentence(cells: Row, rows: readonly Row[]): boolean {
  const longest = Math.max(0, ...rows.filter((row) => !isLoneText(row)).map((row) => wordCount(row[0])));
  return isLoneText(cells) && wordCount(cells[0]) >= Math.max(SHORTEST_SENTENCE, longest + 3);
}

/** Whether a line starts with words where the rows have a date or a number. `9b` and `2026 (est.)` are none. */
export function startsOutOfPlace(cells: Row, shape: Shape): boolean {
  const first = cellAt(cells, 0);
  if (shape.typed[0] !== 0 || cellKind(first) !== 'text' || standsForValue(first)) return false;
  return shape.kinds[0] === 'date' || wordCount(first) > 2 || !/\d/.test(first);
}

/** Whether a line has so little in common with the rows that it could belong to a footer. */
export function isUnlikeRows(cells: Row, shape: Shape): boolean {
  const { matching, clashing } = fitOf(cells, shape);
  if (clashing[0] === 0) return matching.length === 0 || hasHole(cells, shape) || startsOutOfPlace(cells, shape);
  if (shape.width < 2) return false;
  if (matching.length > 0) return cells.length * 2 <= shape.width;
  if (clashing.length > 0 && (cells.length < shape.width || isProse(cells))) return true;
  return isLoneText(cells) || isHalfEmpty(cells, shape) || noteOpening(cells) !== undefined;
}

/** Whether a line that is unlike the rows is a note, rather than a record with few values. */
export function isFootnote(cells: Row, above: readonly CsvRecord[], shape: Shape, setApart: boolean): boolean {
  const rows = above.slice(0, ROWS_COMPARED).map((record) => record.cells);
  const opening = noteOpening(cells);
  if (opening) return !rows.some((row) => noteOpening(row) === opening && !hasHole(row, shape));
  if (isProse(cells)) return true;
  if (!hasHole(cells, shape) || above.some((record) => record.cells[0] === cells[0] && !hasHole(record.cells, shape)))
    return false;
  if (startsOutOfPlace(cells, shape) && filledCount(cells) <= 2) return true;
  const startsWithText = cellKind(cells.find((cell) => cell.trim() !== '') ?? '') === 'text';
  return startsWithText && (setApart || isSentence(cells, rows));
}
