import * as v from 'valibot';
import { DATE_ORDERS } from '../cleaning/dates';
import { DELIMITERS } from '../csv/delimiter';
import { MODES, SEPARATORS } from '../decimal/grammar';
import { OPERATORS } from '../shaping/filter';
import { GROUP_ORDERS } from '../shaping/totals';
import { APPEARANCES, DEFAULT_SETTINGS, type Recipe } from './records';

const text = v.string();
const texts = v.array(text);
const flag = v.boolean();
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const mode = v.picklist(MODES);
const stamp = { id: text, createdAt: text };

function isRow(row: unknown): row is string[] {
  return Array.isArray(row) && row.every((cell) => typeof cell === 'string');
}

export const sourceSummarySchema = v.object({
  ...stamp,
  name: text,
  origin: v.picklist(['file', 'paste']),
  rowCount: count,
  colCount: count,
  byteCount: count,
  headers: v.custom<string[]>(isRow),
});

export const sourceSchema = v.pipe(
  v.object({
    ...sourceSummarySchema.entries,
    delimiter: v.picklist(DELIMITERS),
    reading: v.object({
      startLine: v.nullable(count),
      noHeadings: flag,
      firstDataLine: v.nullable(count),
      lastDataLine: v.nullable(count),
      skipLines: v.array(count),
      dropEmptyRows: flag,
      trimValues: flag,
      trailingDelimiter: flag,
    }),
    repairedHeadings: flag,
    padded: flag,
    // Checked in place: a schema per cell would copy all 24,000 of them.
    rows: v.custom<string[][]>((rows) => Array.isArray(rows) && rows.every(isRow)),
    rawText: text,
  }),
  v.check(
    ({ headers, rows, rowCount }) => rows.length === rowCount && rows.every((row) => row.length === headers.length),
  ),
);

function columnsExist({ schema, cleaning, filter, sort, columns, totals }: Recipe): boolean {
  const used = [...cleaning, ...filter.conditions, ...sort].map(({ col }) => col);
  return [...used, ...columns.map(({ sourceIndex }) => sourceIndex), totals?.by ?? 0, totals?.of ?? 0].every(
    (col) => col < schema.length,
  );
}

export const recipeSchema = v.pipe(
  v.object({
    ...stamp,
    name: text,
    schema: texts,
    cleaning: v.array(
      v.variant('kind', [
        v.object({ kind: v.literal('numbers'), col: count }),
        v.object({ kind: v.literal('dates'), col: count, order: v.picklist(DATE_ORDERS) }),
      ]),
    ),
    filter: v.object({
      match: v.picklist(['all', 'any']),
      conditions: v.array(v.object({ col: count, op: v.picklist(OPERATORS), value: text, mode, ignoreCase: flag })),
    }),
    sort: v.array(v.object({ col: count, dir: v.picklist(['asc', 'desc']), mode })),
    columns: v.array(v.object({ sourceIndex: count, outName: text })),
    dedupe: flag,
    totals: v.nullable(v.object({ by: count, byMonth: flag, of: v.nullable(count), order: v.picklist(GROUP_ORDERS) })),
    decimalSep: v.nullable(v.picklist(SEPARATORS)),
  }),
  v.check((recipe) => columnsExist(recipe)),
);

export const reportSchema = v.object({
  ...stamp,
  ...v.entriesFromList(['title', 'sourceName', 'columnName'], text),
  mode,
  decimalSep: v.picklist(SEPARATORS),
  ...v.entriesFromList(['total', 'empty', 'invalid', 'zero', 'valid', 'distinct'], count),
  ...v.entriesFromList(['sum', 'mean', 'min', 'max', 'q1', 'median', 'q3', 'stdDev'], text),
  histogram: v.array(v.object({ from: text, to: text, count })),
  topValues: v.array(v.object({ value: text, count })),
  ...v.entriesFromList(['sampleValues', 'notes', 'flaws', 'steps'], texts),
});

/** A setting that is missing or damaged has its default. */
export const settingsSchema = v.object({
  formulaProtection: v.fallback(flag, DEFAULT_SETTINGS.formulaProtection),
  appearance: v.fallback(v.picklist(APPEARANCES), DEFAULT_SETTINGS.appearance),
});
