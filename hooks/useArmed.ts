import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { MOTION } from '../theme/tokens';

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });

/** A style that ignores touches for a moment, so that a double tap cannot hit the button that its first tap brought up. */
export function useArmed(): ViewStyle | null {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), MOTION.doubleTap);
    return () => clearTimeout(timer);
  }, []);
  return armed ? null : styles.deaf;
}
