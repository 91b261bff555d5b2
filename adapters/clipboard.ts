import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../services/device/device';

export const clipboard: Clipboard = {
  read: () => getStringAsync(),
  async write(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
  },
};
