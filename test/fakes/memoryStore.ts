import { DEFAULT_SETTINGS, summaryOf } from '../../services/store/records';
import type { Store } from '../../services/store/store';

const copy = (value) => JSON.parse(JSON.stringify(value));

export function memoryStore(): Store {
  const tables = { source: new Map(), recipe: new Map(), report: new Map() };
  const settings = { ...DEFAULT_SETTINGS };
  return {
    async list(kind) {
      const records = [...tables[kind].values()].sort((left, right) => right.createdAt.localeCompare(left.createdAt));
      return copy(kind === 'source' ? records.map(summaryOf) : records);
    },
    getSource: async (id) => copy(tables.source.get(id) ?? null),
    async add(kind, record) {
      if (tables[kind].has(record.id)) throw new Error('That id is taken.');
      tables[kind].set(record.id, copy(record));
    },
    async rename(kind, id, name) {
      if (tables[kind].has(id)) tables[kind].get(id).name = name;
    },
    async remove(kind, id) {
      tables[kind].delete(id);
    },
    getSettings: async () => copy(settings),
    async setSetting(key, value) {
      settings[key] = value;
    },
  };
}
