import type { Device } from '../services/device/device';
import { explained, unheeded } from '../services/device/failure';
import {
  isDamaged,
  summaryOf,
  type Listed,
  type RecordKind,
  type Records,
  type Source,
  type Stamp,
} from '../services/store/records';
import type { Renamable, Store } from '../services/store/store';
import type { Library } from './library';

type Unsaved<Kind extends RecordKind> = Omit<Records[Kind], keyof Stamp>;

/** The one way to change records. The Library shows a change only after its write has ended. */
export interface LibraryActions {
  /** Returns the new record's id. */
  save<Kind extends RecordKind>(kind: Kind, fields: Unsaved<Kind>): Promise<string>;
  rename(kind: Renamable, id: string, name: string): Promise<void>;
  remove(kind: RecordKind, id: string): Promise<void>;
  /** Null for a Source that turns out to be gone or damaged. The Library then lists it as such. */
  openSource(id: string): Promise<Source | null>;
  /** The Source, if it is the one last opened. Its screens share that one copy. */
  heldSource(id: string): Source | null;
}

export function libraryActions(
  store: Store,
  device: Device,
  setLibrary: (change: (library: Library) => Library) => void,
): LibraryActions {
  let held: Source | null = null;

  function replace(kind: RecordKind, id: string, by: (entry: Listed<RecordKind>) => Listed<RecordKind>[]): void {
    setLibrary((library) => ({
      ...library,
      [kind]: library[kind].flatMap((entry) => (entry.id === id ? by(entry) : [entry])),
    }));
  }

  async function add<Kind extends RecordKind>(kind: Kind, fields: Unsaved<Kind>): Promise<Records[RecordKind]> {
    const record = { ...fields, id: device.ids.next(), createdAt: new Date().toISOString() } as Records[Kind];
    await store.add(kind, record);
    return record;
  }

  return {
    async save(kind, fields) {
      const record = await explained(add(kind, fields), 'Could not save. Free some storage and try again.');
      if ('rows' in record) held = record;
      const entry = 'rows' in record ? summaryOf(record) : record;
      setLibrary((library) => ({ ...library, [kind]: [entry, ...library[kind]] }));
      unheeded(device.haptics.success());
      return record.id;
    },
    async rename(kind, id, name) {
      await explained(store.rename(kind, id, name), 'Could not rename. Free some storage and try again.');
      replace(kind, id, (entry) => [{ ...entry, name }]);
    },
    async remove(kind, id) {
      await explained(store.remove(kind, id), 'Could not delete. Try again.');
      if (held?.id === id) held = null;
      replace(kind, id, () => []);
    },
    async openSource(id) {
      const found = await explained(store.getSource(id), 'Could not open this table.');
      if (found && !isDamaged(found)) return (held = found);
      replace('source', id, () => (found ? [found] : []));
      return null;
    },
    heldSource: (id) => (held?.id === id ? held : null),
  };
}
