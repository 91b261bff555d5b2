import type { CsvRecord } from '../../csv/parse';
import { cellKind } from '../../profile/kind';
import { capitalised, lineList, listOf } from '../../text/phrases';
import { evidence, isEmptyRow } from '../document';
import { markerOf } from './markers';
import { cellAt, filledCount, fitOf, hasGap, hasHole, isLoneText, repeats, type Shape } from './shape';
import type { Detector, Reading } from './suggestion';
import { isTotalRow } from './totalRow';

const MAX_LINES = 60;
const MAX_TOTALS = 8;

const NOTE_START =
  /^([*†©]|\(c\)|[([]?\d\d?[)\]] |(notes?|sources?|quelle|stand|hinweis|fuente|fonte|nota|bron|total\w*( \w+)?|records|rows|count) ?:|(end of|copyright|disclaimer)\b|(generated|exported|downloaded|printed|created|last updated)( on| at| by| from|:| \d)|\(?\d+ (rows?|records?)\b|(注|备注|来源|資料|出典)[:：])/i;

function wordCount(text: string): number {
  return text.split(' ', 50).length;
}

/** Whether a line has too little in common with the data to end the search for a footer. */
function isSparse({ cells }: CsvRecord, shape: Shape): boolean {
  if (shape.width < 2) return false;
  const { matching, clashing } = fitOf(cells, shape);
  if (clashing[0] === 0) return hasHole(cells, shape) || matching.length === 0;
  return (
    matching.length === 0 &&
    (isLoneText(cells) || filledCount(cells) * 2 <= shape.filled || NOTE_START.test(cellAt(cells, 0)))
  );
}

function isFootnote(text: string, record: CsvRecord, above: readonly CsvRecord[], shape: Shape): boolean {
  const first = cellAt(record.cells, 0);
  if (NOTE_START.test(first)) return !above.slice(0, 3).some(({ cells }) => NOTE_START.test(cellAt(cells, 0)));
  if (cellKind(first) !== 'text' || !hasHole(record.cells, shape)) return false;
  if (above.some(({ cells }) => cells[0] === record.cells[0])) return false;
  if (
    shape.typed[0] === 0 &&
    filledCount(record.cells) <= 2 &&
    (shape.kinds[0] === 'date' || !/^\S*\d\S*$/.test(first))
  )
    return true;

  const setApart =
    above.length > 1 && hasGap(text, above[above.length - 1], record) && !hasGap(text, above[0], above[1]);
  const longest = Math.max(...above.slice(0, 20).map(({ cells }) => (isLoneText(cells) ? 0 : wordCount(cells[0]))));
  return setApart || (isLoneText(record.cells) && wordCount(first) > Math.max(4, longest + 2));
}

/** The lines at the end that are not data, with a name for each kind among them. */
function findFooter({
  document,
  layout,
  shape,
}: Reading): { rows: CsvRecord[]; last: CsvRecord; kinds: string[] } | null {
  const body = layout.body.filter(({ cells }) => !isEmptyRow(cells));
  const kinds: string[] = [];
  let start = body.length;
  for (let index = body.length - 1; index > 0 && index >= body.length - MAX_LINES; index--) {
    const record = body[index];
    const above = body.slice(0, index);
    const marker = markerOf(record.cells, layout.width);
    const sparse = isSparse(record, shape);
    const totals = kinds.filter((kind) => kind === 'a total').length;

    if (marker) kinds.unshift(`a ${marker}`);
    else if (repeats(record.cells, layout.heading) && (layout.width > 1 || shape.typed.length > 0))
      kinds.unshift('the headings again');
    else if (totals < MAX_TOTALS && isTotalRow(record, above, shape)) kinds.unshift('a total');
    else if (sparse && isFootnote(document.text, record, above, shape)) kinds.unshift('a footnote');
    else if (sparse) continue;
    else break;
    start = index;
  }
  return kinds.length > 0 ? { rows: body.slice(start), last: body[start - 1], kinds: [...new Set(kinds)] } : null;
}

/** Totals, footnotes, a closing code fence or the headings again, below the data. */
export const footer: Detector<'lastDataLine'> = {
  key: 'lastDataLine',
  detect(reading) {
    const found = findFooter(reading);
    if (!found) return null;
    const { rows, last, kinds } = found;
    const hasTotal = kinds.includes('a total');
    const subject = capitalised(lineList(rows.map((record) => record.line)));
    return {
      value: last.line,
      reason: hasTotal ? 'Total row' : 'Lines below the table',
      message: `${subject} ${rows.length === 1 ? 'looks' : 'look'} like ${listOf(kinds)} rather than data. Leave ${rows.length === 1 ? 'it' : 'them'} out?`,
      evidence: evidence(reading.document, rows),
      outcome: `Data ends on line ${last.line}${hasTotal ? ', so sums do not count the total twice' : ''}.`,
      yes: 'Leave out',
      no: 'Keep',
    };
  },
};
