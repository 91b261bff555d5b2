import { DELIMITER_NAMES, DELIMITERS, type Delimiter } from '../csv/delimiter';
import { cellKind } from '../profile/kind';
import { openDocument, rawText, type CsvDocument } from './document';
import { commonestWidth } from './layout';

export interface DelimiterHint {
  readonly delimiter: Delimiter;
  readonly message: string;
}

interface Split {
  readonly delimiter: Delimiter;
  readonly width: number;
  /** How many lines have that width. Zero where the delimiter makes no convincing table. */
  readonly lines: number;
}

const SAMPLE_LENGTH = 8192;

function splitBy(sample: string, delimiter: Delimiter, chosen: boolean): Split {
  const none = { delimiter, width: 1, lines: 0 };
  if (!sample.includes(delimiter)) return none;
  const document = openDocument(sample, delimiter);
  const strays = new Set(document.parse(false).strayQuoteLines);
  const records = document.content(false).filter(({ cells }) => !cells[0].startsWith('# '));
  const split = records.filter(({ cells, line }) => cells.length > 1 && !strays.has(line));
  const width = commonestWidth(split);
  const even = split.filter(({ cells }) => cells.length === width);
  const found = { delimiter, width, lines: even.length };
  if (chosen || even.length === 0) return found;

  const top = records.indexOf(even[0]);
  const fillsFile = even.length * 2 > records.length - top && even.length * 3 >= records.length;
  const repeated = even.length > 1 || records.length === 1;
  // One column of "1,5" or "Smith, Ann" splits evenly too, but its heading does not.
  const oneColumn = (top > 0 && width === 2 && delimiter === ',') || cellKind(rawText(document, even[0])) === 'number';
  return fillsFile && repeated && !oneColumn ? found : none;
}

/** Another delimiter, where it clearly fits better. The user decides whether to switch. */
export function betterDelimiter({ text, delimiter }: CsvDocument): DelimiterHint | null {
  const sample = text.substring(0, SAMPLE_LENGTH);
  const declared = DELIMITERS.find((each) => each === /^"?sep=(.)"?[\r\n]/i.exec(sample)?.[1]);
  if (declared === delimiter) return null;
  if (declared)
    return { delimiter: declared, message: `Line 1 says that the delimiter is ${DELIMITER_NAMES[declared]}.` };

  const [best] = DELIMITERS.filter((other) => other !== delimiter)
    .map((other) => splitBy(sample, other, false))
    .sort(
      (left, right) => right.lines - left.lines || Number(left.delimiter === ',') - Number(right.delimiter === ','),
    );
  if (best.lines === 0) return null;

  // Commas come up evenly by chance, in numbers and names. Semicolons and Tabs hardly do.
  const { lines } = splitBy(sample, delimiter, true);
  if (best.lines < (delimiter === ',' ? lines : lines * 2 + 1)) return null;
  return {
    delimiter: best.delimiter,
    message: `The delimiter seems to be ${DELIMITER_NAMES[best.delimiter]} rather than ${DELIMITER_NAMES[delimiter]}: it splits the lines into ${best.width} even columns.`,
  };
}
