import { isEmptyCell, readDecimal, type Mode, type Separator } from '../decimal/grammar';
import { cellKey, compareKeys, decimalKey } from '../order/order';

/** The cells behind a count, a bar or a top value. */
export type Selection =
  | { readonly kind: 'total' | 'empty' | 'invalid' | 'zero' | 'valid' }
  | { readonly kind: 'value'; readonly value: string }
  | { readonly kind: 'other'; readonly except: readonly string[] }
  | { readonly kind: 'bin'; readonly from: string; readonly to: string };

function matches(cell: string, selection: Selection, mode: Mode, separator: Separator): boolean {
  if (selection.kind === 'total') return true;
  if (isEmptyCell(cell, mode)) return selection.kind === 'empty';
  switch (selection.kind) {
    case 'empty':
      return false;
    case 'valid':
    case 'invalid':
      return (cellKey(cell, mode, separator) !== null) === (selection.kind === 'valid');
    case 'zero':
      return mode === 'decimal' && readDecimal(cell, separator) === '0';
    case 'value':
      return cell === selection.value;
    case 'other':
      return !selection.except.includes(cell);
    case 'bin': {
      const key = cellKey(cell, mode, separator);
      return (
        key !== null &&
        compareKeys(key, decimalKey(selection.from)) >= 0 &&
        compareKeys(key, decimalKey(selection.to)) < 0
      );
    }
  }
}

/** The indexes of the selected cells. */
export function selectRows(cells: readonly string[], selection: Selection, mode: Mode, separator: Separator): number[] {
  return cells.flatMap((cell, row) => (matches(cell, selection, mode, separator) ? [row] : []));
}
