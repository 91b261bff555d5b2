import type { Library } from '../../context/library';
import { nameOf, type Listed, type RecordKind } from '../../services/store/records';
import { foldCase } from '../../services/text/foldCase';

const KINDS: readonly RecordKind[] = ['source', 'recipe', 'report'];

export const SHELVES = ['all', ...KINDS] as const;

export type Shelf = (typeof SHELVES)[number];

export interface RecordLine {
  type: 'record';
  key: string;
  kind: RecordKind;
  entry: Listed<RecordKind>;
}

export type LibraryLine =
  | RecordLine
  | { type: 'title'; key: string; kind: RecordKind; count: number }
  | { type: 'hint'; key: string; text: string };

const HOW_TO_MAKE: Record<RecordKind, string> = {
  source: 'No sources yet. Import a file or paste text.',
  recipe: 'No recipes yet. Save a shaping to run it again on next month’s file.',
  report: 'No reports yet. Save the statistics of a column to keep them or share a PDF.',
};

/** The Library as one list. A search leaves out the sections in which it finds nothing. */
export function libraryLines(library: Library, shelf: Shelf, query: string): LibraryLine[] {
  const wanted = foldCase(query.trim());
  return KINDS.filter((kind) => shelf === 'all' || shelf === kind).flatMap((kind): LibraryLine[] => {
    const all: readonly Listed<RecordKind>[] = library[kind];
    const entries = wanted === '' ? all : all.filter((entry) => foldCase(nameOf(entry)).includes(wanted));
    const title: LibraryLine = { type: 'title', key: kind, kind, count: entries.length };
    if (entries.length > 0)
      return [title, ...entries.map((entry): LibraryLine => ({ type: 'record', key: entry.id, kind, entry }))];
    return wanted === '' ? [title, { type: 'hint', key: `no ${kind}`, text: HOW_TO_MAKE[kind] }] : [];
  });
}

export function isEmptyLibrary(library: Library): boolean {
  return KINDS.every((kind) => library[kind].length === 0);
}
