import { useDevice } from '../context/device';
import { unheeded } from '../services/device/failure';

/** The haptic tick of a choice. */
export function useTick(): () => void {
  const { haptics } = useDevice();
  return () => unheeded(haptics.tick());
}
