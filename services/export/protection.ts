import { cleanColumn } from '../cleaning/cleaning';
import { isFormulaLike } from '../csv/formula';
import { columnKind, isNumeric } from '../profile/kind';
import { columnCells, type Table } from '../table/table';

export interface ProtectionEffect {
  /** How many cells, headings included, get an apostrophe. */
  readonly cells: number;
  /** Columns in which some of those are amounts that "Clean numbers" would spare, each with an example. */
  readonly amounts: readonly { readonly column: number; readonly example: string }[];
}

function cleanableAmount(cells: readonly string[]): string | undefined {
  if (!isNumeric(columnKind(cells))) return undefined;
  const [withDot, withComma] = (['.', ','] as const).map(
    (separator) => cleanColumn(cells, { kind: 'numbers' }, separator).cells,
  );
  return cells.find(
    (cell, row) => isFormulaLike(cell) && !(isFormulaLike(withDot[row]) && isFormulaLike(withComma[row])),
  );
}

export function protectionEffect({ headers, rows }: Table): ProtectionEffect {
  let count = headers.filter(isFormulaLike).length;
  const amounts = headers.flatMap((_, column) => {
    const cells = columnCells(rows, column);
    const protectedCells = cells.filter(isFormulaLike).length;
    count += protectedCells;
    const example = protectedCells > 0 ? cleanableAmount(cells) : undefined;
    return example === undefined ? [] : [{ column, example }];
  });
  return { cells: count, amounts };
}
