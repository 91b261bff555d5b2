import { isCurrency } from '../../cleaning/units';
import type { CsvRecord } from '../../csv/parse';
import { cellKind } from '../../profile/kind';
import { capitalised, lineList } from '../../text/phrases';
import { evidence, isEmptyRow } from '../document';
import { areNumericHeadings } from './numericHeadings';
import { cellAt, fitOf, hasHole, isLoneText, type Shape } from './shape';
import type { Detector } from './suggestion';

const MAX_ROWS = 3;

const UNIT_WORD =
  /^(in )?([kmcµμn]?(m|g|l|s|w|wh|v|a|j|pa|hz|b)[23²³]?|t|h|min|sec|ms|hpa|bar|ppm|ppb|psi|mph|kph|rpm|kcal|lbs?|oz|ft|mi|ha|pcs|deg\w*|(unit|count|number|day|year|hour|minute|second|met(er|re)|gram|euro|dollar|thousand|million)s?|percent|prozent|anzahl|utc|int\w*|float\w*|double|numeric|decimal|date|datetime)$/i;
const UNIT_MARK = /^[([].*[)\]]$|[%‰°]|^[a-zµμ]{1,4}\/[a-z]{1,4}[23²³]?$|yyyy|hh:mm/i;

function isUnit(text: string): boolean {
  return (
    UNIT_WORD.test(text) ||
    (UNIT_MARK.test(text) && !/^[<>~≤≥\d]/.test(text)) ||
    (text.split(' ').some(isCurrency) && !/[2-9]/.test(text))
  );
}

function isSecondHeading({ cells }: CsvRecord, below: readonly CsvRecord[], shape: Shape): boolean {
  const { matching, clashing } = fitOf(cells, shape);
  if (matching.length > 0)
    return hasHole(cells, shape) && matching.length > 1 && areNumericHeadings(cells, matching, below);
  if (clashing.length === 0 || (shape.width > 1 && isLoneText(cells) && !isUnit(cellAt(cells, 0)))) return false;

  const words = clashing.map((column) => cellAt(cells, column));
  if (words.some((word) => cellKind(word) === 'number')) return false;
  // A word that comes up again in its column, such as "pending", is a value.
  if (clashing.some((column) => below.some((record) => record.cells[column] === cells[column]))) return false;
  if (words.every(isUnit) || (hasHole(cells, shape) && cellAt(cells, 0) === '')) return true;
  return (
    clashing.length * 2 > shape.typed.length &&
    new Set(words).size > 1 &&
    (words.length > 2 || words.some(isUnit) || clashing[0] === 0) &&
    !words.some((word) => /^[<>~≤≥]/.test(word))
  );
}

/** Units or more headings between the headings and the data. */
export const secondHeading: Detector<'firstDataLine'> = {
  key: 'firstDataLine',
  detect({ document, layout, shape }) {
    if (!layout.heading) return null;
    const body = layout.body.filter(({ cells }) => !isEmptyRow(cells));
    let count = 0;
    while (count < Math.min(MAX_ROWS, body.length - 1) && isSecondHeading(body[count], body.slice(count + 1), shape))
      count++;
    if (count === 0) return null;

    const rows = body.slice(0, count);
    const subject = capitalised(lineList(rows.map((record) => record.line)));
    return {
      value: body[count].line,
      reason: 'Units or second headings',
      message: `${subject} ${count === 1 ? 'looks' : 'look'} like units or more headings rather than data. Leave ${count === 1 ? 'it' : 'them'} out?`,
      evidence: evidence(document, rows),
      outcome: `Data starts on line ${body[count].line}.`,
      yes: 'Leave out',
      no: 'Keep',
    };
  },
};
