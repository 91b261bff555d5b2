import type { Row } from '../../table/table';

export type Marker = 'comment' | 'separator setting' | 'code fence' | 'ruled line';

const FIRST_CHARACTERS = '#%/sS`-=_~';

/** `#1,a,b` is a row and `# day,sum` holds headings, so a comment as wide as the table must read as a text. */
function isComment(cells: Row, width: number): boolean {
  const [first] = cells;
  if (!/^(#|%|\/\/)/.test(first)) return false;
  if (cells.length !== width) return cells.length === 1 || !/^#\d/.test(first);
  const readsAsText = first.split(' ', 5).length === 5 || cells.slice(1).join('').trim() === '';
  return /^(#+|\/\/) (?!of )\D/.test(first) && readsAsText;
}

function isRule(cells: Row): boolean {
  return cells.every((cell) => /^[-=_~ ]*$/.test(cell)) && cells.some((cell) => cell.length > 2);
}

/** A line that is no data by its syntax alone. */
export function markerOf(cells: Row, width: number): Marker | null {
  const first = cells[0];
  if (first === '' || !FIRST_CHARACTERS.includes(first[0])) return null;
  if (isComment(cells, width)) return 'comment';
  if (/^sep=.?$/i.test(first) && cells.slice(1).join('') === '') return 'separator setting';
  if (first.startsWith('```')) return 'code fence';
  return width > 1 && isRule(cells) ? 'ruled line' : null;
}
