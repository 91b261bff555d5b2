import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../services/device/device';

/** Android's own haptics need no VIBRATE permission. */
export const haptics: Haptics =
  Platform.OS === 'android'
    ? {
        tick: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
        success: () => performAndroidHapticsAsync(AndroidHaptics.Confirm),
      }
    : { tick: () => selectionAsync(), success: () => notificationAsync(NotificationFeedbackType.Success) };
