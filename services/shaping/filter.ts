import { isEmptyCell, readDecimal, SEPARATOR_NAMES, type Mode, type Separator } from '../decimal/grammar';
import { cellKey, compareKeys } from '../order/order';
import type { Row } from '../table/table';
import { foldCase } from '../text/foldCase';
import { quoted } from '../text/phrases';
import { excerpt } from '../text/visible';

export const OPERATORS = [
  'eq',
  'ne',
  'contains',
  'not-contains',
  'empty',
  'not-empty',
  'gt',
  'lt',
  'ge',
  'le',
] as const;

export type Operator = (typeof OPERATORS)[number];

export const OPERATOR_NAMES: Record<Operator, string> = {
  eq: 'equals',
  ne: 'does not equal',
  contains: 'contains',
  'not-contains': 'does not contain',
  empty: 'is empty',
  'not-empty': 'is not empty',
  gt: '>',
  lt: '<',
  ge: '≥',
  le: '≤',
};

export interface Condition {
  readonly col: number;
  readonly op: Operator;
  readonly value: string;
  readonly mode: Mode;
  readonly ignoreCase: boolean;
}

export interface Filter {
  readonly match: 'all' | 'any';
  readonly conditions: readonly Condition[];
}

export function takesValue(op: Operator): boolean {
  return op !== 'empty' && op !== 'not-empty';
}

export function operatorsFor(mode: Mode): readonly Operator[] {
  return mode === 'text' ? OPERATORS : OPERATORS.filter((op) => op !== 'contains' && op !== 'not-contains');
}

export function conditionError({ op, value, mode }: Condition, separator: Separator): string | null {
  if (!operatorsFor(mode).includes(op)) return `"${OPERATOR_NAMES[op]}" works in Text mode only.`;
  if (mode === 'text' || !takesValue(op) || readDecimal(value, separator) !== null) return null;
  return `Enter a number such as -12${separator}5, with a decimal ${SEPARATOR_NAMES[separator]} and no grouping.`;
}

const ACCEPTS = {
  eq: (order: number): boolean => order === 0,
  ne: (order: number): boolean => order !== 0,
  gt: (order: number): boolean => order > 0,
  lt: (order: number): boolean => order < 0,
  ge: (order: number): boolean => order >= 0,
  le: (order: number): boolean => order <= 0,
};

function cellTest(op: Operator, value: string, mode: Mode, separator: Separator): (cell: string) => boolean {
  if (op === 'empty' || op === 'not-empty') return (cell) => isEmptyCell(cell, mode) === (op === 'empty');
  if (op === 'contains' || op === 'not-contains') return (cell) => cell.includes(value) === (op === 'contains');
  const accepts = ACCEPTS[op];
  const wanted = cellKey(value, mode, separator);
  return (cell) => {
    const key = cellKey(cell, mode, separator);
    return key !== null && wanted !== null && accepts(compareKeys(key, wanted));
  };
}

function rowTest({ col, op, value, mode, ignoreCase }: Condition, separator: Separator): (row: Row) => boolean {
  const folds = ignoreCase && mode === 'text';
  const test = cellTest(op, folds ? foldCase(value) : value, mode, separator);
  return (row) => test(folds ? foldCase(row[col]) : row[col]);
}

export function filterRows(rows: readonly Row[], { match, conditions }: Filter, separator: Separator): readonly Row[] {
  const tests = conditions.map((condition) => rowTest(condition, separator));
  if (match === 'any' && tests.length > 0) return rows.filter((row) => tests.some((test) => test(row)));
  return tests.reduce((kept, test) => kept.filter(test), rows);
}

function describeCondition({ col, op, value, mode, ignoreCase }: Condition, headers: Row): string {
  const test = `${quoted(headers[col])} ${OPERATOR_NAMES[op]}`;
  if (!takesValue(op)) return test;
  if (mode === 'decimal') return `${test} ${excerpt(value.trim(), 40)}`;
  return `${test} ${quoted(value)}${ignoreCase ? ' (ignoring case)' : ''}`;
}

export function describeFilter({ match, conditions }: Filter, headers: Row): string {
  const parts = conditions.map((condition) => describeCondition(condition, headers));
  return `Keep rows where ${parts.join(match === 'all' ? ' and ' : ' or ')}.`;
}
