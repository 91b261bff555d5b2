import type { Damaged, Listed, RecordKind, Records, Settings, Source } from './records';

/** Reports are missing here on purpose: nothing can change one. */
export type Renamable = 'source' | 'recipe';

/** Every write has ended, whole, when its promise resolves. */
export interface Store {
  /** Newest first. */
  list<Kind extends RecordKind>(kind: Kind): Promise<Listed<Kind>[]>;
  getSource(id: string): Promise<Source | Damaged | null>;
  /** Rejects an id that is already stored. */
  add<Kind extends RecordKind>(kind: Kind, record: Records[Kind]): Promise<void>;
  rename(kind: Renamable, id: string, name: string): Promise<void>;
  remove(kind: RecordKind, id: string): Promise<void>;
  getSettings(): Promise<Settings>;
  setSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): Promise<void>;
}

/** The database was written by a later version of the app. It is left untouched. */
export class NewerStoreError extends Error {}
