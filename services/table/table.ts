export type Row = readonly string[];

/** Every row is as wide as the headings. Cells are always text, exactly as typed. */
export interface Table {
  readonly headers: Row;
  readonly rows: readonly Row[];
}

export function columnCells(rows: readonly Row[], column: number): string[] {
  return rows.map((row) => row[column]);
}
