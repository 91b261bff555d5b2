import type { Mode, Separator } from '../decimal/grammar';
import { columnKind, isNumeric, type Kind } from '../profile/kind';
import { separatorEvidence } from '../profile/separator';
import { summarise, type Summary } from './summary';

/** A first look at one column. */
export interface ColumnOverview extends Summary {
  readonly kind: Kind;
  readonly mode: Mode;
  readonly separator: Separator;
  /** A number column whose separator is in doubt. It is counted as text, so that nothing is guessed. */
  readonly unsettled: boolean;
}

export function overviewOf(cells: readonly string[]): ColumnOverview {
  const kind = columnKind(cells);
  const evidence = separatorEvidence(isNumeric(kind) ? cells : []);
  const unsettled = 'question' in evidence;
  const mode = isNumeric(kind) && !unsettled ? 'decimal' : 'text';
  const separator = evidence.kind === 'proven' ? evidence.separator : '.';
  return { kind, mode, separator, unsettled, ...summarise(cells, mode, separator).summary };
}
