import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon?: IconName;
  text: string;
  label?: string;
  /** Makes the chip a switch. */
  on?: boolean;
  onPress(): void;
}

export function Chip({ icon, text, label = text, on, onPress }: Props): ReactElement {
  const styles = useStyles();
  const ink = on ? 'onTint' : 'secondary';
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, on && styles.on]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <AppText kind="control" color={ink} style={styles.text}>
          {text}
        </AppText>
      </View>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { maxWidth: '100%', paddingVertical: 2 },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.tint },
  text: { flexShrink: 1 },
}));
