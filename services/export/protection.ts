import { cleanColumn } from '../cleaning/cleaning';
import { protectRow } from '../csv/formula';
import { SEPARATORS } from '../decimal/grammar';
import { columnKind, isNumeric } from '../profile/kind';
import { columnCells, type Table } from '../table/table';

export interface ProtectionEffect {
  /** How many cells, headings included, get an apostrophe. */
  readonly cells: number;
  /** Columns in which some of those are amounts that "Clean numbers" would spare, each with an example. */
  readonly amounts: readonly { readonly column: number; readonly example: string }[];
}

/** The indexes of the cells that protection changes. */
function altered(cells: readonly string[]): number[] {
  const written = protectRow(cells);
  return written === cells ? [] : [...cells.keys()].filter((index) => written[index] !== cells[index]);
}

function sparedByCleaning(cells: readonly string[], indexes: readonly number[]): number | undefined {
  if (indexes.length === 0 || !isNumeric(columnKind(cells))) return undefined;
  const remaining = SEPARATORS.map(
    (separator) => new Set(altered(cleanColumn(cells, { kind: 'numbers' }, separator).cells)),
  );
  return indexes.find((index) => remaining.some((still) => !still.has(index)));
}

export function protectionEffect({ headers, rows }: Table): ProtectionEffect {
  let count = altered(headers).length;
  const amounts = headers.flatMap((_, column) => {
    const cells = columnCells(rows, column);
    const indexes = altered(cells);
    count += indexes.length;
    const spared = sparedByCleaning(cells, indexes);
    return spared === undefined ? [] : [{ column, example: cells[spared] }];
  });
  return { cells: count, amounts };
}
