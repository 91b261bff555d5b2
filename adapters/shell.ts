import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Shell } from '../services/device/device';
import { unheeded } from '../services/device/failure';

// The splash screen stays until the Library and the chosen appearance are loaded.
unheeded(preventAutoHideAsync());

export const shell: Shell = {
  async setAppearance(appearance, background) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    await setBackgroundColorAsync(background);
  },
  reveal: () => hideAsync(),
};
