import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { cleanColumn } from '../../services/cleaning/cleaning';
import { DATE_ORDERS } from '../../services/cleaning/dates';
import { DELIMITERS } from '../../services/csv/delimiter';
import { describeFault } from '../../services/csv/fault';
import { decodeBytes } from '../../services/csv/intake';
import { isPlainDecimal, SEPARATORS } from '../../services/decimal/grammar';
import { analyseColumn } from '../../services/statistics/figures';
import { openDocument } from '../../services/structure/document';
import { reviewDocument } from '../../services/structure/review';
import { answerAll } from '../../services/structure/suggestions/suggestion';
import { columnCells } from '../../services/table/table';

/** A bar stands for the delimiter. */
const TABLES = [
  'day|shop|amount\n2026-03-01|Bakery|3.20\n2026-03-02|"Garage ""A"""|45\n2026-03-05|Kiosk|(1.80)\nTotal||46.4\n',
  'Konto|4711\r\n\r\nTag|Betrag\r\n|EUR\r\n13.03.26|"2.400,00 €"|\r\n1 Mrz 2026 9:05 pm|-1.150|\r\n|\r\n* Stand: heute\r\n',
  'sep=|\n# note\n```\n1|-.18|1.5E+3\n2|37%|１２\n3|***|10-\n```',
  'name| town\rAnn| "Ayr,\nScotland"\rBo| Oban\rname| town',
  'v\n19,582\n\n""\n$7\n',
];
const PIECES = [
  ...',;\t\n\r"" .-+()#=%$€e09\0\ufeff\u00a0語😀',
  '',
  '',
  '\r\n',
  '\n\n',
  'Total',
  '1e999999',
  ','.repeat(30),
  '9'.repeat(40),
];

const edit = fc.record({ at: fc.nat(160), cut: fc.oneof(fc.nat(2), fc.nat(30)), put: fc.constantFrom(...PIECES) });

const mutatedTable = fc.tuple(fc.constantFrom(...TABLES), fc.array(edit, { maxLength: 6 })).map(([table, edits]) =>
  edits.reduce((text, { at, cut, put }) => {
    const place = at % (text.length + 1);
    return text.slice(0, place) + put + text.slice(place + cut);
  }, table),
);

const input = fc.record({
  content: fc.oneof(
    { arbitrary: mutatedTable, weight: 6 },
    { arbitrary: fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 40, size: 'max' }), weight: 2 },
    fc.uint8Array({ maxLength: 64, size: 'max' }),
    fc.uint8Array({ max: 127, maxLength: 64, size: 'max' }),
  ),
  delimiter: fc.constantFrom(...DELIMITERS),
  verdict: fc.constantFrom('yes', 'yes', 'no'),
  separator: fc.constantFrom(...SEPARATORS),
  order: fc.constantFrom(...DATE_ORDERS),
});

function checkColumn(cells, separator, order) {
  const numbers = cleanColumn(cells, { kind: 'numbers' }, separator);
  assert.ok(numbers.changed.every((row) => isPlainDecimal(numbers.cells[row], separator)));
  const dates = cleanColumn(cells, { kind: 'dates', order }, separator);
  assert.ok(dates.changed.every((row) => /^\d{4}-\d\d-\d\d/.test(dates.cells[row])));
  const { figures, refusal } = analyseColumn(cells, { mode: 'decimal', separator, clean: false });
  assert.ok(refusal || figures.valid + figures.invalid + figures.empty === cells.length);
}

/** Every input ends as a sound table or with a sentence that names why not. `onOutcome` hears which. */
export function readingProperty(onOutcome) {
  return fc.property(input, ({ content, delimiter, verdict, separator, order }) => {
    const intake = decodeBytes(typeof content === 'string' ? Buffer.from(content.replaceAll('|', delimiter)) : content);
    if (intake.fault) return onOutcome(intake.fault.kind);

    const document = openDocument(intake.text, delimiter);
    const repairs = { repairHeadings: true, padRows: true };
    const { suggestions } = reviewDocument(document, {}, repairs);
    const { fault, problems, blocker, table } = reviewDocument(document, answerAll(suggestions, verdict), repairs);
    const sentences = [...suggestions, ...problems].map(({ message, outcome }) => message + outcome);
    assert.doesNotMatch([...sentences, fault && describeFault(fault)].join(), /undefined|NaN|Infinity/);
    if (blocker) {
      assert.ok(fault || problems.some(({ repair }) => repair === null));
      return onOutcome(fault?.kind ?? 'long rows');
    }

    assert.equal(new Set(table.headers).size, table.headers.length);
    assert.ok(table.headers.length <= 24 && table.rows.every((row) => row.length === table.headers.length));
    for (const column of table.headers.keys()) checkColumn(columnCells(table.rows, column), separator, order);
    return onOutcome('table');
  });
}
