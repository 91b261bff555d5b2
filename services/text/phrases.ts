import { excerpt } from './visible';

/** A count as the app writes it in every locale: 1,204. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** Rounds up, so that a size just over a limit never reads as the limit itself. */
export function formatSize(bytes: number): string {
  if (bytes < 1024) return countOf(bytes, 'byte');
  const tenths = Math.ceil((bytes * 10) / 1024);
  return `${formatCount(Math.floor(tenths / 10))}${tenths % 10 ? `.${tenths % 10}` : ''} KiB`;
}

/** A user's text inside a sentence: short, on one line and in quotes. */
export function quoted(text: string): string {
  return `"${excerpt(text, 40)}"`;
}

export function listOf(items: readonly string[], joiner: string = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${joiner} ${items[items.length - 1]}`;
}

const LINES_NAMED = 5;

/** "line 4", "lines 4 and 9", or the first few and how many more. */
export function lineList(lines: readonly number[]): string {
  const named = lines.slice(0, LINES_NAMED).map(String);
  if (lines.length > LINES_NAMED) named.push(`${formatCount(lines.length - LINES_NAMED)} more`);
  return `${lines.length === 1 ? 'line' : 'lines'} ${listOf(named)}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The name itself or, where it is taken, the first free one of "name (2)", "name (3)" and so on. */
export function freeName(wanted: string, taken: ReadonlySet<string>): string {
  let name = wanted;
  for (let copy = 2; taken.has(name); copy++) name = `${wanted} (${copy})`;
  return name;
}
