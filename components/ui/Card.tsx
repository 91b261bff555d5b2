import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { themedStyles, useColors } from '../../theme/theme';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

interface Props {
  /** The colour of a strip on the left edge. */
  strip?: ColorName;
  /** Names the card as a group for screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ strip, label, style, children }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role={label ? 'group' : undefined} aria-label={label} style={[styles.card, style]}>
      {strip && <View style={[styles.strip, { backgroundColor: colors[strip] }]} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.card,
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SIZE.strip },
}));
