import type { Row } from '../table/table';

export function positionalHeading(index: number): string {
  return `Column ${index + 1}`;
}

/** Trimmed, filled and unique headings. One that the user typed keeps its name at its first place. */
export function repairHeadings(headers: Row): string[] {
  const trimmed = headers.map((header) => header.trim());
  const taken = new Set(trimmed);
  return trimmed.map((header, index) => {
    if (header !== '' && trimmed.indexOf(header) === index) return header;
    const base = header || positionalHeading(index);
    let name = base;
    for (let copy = 2; taken.has(name); copy++) name = `${base} (${copy})`;
    taken.add(name);
    return name;
  });
}
