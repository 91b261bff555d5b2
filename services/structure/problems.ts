import type { Row } from '../table/table';
import { countOf, listOf, quoted } from '../text/phrases';
import { evidence, rawText, type CsvDocument, type RawLine } from './document';
import { repairHeadings } from './headings';
import type { Layout } from './layout';

/** The two toggles of Structure Review. */
export interface Repairs {
  readonly repairHeadings: boolean;
  readonly padRows: boolean;
}

export const NO_REPAIRS: Repairs = { repairHeadings: false, padRows: false };

/** All the places where a table has one kind of problem. */
export interface Problem {
  /** The kind, in a few words. */
  readonly reason: string;
  readonly message: string;
  readonly evidence: readonly RawLine[];
  /** What the repair makes of it or, where there is none, what the user can do. */
  readonly outcome: string;
  /** The toggle that resolves it. Null for a problem that always blocks. */
  readonly repair: keyof Repairs | null;
}

interface HeadingRule {
  reason: string;
  /** Finishes "Column 2 has …". */
  has: string;
  matches(header: string, earlier: Row): boolean;
}

const HEADING_RULES: readonly HeadingRule[] = [
  { reason: 'Empty heading', has: 'an empty heading', matches: (header) => header.trim() === '' },
  {
    reason: 'Duplicate heading',
    has: 'a duplicate of an earlier heading',
    matches: (header, earlier) => header.trim() !== '' && earlier.some((other) => other.trim() === header.trim()),
  },
  {
    reason: 'Spaces around a heading',
    has: 'a heading with leading or trailing spaces',
    matches: (header) => header.trim() !== '' && header.trim() !== header,
  },
];

const TRAILING_CAUSE =
  ' Every line ends with a delimiter, which adds an empty last column. You can leave it out in Shaping.';

function headingProblems(document: CsvDocument, { heading, body, width }: Layout): Problem[] {
  if (!heading) return [];
  const { cells } = heading;
  const endsEmpty = width > 1 && [heading, ...body].every((record) => !record.cells[width - 1]?.trim());
  const repaired = repairHeadings(cells);
  return HEADING_RULES.flatMap(({ reason, has, matches }): Problem[] => {
    const columns = cells.flatMap((header, index) => (matches(header, cells.slice(0, index)) ? [index] : []));
    if (columns.length === 0) return [];
    const places = listOf(columns.map((index) => String(index + 1)));
    const subject = columns.length === 1 ? `Column ${places} has` : `Columns ${places} each have`;
    return [
      {
        reason,
        message: `${subject} ${has}.${endsEmpty && columns.includes(width - 1) ? TRAILING_CAUSE : ''}`,
        evidence: evidence(document, [heading]),
        outcome: `Repaired, ${columns.length === 1 ? 'it becomes' : 'they become'} ${listOf(columns.map((index) => quoted(repaired[index])))}.`,
        repair: 'repairHeadings',
      },
    ];
  });
}

const ROWS_NAMED = 3;
const NUMBER_WITH_COMMA = /(?:^|,)([-$€£]{0,2}\d{1,9},(?:\d\d|\d{3}(?:\.\d\d)?))(?:,|$)/;

function rowProblem(document: CsvDocument, { body, width }: Layout, kind: 'short' | 'long'): Problem[] {
  const records = body.filter(({ cells }) => (kind === 'short' ? cells.length < width : cells.length > width));
  if (records.length === 0) return [];
  const places = records
    .slice(0, ROWS_NAMED)
    .map(
      (record) => `row ${body.indexOf(record) + 1} (line ${record.line}) has ${countOf(record.cells.length, 'cell')}`,
    );
  if (records.length > ROWS_NAMED) places.push(countOf(records.length - ROWS_NAMED, 'more row'));
  const found = {
    message: `${countOf(records.length, 'row is', 'rows are')} too ${kind} for the ${countOf(width, 'column')}: ${listOf(places)}.`,
    evidence: evidence(document, records),
  };
  if (kind === 'short') {
    const outcome = 'Padded, a short row keeps its values and ends in empty cells.';
    return [{ ...found, reason: 'Short rows', outcome, repair: 'padRows' }];
  }
  const split = document.delimiter === ',' && NUMBER_WITH_COMMA.exec(rawText(document, records[0]));
  const remedy = split
    ? `If ${quoted(split[1])} is one number, it needs quotes, or the file needs another delimiter.`
    : 'Check the delimiter and the reading options, or put quotes around a value that holds the delimiter.';
  const outcome = `An extra value has no column, and Rowloupe never drops one. ${remedy}`;
  return [{ ...found, reason: 'Long rows', outcome, repair: null }];
}

export function findProblems(document: CsvDocument, layout: Layout): Problem[] {
  return [
    ...rowProblem(document, layout, 'long'),
    ...headingProblems(document, layout),
    ...rowProblem(document, layout, 'short'),
  ];
}
