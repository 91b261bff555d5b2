import type { Row } from '../table/table';
import { freeName } from '../text/phrases';

export function positionalHeading(index: number): string {
  return `Column ${index + 1}`;
}

/** Trimmed, filled and unique headings. One that the user typed keeps its name at its first place. */
export function repairHeadings(headers: Row): string[] {
  const trimmed = headers.map((header) => header.trim());
  const taken = new Set(trimmed);
  return trimmed.map((header, index) => {
    if (header !== '' && trimmed.indexOf(header) === index) return header;
    const name = freeName(header || positionalHeading(index), taken);
    taken.add(name);
    return name;
  });
}
