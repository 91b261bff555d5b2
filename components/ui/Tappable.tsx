import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION, SIZE } from '../../theme/tokens';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a role, a target large enough for a thumb, and a visible press. */
export function Tappable({ style, role = 'button', ...props }: Props): ReactElement {
  const still = useReducedMotion();
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.dimmed, pressed && !still && styles.shrunk]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  dimmed: { opacity: 0.75 },
  shrunk: { transform: [{ scale: MOTION.pressedScale }] },
});
