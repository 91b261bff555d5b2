import { isEmptyCell, type Mode, type Separator } from '../decimal/grammar';
import { compareKeys, decimalKey, textKey, type OrderKey } from '../order/order';
import { readNumbers, type Numbers } from './numbers';

/** Stands for a figure that does not exist, such as the mean of no values. */
export const NO_FIGURE = '—';

export interface ValueCount {
  readonly value: string;
  readonly count: number;
}

/** The figures that take no arithmetic. */
export interface Summary {
  readonly total: number;
  readonly empty: number;
  readonly invalid: number;
  readonly zero: number;
  readonly valid: number;
  readonly distinct: number;
  readonly min: string;
  readonly max: string;
  readonly topValues: readonly ValueCount[];
}

const TOP_VALUES = 10;

function tally(cells: readonly string[], mode: Mode): Map<string, number> {
  const counts = new Map<string, number>();
  for (const cell of cells) {
    if (!isEmptyCell(cell, mode)) counts.set(cell, (counts.get(cell) ?? 0) + 1);
  }
  return counts;
}

/** By count, and by first appearance among equals. */
function commonest(counts: Map<string, number>): ValueCount[] {
  const top: ValueCount[] = [];
  counts.forEach((count, value) => {
    let place = top.length;
    while (place > 0 && top[place - 1].count < count) place--;
    if (place >= TOP_VALUES) return;
    top.splice(place, 0, { value, count });
    top.splice(TOP_VALUES);
  });
  return top;
}

function rangeOf(values: readonly string[], keyOf: (value: string) => OrderKey): { min: string; max: string } {
  if (values.length === 0) return { min: NO_FIGURE, max: NO_FIGURE };
  const keys = values.map(keyOf);
  let min = 0;
  let max = 0;
  keys.forEach((key, index) => {
    if (compareKeys(key, keys[min]) < 0) min = index;
    else if (compareKeys(key, keys[max]) > 0) max = index;
  });
  return { min: values[min], max: values[max] };
}

export function summarise(
  cells: readonly string[],
  mode: Mode,
  separator: Separator,
): { summary: Summary; numbers: Numbers } {
  const counts = tally(cells, mode);
  const numbers = readNumbers(mode === 'decimal' ? cells : [], separator);
  const { values, invalidRows } = numbers;
  const valid = mode === 'decimal' ? values.length : cells.filter((cell) => !isEmptyCell(cell, mode)).length;
  const summary = {
    total: cells.length,
    empty: cells.length - valid - invalidRows.length,
    invalid: invalidRows.length,
    zero: values.filter((value) => value === '0').length,
    valid,
    distinct: counts.size,
    ...(mode === 'decimal' ? rangeOf(values, decimalKey) : rangeOf([...counts.keys()], textKey)),
    topValues: commonest(counts),
  };
  return { summary, numbers };
}
