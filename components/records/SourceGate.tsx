import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useLibraryActions, useListed } from '../../context/library';
import type { Failure } from '../../services/device/failure';
import { isDamaged, type Source } from '../../services/store/records';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/Notice';
import { Unavailable } from './Unavailable';

/** Loads the Source that the route names, and stands in for the screen until it is there. */
export function SourceGate({ children }: { children(source: Source): ReactElement }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { heldSource, openSource } = useLibraryActions();
  const entry = useListed('source', id);
  const [loaded, setLoaded] = useState(() => heldSource(id));
  const [failure, setFailure] = useState<Failure | null>(null);
  // The Library's entry has the current name.
  const source = useMemo(
    () => (loaded?.id === id && entry && !isDamaged(entry) ? { ...loaded, ...entry } : null),
    [loaded, id, entry],
  );

  const pending = source === null && failure === null;
  useEffect(() => {
    if (pending) openSource(id).then(setLoaded, setFailure);
  }, [pending, openSource, id]);

  if (!entry || isDamaged(entry)) return <Unavailable kind="source" entry={entry} />;
  if (source) return children(source);
  return (
    <Screen
      title={entry.name}
      actions={failure && <Button label="Try again" size="main" onPress={() => setFailure(null)} />}
    >
      <FailureNotice failure={failure} />
    </Screen>
  );
}
