import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { explained } from '../services/device/failure';
import type { Settings } from '../services/store/records';
import type { Store } from '../services/store/store';
import { useRequired } from './required';

interface SettingsState {
  settings: Settings;
  change: Store['setSetting'];
}

const SettingsContext = createContext<SettingsState | null>(null);

interface Props {
  store: Store;
  initial: Settings;
  children: ReactNode;
}

export function SettingsProvider({ store, initial, children }: Props): ReactElement {
  const [settings, setSettings] = useState(initial);
  const change: Store['setSetting'] = async (key, value) => {
    await explained(store.setSetting(key, value), 'Could not save the setting. Free some storage and try again.');
    setSettings((current) => ({ ...current, [key]: value }));
  };
  return <SettingsContext value={{ settings, change }}>{children}</SettingsContext>;
}

export function useSettings(): SettingsState {
  return useRequired(SettingsContext);
}
