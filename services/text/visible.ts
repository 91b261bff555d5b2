const CONTROL_PICTURES = 0x2400;
const HIDDEN = /\r\n|[\u0000-\u001f\u007f-\u009f\u2028\u2029\u202a-\u202e\u2066-\u2069\ufeff]/g;
const LINE_BREAK = /^[\r\n\u2028\u2029]/;

function picture(mark: string): string {
  if (LINE_BREAK.test(mark)) return '↵';
  if (mark === '\t') return '⇥';
  const code = mark.charCodeAt(0);
  if (code < 0x20) return String.fromCharCode(CONTROL_PICTURES + code);
  return `‹${code.toString(16).toUpperCase().padStart(4, '0')}›`;
}

/** The start of a text, never cut inside a surrogate pair. */
export function startOf(text: string, length: number): string {
  const last = text.charCodeAt(length - 1);
  return text.substring(0, last >= 0xd800 && last <= 0xdbff ? length - 1 : length);
}

export function clip(text: string, length: number): string {
  return text.length > length ? `${startOf(text, length)}…` : text;
}

/** One short line, with line breaks and control characters drawn as signs. */
export function excerpt(text: string, length: number): string {
  return clip(text, length).replace(HIDDEN, picture);
}

/** Draws spaces at either edge as dots. */
function markEdges(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && text[start] === ' ') start++;
  while (end > start && text[end - 1] === ' ') end--;
  if (end - start === text.length) return text;
  return '·'.repeat(start) + text.substring(start, end) + '·'.repeat(text.length - end);
}

/** A cell on one line, with everything in it visible. */
export function cellExcerpt(text: string, length: number): string {
  return markEdges(excerpt(text, length));
}

/** A text over several lines: line breaks stay, and other control characters become signs. */
function visibleBlock(text: string): string {
  return text.replace(HIDDEN, (mark) => (LINE_BREAK.test(mark) ? '\n' : picture(mark)));
}

/** Long enough for the longest exact figure. One cell may hold 256 KiB, which would fill a hundred pages. */
export const LONGEST_BLOCK = 2100;

/** A value in a report or a list, on as many lines as it needs. */
export function valueBlock(text: string, length: number = LONGEST_BLOCK): string {
  return markEdges(visibleBlock(clip(text, length)));
}
