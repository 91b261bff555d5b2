import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../../context/device';
import { useHandOver } from '../../context/handoff';
import { loadFile } from '../../services/csv/intake';

/** Opens Import for each file that the user opens with the app. */
export function useInbox(): void {
  const { inbox } = useDevice();
  const handOver = useHandOver();
  useEffect(
    () => inbox.subscribe(async (file) => router.push(`/import?file=${handOver('file', await loadFile(file))}`)),
    [inbox, handOver],
  );
}
