import { isEmptyRow, type CsvDocument } from '../document';
import { findLayout } from '../layout';
import { PLAIN_READING, type Answers, type ReadingOptions } from '../options';
import { emptyRows } from './emptyRows';
import { footer } from './footer';
import { interruptions } from './interruptions';
import { noHeadings } from './noHeadings';
import { secondHeading } from './secondHeading';
import { shapeOf } from './shape';
import { spaces } from './spaces';
import { sameOption, type Detector, type Reading, type Suggestion } from './suggestion';
import { titleLines } from './titleLines';
import { trailingDelimiter } from './trailingDelimiter';

/** Causes come before their symptoms. */
const DETECTORS: readonly Detector[] = [
  spaces,
  titleLines,
  noHeadings,
  secondHeading,
  footer,
  interruptions,
  emptyRows,
  trailingDelimiter,
];

function read(document: CsvDocument, options: ReadingOptions): Reading {
  const layout = findLayout(document, options);
  const rows = layout.body.filter(({ cells }) => !isEmptyRow(cells));
  // The first row may hold units and the last a total. Where others remain, they have no say in what data looks like.
  const inner = rows.slice(rows.length > 3 ? 1 : 0, rows.length > 2 ? -1 : undefined);
  return { document, options, layout, filledRows: rows, shape: shapeOf(inner) };
}

/**
 * The questions to ask about a file. Each detector sees the file with the earlier suggestions taken,
 * so saying no to one never hides another. An option that the user set by hand takes their place.
 */
export function suggest(document: CsvDocument, answers: Answers): Suggestion[] {
  const suggestions: Suggestion[] = [];
  let reading = read(document, PLAIN_READING);
  for (const { key, detect } of DETECTORS) {
    const found = detect(reading);
    if (found) suggestions.push({ key, ...found });

    const value = [answers[key], found?.value].find(
      (each) => each !== undefined && !sameOption(each, PLAIN_READING[key]),
    );
    if (value !== undefined) reading = read(document, { ...reading.options, [key]: value });
  }
  return suggestions;
}
