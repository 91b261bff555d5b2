import { readAmount, type Amount } from '../cleaning/amount';
import { cleanColumn } from '../cleaning/cleaning';
import { unitsOf } from '../cleaning/numbers';
import { isCurrency } from '../cleaning/units';
import { otherSeparator, SEPARATOR_NAMES, type Separator } from '../decimal/grammar';
import { countOf, listOf, quoted } from '../text/phrases';
import type { SeparatorEvidence } from './separator';

export type Cure = 'other-separator' | 'clean';

/** Why cells that look like numbers are invalid, and the one tap that cures it. */
export interface Diagnosis {
  readonly message: string;
  readonly cure: Cure | null;
}

export function cureLabel(cure: Cure, separator: Separator): string {
  return cure === 'clean' ? 'Clean numbers' : `Use the decimal ${SEPARATOR_NAMES[otherSeparator(separator)]}`;
}

function notations({ unit, grouped }: Amount): string[] {
  const found = grouped ? ['thousands grouping'] : [];
  if (unit !== '') found.push(unit === '%' ? 'a percent sign' : isCurrency(unit) ? 'a currency sign' : 'a unit');
  return found.length > 0 ? found : ['another notation'];
}

function usesOtherSeparator(example: string, separator: Separator): Diagnosis {
  const name = SEPARATOR_NAMES[otherSeparator(separator)];
  return {
    message: `Values such as ${quoted(example)} use a ${name} as their decimal separator.`,
    cure: 'other-separator',
  };
}

const UNITS_NAMED = 3;

/** For a column with invalid cells. Null when they are simply not numbers. */
export function diagnose(
  cells: readonly string[],
  separator: Separator,
  evidence: SeparatorEvidence,
): Diagnosis | null {
  if (evidence.kind === 'proven' && evidence.separator !== separator)
    return usesOtherSeparator(evidence.example, separator);

  const { changed } = cleanColumn(cells, { kind: 'numbers' }, separator);
  if (changed.length > 0) {
    const causes = new Set(changed.flatMap((row) => readAmount(cells[row], separator) ?? []).flatMap(notations));
    const message = `${countOf(changed.length, 'value is', 'values are')} written with ${listOf([...causes], 'or')}, such as ${quoted(cells[changed[0]])}.`;
    return { message, cure: 'clean' };
  }
  if (evidence.kind === 'mixed') return usesOtherSeparator(evidence.examples[otherSeparator(separator)], separator);

  const units = unitsOf(cells.map((cell) => readAmount(cell, separator)));
  if (units.length < 2) return null;
  const named = listOf(units.slice(0, UNITS_NAMED).map(quoted));
  return {
    message: `The column mixes currencies or units, such as ${named}. Rowloupe never adds those up.`,
    cure: null,
  };
}
