import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import type { Listed, RecordKind } from '../services/store/records';
import type { Store } from '../services/store/store';
import { useDevice } from './device';
import { libraryActions, type LibraryActions } from './libraryActions';
import { useRequired } from './required';

export type Library = { readonly [Kind in RecordKind]: readonly Listed<Kind>[] };

const LibraryContext = createContext<Library | null>(null);
const ActionsContext = createContext<LibraryActions | null>(null);

interface Props {
  store: Store;
  initial: Library;
  children: ReactNode;
}

export function LibraryProvider({ store, initial, children }: Props): ReactElement {
  const device = useDevice();
  const [library, setLibrary] = useState(initial);
  const [actions] = useState(() => libraryActions(store, device, setLibrary));
  return (
    <ActionsContext value={actions}>
      <LibraryContext value={library}>{children}</LibraryContext>
    </ActionsContext>
  );
}

export function useLibrary(): Library {
  return useRequired(LibraryContext);
}

export function useLibraryActions(): LibraryActions {
  return useRequired(ActionsContext);
}

export function useListed<Kind extends RecordKind>(kind: Kind, id: string): Listed<Kind> | undefined {
  const entries: readonly Listed<Kind>[] = useLibrary()[kind];
  return entries.find((entry) => entry.id === id);
}
