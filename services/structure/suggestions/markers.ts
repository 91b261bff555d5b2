import type { Row } from '../../table/table';

export type Marker = 'comment' | 'separator setting' | 'code fence' | 'ruled line';

const RULE = /^[-=_~ ]*$/;

/** A line that is no data by its syntax alone. `#1,a,b` is a row, so a comment must differ from one. */
export function markerOf(cells: Row, width: number): Marker | null {
  const [first] = cells;
  switch (first[0]) {
    case '#':
    case '%':
    case '/':
      if (!/^(#|%|\/\/)/.test(first)) return null;
      if (cells.length !== width) return /^#\d/.test(first) && cells.length > 1 ? null : 'comment';
      return /^(#+|\/\/) \D/.test(first) && cells.slice(1).join('').trim() === '' ? 'comment' : null;
    case 's':
    case 'S':
      return /^sep=.?$/i.test(cells.join('')) ? 'separator setting' : null;
    case '`':
      return first.startsWith('```') ? 'code fence' : null;
    case '-':
    case '=':
    case '_':
    case '~':
      return RULE.test(first) && RULE.test(cells.join('')) && cells.some((cell) => cell.length > 2) && width > 1
        ? 'ruled line'
        : null;
    default:
      return null;
  }
}
