import { blankPlan } from '../services/shaping/plan';
import { analyseColumn } from '../services/statistics/figures';
import { PLAIN_READING } from '../services/structure/options';

const CREATED = '2026-03-01T10:00:00.000Z';

/** A table from lines whose cells are joined by bars. */
export function tableOf(heading, ...lines) {
  return { headers: heading.split('|'), rows: lines.map((line) => line.split('|')) };
}

const SHOPPING = tableOf('shop|amount', 'Bakery|3.20', 'Garage|45', 'Kiosk|1.80');

export function sourceOf(table = SHOPPING, fields = {}) {
  const rawText = [table.headers, ...table.rows].map((row) => row.join(';')).join('\n');
  return {
    id: 's1',
    createdAt: CREATED,
    name: 'March',
    origin: 'file',
    rawText,
    byteCount: rawText.length,
    delimiter: ';',
    reading: PLAIN_READING,
    repairedHeadings: false,
    padded: false,
    ...table,
    rowCount: table.rows.length,
    colCount: table.headers.length,
    ...fields,
  };
}

export function recipeOf(fields = {}, schema = SHOPPING.headers) {
  return { id: 'c1', createdAt: CREATED, name: 'Monthly', schema, ...blankPlan(schema), ...fields };
}

export function figuresOf(cells, mode = 'decimal', separator = '.', clean = false) {
  return analyseColumn(cells, { mode, separator, clean }).figures;
}

export function reportOf(cells = ['3.20', '45', '1.80'], fields = {}) {
  const { mode = 'decimal', decimalSep = '.' } = fields;
  const names = { title: 'Spending', sourceName: 'March', columnName: 'amount' };
  return {
    id: 'r1',
    createdAt: CREATED,
    ...names,
    mode,
    decimalSep,
    steps: [],
    ...figuresOf(cells, mode, decimalSep),
    ...fields,
  };
}

export function condition(col, op, value = '', mode = 'text', ignoreCase = false) {
  return { col, op, value, mode, ignoreCase };
}
