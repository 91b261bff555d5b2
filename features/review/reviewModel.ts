import type { Handoffs } from '../../context/handoff';
import type { Source, Stamp } from '../../services/store/records';
import type { CsvDocument } from '../../services/structure/document';
import { findLayout } from '../../services/structure/layout';
import type { Answers, ReadingOptions } from '../../services/structure/options';
import type { Repairs } from '../../services/structure/problems';
import type { Review } from '../../services/structure/review';

/** The Source that accepting saves. A toggle counts only where it repaired something. */
export function acceptedSource(
  { name, origin, byteCount }: Pick<Handoffs['review'], 'name' | 'origin' | 'byteCount'>,
  document: CsvDocument,
  { table, options, problems }: Review,
): Omit<Source, keyof Stamp> {
  const needed = (repair: keyof Repairs): boolean => problems.some((problem) => problem.repair === repair);
  return {
    name,
    origin,
    byteCount,
    rawText: document.text,
    delimiter: document.delimiter,
    reading: options,
    ...table,
    rowCount: table.rows.length,
    colCount: table.headers.length,
    repairedHeadings: needed('repairHeadings'),
    padded: needed('padRows'),
  };
}

export const LINE_MARKS = ['startLine', 'firstDataLine', 'lastDataLine'] as const;

export type LineMark = (typeof LINE_MARKS)[number];

/** Puts a mark on a line, or takes it off the line that has it. A mark that ends up on the wrong side of it goes. */
export function withMark(answers: Answers, mark: LineMark, line: number): Answers {
  if (answers[mark] === line) return { ...answers, [mark]: null };
  const crossed = LINE_MARKS.filter((other) => {
    const otherLine = answers[other];
    return otherLine && (LINE_MARKS.indexOf(other) < LINE_MARKS.indexOf(mark) ? otherLine > line : otherLine < line);
  });
  const kept = Object.entries(answers).filter(([key]) => !crossed.some((other) => other === key));
  return { ...Object.fromEntries(kept), [mark]: line };
}

/** What the options make of each line that is part of the table. */
export function lineRoles(document: CsvDocument, options: ReadingOptions): Map<number, string> {
  const { heading, body } = findLayout(document, options);
  const roles = new Map(body.map(({ line }, index) => [line, `Row ${index + 1}`]));
  return heading ? roles.set(heading.line, 'Headings') : roles;
}
