import { lineList } from '../text/phrases';

/** Where the table is in the file, and how its lines end. Lines count from 1. */
export interface ReadingOptions {
  /** The line that holds the headings or, with `noHeadings`, the first row. Null for the first that is not blank. */
  readonly startLine: number | null;
  readonly noHeadings: boolean;
  readonly firstDataLine: number | null;
  readonly lastDataLine: number | null;
  /** Lines among the rows that are not data, such as subtotals. */
  readonly skipLines: readonly number[];
  readonly dropEmptyRows: boolean;
  readonly trimValues: boolean;
  readonly trailingDelimiter: boolean;
}

/** The options that the user has decided on. A key that is present counts as answered. */
export type Answers = Partial<ReadingOptions>;

export const PLAIN_READING: ReadingOptions = {
  startLine: null,
  noHeadings: false,
  firstDataLine: null,
  lastDataLine: null,
  skipLines: [],
  dropEmptyRows: false,
  trimValues: false,
  trailingDelimiter: false,
};

/** One sentence for each option that is on. */
export function describeReading(options: ReadingOptions): string[] {
  const { startLine, noHeadings, firstDataLine, lastDataLine, skipLines } = options;
  const firstRow = firstDataLine ?? (noHeadings ? startLine : null);
  return [
    noHeadings && 'No line holds headings.',
    !noHeadings && startLine !== null && `Headings are on line ${startLine}.`,
    firstRow !== null && `Data starts on line ${firstRow}.`,
    lastDataLine !== null && `Data ends on line ${lastDataLine}.`,
    skipLines.length > 0 && `Left out between the rows: ${lineList(skipLines)}.`,
    options.dropEmptyRows && 'Rows whose cells are all empty are left out.',
    options.trimValues && 'Spaces around values are ignored.',
    options.trailingDelimiter && 'The delimiter that ends each data line is ignored.',
  ].filter((sentence) => sentence !== false);
}
