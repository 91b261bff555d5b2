import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTick } from '../../hooks/useTick';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { Described } from './Described';
import type { IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  on: boolean;
  onChange(on: boolean): void;
}

/** A switch whose whole row is its target. */
export function SwitchRow({ label, hint, icon, on, onChange }: Props): ReactElement {
  const styles = useStyles();
  const tick = useTick();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={hint}
      style={styles.row}
      onPress={() => {
        tick();
        onChange(!on);
      }}
    >
      <View style={styles.words}>
        <Described icon={icon} title={label} text={hint} />
      </View>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={on ? styles.thumbOn : styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.edge,
    backgroundColor: colors.track,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 16, height: 16, marginStart: 6, borderRadius: 8, backgroundColor: colors.edge },
  thumbOn: { width: 24, height: 24, marginStart: 22, borderRadius: 12, backgroundColor: colors.onPrimary },
}));
