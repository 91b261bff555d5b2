import { twoDigits } from '../text/time';
import { monthNumber } from './months';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export const DATE_ORDER_NAMES: Record<DateOrder, string> = {
  dmy: 'day, month, year',
  mdy: 'month, day, year',
  ymd: 'year, month, day',
};

const FIRST_SHORT_YEAR = 1969;

export const SHORT_YEAR_RULE = `A two-digit year is read as ${FIRST_SHORT_YEAR} to ${FIRST_SHORT_YEAR + 99}.`;

const MAX_LENGTH = 100;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]? +/i;
const TIME = /(?:T|,? +(?:at +)?)(\d\d?)(:\d\d(?::\d\d(?:[.,]\d+)?)?)(?:\s?([ap])\.?m\b\.?)?(.*)$/i;
const GAP = /(?: de |[-/.,' 年月日년월일])+/;
const COMPACT: Record<DateOrder, RegExp> = {
  dmy: /^(\d\d)(\d\d)((?:19|20)\d\d)$/,
  mdy: /^(\d\d)(\d\d)((?:19|20)\d\d)$/,
  ymd: /^((?:19|20)\d\d)(\d\d)(\d\d)$/,
};
const JOINED_BY_MONTH = /^(\d+)([a-z]{3})(\d+)$/i;
const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:$|[T ]\d\d:)/;

function exists(year: number, month: number, day: number): boolean {
  const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return day >= 1 && day <= [31, leap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
}

/** The YYYY-MM of a cell that is a YYYY-MM-DD date, with or without a time. */
export function isoMonth(cell: string): string | null {
  const parts = ISO.exec(cell.trim());
  return parts && exists(Number(parts[1]), Number(parts[2]), Number(parts[3])) ? `${parts[1]}-${parts[2]}` : null;
}

function readDay(text: string, order: DateOrder): string | null {
  const parts =
    (COMPACT[order].exec(text) ?? JOINED_BY_MONTH.exec(text))?.slice(1) ?? text.replace(/[.日일]$/, '').split(GAP);
  // A single dash makes a range, as in `Feb 13-18`.
  if (parts.length !== 3 || text.split('-').length === 2) return null;
  const [yearText, monthText, dayText] = ['y', 'm', 'd'].map((part) => parts[order.indexOf(part)]);
  if (!/^(?:[1-9]\d)?\d\d$/.test(yearText) || !/^\d\d?(?:st|nd|rd|th|er)?$/.test(dayText)) return null;

  const typed = Number(yearText);
  const year = yearText.length === 4 ? typed : typed + (typed + 1900 < FIRST_SHORT_YEAR ? 2000 : 1900);
  const month = /^\d\d?$/.test(monthText) ? Number(monthText) : monthNumber(monthText);
  const day = parseInt(dayText, 10);
  return month !== null && exists(year, month, day) ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : null;
}

/** A cell as YYYY-MM-DD, or null. A time after the date is kept, on the 24-hour clock so that it sorts too. */
export function readDate(cell: string, order: DateOrder): string | null {
  const text = cell.trim().replace(WEEKDAY, '');
  if (text.length > MAX_LENGTH) return null;
  const time = TIME.exec(text);
  if (isoMonth(cell) !== null && !time?.[3]) return cell;
  const day = readDay(time ? text.substring(0, time.index) : text, order);
  if (day === null || !time) return day;

  const [, hourText, minutes, half, zone] = time;
  const typed = Number(hourText);
  if (typed > (half ? 12 : 24)) return null;
  const hour = half ? (typed % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : typed;
  return `${day} ${twoDigits(hour)}${minutes}${zone}`;
}

/** The order to start on: the only one that reads every date in the column. */
export function provenDateOrder(cells: readonly string[]): DateOrder | null {
  let possible: readonly DateOrder[] = DATE_ORDERS;
  for (const cell of new Set(cells)) {
    const fitting = DATE_ORDERS.filter((order) => readDate(cell, order) !== null);
    if (fitting.length > 0) possible = possible.filter((order) => fitting.includes(order));
  }
  return possible.length === 1 ? possible[0] : null;
}

export function isDate(cell: string): boolean {
  return DATE_ORDERS.some((order) => readDate(cell, order) !== null);
}
