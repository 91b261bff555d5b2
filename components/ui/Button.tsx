import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { InButtonRow } from '../layout/ButtonRow';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const LOOKS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  tonal: { ground: 'tint', ink: 'onTint' },
  quiet: { ground: 'track', ink: 'text' },
  danger: { ground: 'errorTint', ink: 'error' },
  disabled: { ground: 'track', ink: 'muted' },
} as const satisfies Record<string, { ground: ColorName; ink: ColorName }>;

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  /** A `stacked` button is as high as a main one, with its icon above the label so that three fit in a row. */
  size?: 'main' | 'stacked' | 'regular' | 'small';
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  look = 'primary',
  size = 'regular',
  disabled = false,
}: Props): ReactElement {
  const colors = useColors();
  const inRow = useContext(InButtonRow);
  const { ground, ink } = LOOKS[disabled ? 'disabled' : look];
  const compact = size === 'small' || size === 'stacked';
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[size], inRow && styles.sharing, { backgroundColor: colors[ground] }]}
    >
      {icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
      <AppText
        kind={compact ? 'control' : 'card'}
        color={ink}
        maxFontSizeMultiplier={size === 'stacked' ? 1.4 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  sharing: { flexGrow: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  main: { minHeight: SIZE.mainAction },
  stacked: {
    flexBasis: 0,
    minHeight: SIZE.mainAction,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.group,
  },
  regular: { minHeight: SIZE.button },
  small: { gap: 6, paddingHorizontal: SPACE.card },
  label: { flexShrink: 1, textAlign: 'center' },
});
