import { readAmount } from '../cleaning/amount';
import { isPlainDecimal, otherSeparator, SEPARATOR_NAMES, type Separator } from '../decimal/grammar';
import { quoted } from '../text/phrases';

/** What to ask when a column does not settle its separator, with what each answer would mean. */
export interface SeparatorQuestion {
  readonly message: string;
  readonly readings: Record<Separator, string>;
}

export type SeparatorEvidence =
  | { readonly kind: 'unneeded' }
  | { readonly kind: 'proven'; readonly separator: Separator; readonly example: string }
  | { readonly kind: 'ambiguous'; readonly example: string; readonly question: SeparatorQuestion }
  | { readonly kind: 'mixed'; readonly examples: Record<Separator, string>; readonly question: SeparatorQuestion };

function markIn(example: string): Separator {
  return /\d,\d/.test(example.normalize('NFKC')) ? ',' : '.';
}

function ambiguous(example: string): SeparatorEvidence {
  const mark = markIn(example);
  const [whole, fraction] = (readAmount(example, mark)?.plain ?? '').split(mark);
  const meaning = (separator: Separator): string =>
    separator === mark
      ? `${whole} and ${Number(fraction)} thousandths`
      : `${whole}${fraction}, with the ${SEPARATOR_NAMES[mark]} grouping thousands`;
  const message = `${quoted(example)} can be read in two ways, a thousand times apart. Which is it?`;
  return { kind: 'ambiguous', example, question: { message, readings: { '.': meaning('.'), ',': meaning(',') } } };
}

function mixed(examples: Record<Separator, string>): SeparatorEvidence {
  const meaning = (separator: Separator): string =>
    `${quoted(examples[separator])} is a number, ${quoted(examples[otherSeparator(separator)])} is invalid`;
  const message = 'Some values use a decimal dot and others a decimal comma. Which counts?';
  return { kind: 'mixed', examples, question: { message, readings: { '.': meaning('.'), ',': meaning(',') } } };
}

/** A value proves a separator when it is a number with that one and not with the other. */
export function separatorEvidence(cells: readonly string[]): SeparatorEvidence {
  let dot: string | null = null;
  let comma: string | null = null;
  let either: string | null = null;
  for (const cell of cells) {
    if (!cell.includes('.') && !cell.includes(',') && !cell.includes('．') && !cell.includes('，')) continue;
    if ((dot !== null && isPlainDecimal(cell, '.')) || (comma !== null && isPlainDecimal(cell, ','))) continue;
    const asDot = readAmount(cell, '.');
    const asComma = readAmount(cell, ',');
    if (asDot && !asComma) dot ??= cell;
    else if (asComma && !asDot) comma ??= cell;
    else if (asDot?.grouped !== asComma?.grouped) either ??= cell;
    if (dot !== null && comma !== null) return mixed({ '.': dot, ',': comma });
  }
  if (dot !== null) return { kind: 'proven', separator: '.', example: dot };
  if (comma !== null) return { kind: 'proven', separator: ',', example: comma };
  return either === null ? { kind: 'unneeded' } : ambiguous(either);
}

/** How an ambiguous column was read. Figures from it carry this sentence. */
export function readingNote(evidence: SeparatorEvidence, separator: Separator): string | null {
  if (evidence.kind !== 'ambiguous') return null;
  const mark = markIn(evidence.example);
  const subject = `The ${SEPARATOR_NAMES[mark]} in values such as ${quoted(evidence.example)}`;
  return separator === mark
    ? `${subject} is read as the decimal separator. It could also group thousands.`
    : `${subject} is taken to group thousands. It could also be a decimal separator.`;
}
