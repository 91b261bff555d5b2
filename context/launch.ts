import { useEffect, useState } from 'react';
import type { Device } from '../services/device/device';
import type { Settings } from '../services/store/records';
import type { Store } from '../services/store/store';
import { useDevice } from './device';
import type { Library } from './library';

export interface Stored {
  store: Store;
  settings: Settings;
  library: Library;
}

type Launch = { stored: Stored } | { error: unknown } | null;

async function load(device: Device): Promise<Stored> {
  const store = await device.openStore();
  const [settings, source, recipe, report] = await Promise.all([
    store.getSettings(),
    store.list('source'),
    store.list('recipe'),
    store.list('report'),
  ]);
  return { store, settings, library: { source, recipe, report } };
}

/** Opens the store and reads what the first screen needs. `launch` is null until that has ended. */
export function useLaunch(): { launch: Launch; retry: () => void } {
  const device = useDevice();
  const [launch, setLaunch] = useState<Launch>(null);
  const pending = launch === null;
  useEffect(() => {
    if (!pending) return;
    load(device).then(
      (stored) => setLaunch({ stored }),
      (error: unknown) => setLaunch({ error }),
    );
  }, [device, pending]);
  return { launch, retry: () => setLaunch(null) };
}
