import type { Delimiter } from '../csv/delimiter';
import type { Mode, Separator } from '../decimal/grammar';
import type { Plan } from '../shaping/plan';
import type { Figures } from '../statistics/figures';
import type { ReadingOptions } from '../structure/options';
import type { Row, Table } from '../table/table';

export interface Stamp {
  readonly id: string;
  /** An ISO date and time. */
  readonly createdAt: string;
}

/** A Source as lists show it, without its rows and raw text. */
export interface SourceSummary extends Stamp {
  readonly name: string;
  readonly origin: 'file' | 'paste';
  readonly rowCount: number;
  readonly colCount: number;
  readonly byteCount: number;
  readonly headers: Row;
}

export interface Source extends SourceSummary, Table {
  readonly delimiter: Delimiter;
  readonly reading: ReadingOptions;
  readonly repairedHeadings: boolean;
  readonly padded: boolean;
  readonly rawText: string;
}

export interface Recipe extends Stamp, Plan {
  readonly name: string;
  /** The exact headings that a Source needs, in order. */
  readonly schema: Row;
}

export interface Report extends Stamp, Figures {
  readonly title: string;
  readonly sourceName: string;
  readonly columnName: string;
  readonly mode: Mode;
  readonly decimalSep: Separator;
  /** The shaping that led to the column, as sentences. */
  readonly steps: readonly string[];
}

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  readonly formulaProtection: boolean;
  readonly appearance: Appearance;
}

export const DEFAULT_SETTINGS: Settings = { formulaProtection: true, appearance: 'system' };

export interface Records {
  source: Source;
  recipe: Recipe;
  report: Report;
}

export type RecordKind = keyof Records;

/** What a list holds of each kind of record. */
export interface Listings {
  source: SourceSummary;
  recipe: Recipe;
  report: Report;
}

/** A stored record that cannot be read. It can only be deleted. */
export interface Damaged {
  readonly id: string;
  readonly damaged: true;
  readonly name: string | null;
}

export type Listed<Kind extends RecordKind> = Listings[Kind] | Damaged;

export function isDamaged(entry: object): entry is Damaged {
  return 'damaged' in entry;
}

export function summaryOf({
  id,
  createdAt,
  name,
  origin,
  rowCount,
  colCount,
  byteCount,
  headers,
}: Source): SourceSummary {
  return { id, createdAt, name, origin, rowCount, colCount, byteCount, headers };
}

export function nameOf(entry: Listed<RecordKind>): string {
  return 'title' in entry ? entry.title : (entry.name ?? 'Unreadable record');
}
