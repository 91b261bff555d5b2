import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import type { LoadedFile } from '../services/csv/intake';
import type { Ids } from '../services/device/device';
import type { Plan } from '../services/shaping/plan';
import type { Source } from '../services/store/records';
import type { ReviewProgress } from '../services/structure/review';
import type { Table } from '../services/table/table';
import { useDevice } from './device';
import { useRequired } from './required';

/** What one screen passes to the next. It stays in memory, and the route carries only its id. */
export interface Handoffs {
  file: LoadedFile;
  review: Pick<Source, 'name' | 'origin' | 'byteCount'> & {
    progress: ReviewProgress;
    /** Import keeps the progress, so that going back to it loses no answer. */
    onProgress(progress: ReviewProgress): void;
  };
  draft: {
    plan: Plan;
    recipeName?: string;
    fromShaping?: boolean;
    /** Takes a change back to the screen that the draft came from. */
    onChange?: (change: Partial<Plan>) => void;
  };
  rows: { title: string; column: number; table: Table; indexes: readonly number[] };
}

interface Desk {
  put<Kind extends keyof Handoffs>(kind: Kind, value: Handoffs[Kind]): string;
  get<Kind extends keyof Handoffs>(kind: Kind, id: string | undefined): Handoffs[Kind] | null;
}

/** Only the latest of each kind is kept. A screen that is open holds on to its own. */
function createDesk(ids: Ids): Desk {
  const values: Partial<Handoffs> = {};
  const latest = new Map<keyof Handoffs, string>();
  return {
    put(kind, value) {
      const id = ids.next();
      values[kind] = value;
      latest.set(kind, id);
      return id;
    },
    get: (kind, id) => (latest.get(kind) === id ? (values[kind] ?? null) : null),
  };
}

const DeskContext = createContext<Desk | null>(null);

export function HandoffProvider({ children }: { children: ReactNode }): ReactElement {
  const { ids } = useDevice();
  const [desk] = useState(() => createDesk(ids));
  return <DeskContext value={desk}>{children}</DeskContext>;
}

export function useHandOver(): Desk['put'] {
  return useRequired(DeskContext).put;
}

/** Null where nothing was handed over, as after a restart. */
export function useHandoff<Kind extends keyof Handoffs>(kind: Kind, id: string | undefined): Handoffs[Kind] | null {
  const desk = useRequired(DeskContext);
  return useState(() => desk.get(kind, id))[0];
}
