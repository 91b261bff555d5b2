import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  shape: 'square' | 'disc';
  tone?: Tone;
}

/** An icon on a tinted ground: a small square for rows, a large disc for empty states. */
export function IconBadge({ icon, shape, tone = 'info' }: Props): ReactElement {
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.badge, styles[shape], { backgroundColor: useColors()[ground] }]}>
      <Icon name={icon} size={shape === 'disc' ? 32 : 20} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  square: { width: 40, height: 40, borderRadius: RADIUS.card },
  disc: { width: 72, height: 72, borderRadius: 36 },
});
