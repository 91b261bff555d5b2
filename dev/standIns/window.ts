import type { Haptics, Shell } from '../../services/device/device';

const nothing = async (): Promise<void> => undefined;

export const haptics: Haptics = { tick: nothing, success: nothing };

export const shell: Shell = {
  async setAppearance(appearance, background) {
    Object.assign(document.documentElement.style, {
      background,
      colorScheme: appearance === 'system' ? 'light dark' : appearance,
    });
  },
  reveal: nothing,
};
