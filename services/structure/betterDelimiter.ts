import { DELIMITER_NAMES, DELIMITERS, type Delimiter } from '../csv/delimiter';
import type { CsvRecord } from '../csv/parse';
import { cellKind, sampleOf } from '../profile/kind';
import { openDocument, rawText, type CsvDocument } from './document';
import { dataRows } from './suggestions/shape';

export interface DelimiterHint {
  readonly delimiter: Delimiter;
  readonly message: string;
}

/** What one delimiter makes of the start of a file. */
interface Split {
  readonly document: CsvDocument;
  readonly lines: readonly CsvRecord[];
  /** The lines that it splits, and those of them that are as wide as the table. */
  readonly split: readonly CsvRecord[];
  readonly even: readonly CsvRecord[];
}

const SAMPLE_LENGTH = 8192;

/** Commas come up evenly by chance, in numbers and names. Semicolons and Tabs hardly do, so they win a tie. */
const RAREST_FIRST: readonly Delimiter[] = ['\t', ';', ','];

function splitBy(sample: string, delimiter: Delimiter, chosen: Delimiter): Split {
  const document = openDocument(sample, delimiter);
  const strays = new Set(document.parse(true).strayQuoteLines);
  const lines = document.content(true);
  // Some exports put a Tab after a value, to keep spreadsheets from reading it as a number.
  const isPadding = ({ cells }: CsvRecord): boolean => delimiter === '\t' && cells[1][0] === chosen;
  const split = lines.filter((record) => record.cells.length > 1 && !strays.has(record.line) && !isPadding(record));
  return { document, lines, split, even: dataRows(split) };
}

function makesTable({ document, lines, split, even }: Split): boolean {
  if (even.length < (lines.length === 1 ? 1 : 2)) return false;
  // One column of "1,5" or "Smith, Ann" splits evenly too, but its heading does not.
  const underOneHeading = document.delimiter === ',' && even[0].cells.length === 2 && even[0] !== lines[0];
  if (underOneHeading || cellKind(rawText(document, even[0])) === 'number') return false;

  const spanned = lines.indexOf(even[even.length - 1]) - lines.indexOf(even[0]) + 1;
  const outweighsTitles = split.length * 3 >= lines.length || (even.length > 2 && even[0].cells.length > 2);
  return split.length * 2 > spanned && outweighsTitles;
}

function fitsBetter(rival: Split, current: Split): boolean {
  if (current.document.delimiter !== ',') return rival.even.length > current.split.length * 2;
  return rival.even.length >= current.even.length || rival.split.length > current.split.length;
}

/** The start of the text, below any comments, which may hold every mark. */
function sampleText(document: CsvDocument): string {
  const first = document.parse(false).records.find((record) => !/^(#+( |$)|$)/.test(rawText(document, record)));
  const start = first?.start ?? 0;
  return document.text.substring(start, start + SAMPLE_LENGTH);
}

function isColumnOfCommaNumbers(document: CsvDocument): boolean {
  const lines = document.content(false);
  if (lines[0]?.cells.length !== 1 || lines.every(({ cells }) => cells.length === 1)) return false;
  return sampleOf(lines.slice(1), 20).every((record) => cellKind(rawText(document, record)) === 'number');
}

/** Another delimiter, where it clearly fits better. The user decides whether to switch. */
export function betterDelimiter(document: CsvDocument): DelimiterHint | null {
  const chosen = document.delimiter;
  const declared = DELIMITERS.find((each) => each === /^"?sep=(.)"?[\r\n]/i.exec(document.text.substring(0, 8))?.[1]);
  if (declared === chosen) return null;
  if (declared)
    return { delimiter: declared, message: `Line 1 says that the delimiter is ${DELIMITER_NAMES[declared]}.` };

  const sample = sampleText(document);
  if (chosen === ',' && isColumnOfCommaNumbers(document)) {
    return {
      delimiter: ';',
      message:
        'This seems to be one column of numbers with commas in them. Semicolon as the delimiter keeps them whole.',
    };
  }
  const [best] = RAREST_FIRST.filter((other) => other !== chosen && sample.includes(other))
    .map((other) => splitBy(sample, other, chosen))
    .filter(makesTable)
    .sort((left, right) => right.even.length - left.even.length);
  if (!best || !fitsBetter(best, splitBy(sample, chosen, chosen))) return null;

  const { delimiter } = best.document;
  return {
    delimiter,
    message: `The delimiter seems to be ${DELIMITER_NAMES[delimiter]} rather than ${DELIMITER_NAMES[chosen]}: it splits the lines into ${best.even[0].cells.length} even columns.`,
  };
}
