const PLACEHOLDER = /^(|[-–—.*?_:x/]+|#?n\/?a|n\.a\.|nan|null|nil|none|\\n)$/i;

/** Whether a cell is empty, or holds one of the usual marks for "no value". */
export function isMissing(cell: string): boolean {
  return PLACEHOLDER.test(cell.trim());
}
