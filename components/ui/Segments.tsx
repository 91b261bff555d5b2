import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTick } from '../../hooks/useTick';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Labelled } from './Labelled';
import { Tappable } from './Tappable';

interface Props<Value> {
  label: string;
  /** For segments that explain themselves. A screen reader still gets the label. */
  hideLabel?: boolean;
  values: readonly Value[];
  nameOf(value: NoInfer<Value>): string;
  /** Null while nothing is chosen. */
  chosen: Value | null;
  onChoose(value: NoInfer<Value>): void;
  hint?: string;
}

export function Segments<Value extends string>({
  label,
  hideLabel,
  values,
  nameOf,
  chosen,
  onChoose,
  hint,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const tick = useTick();
  return (
    <Labelled label={hideLabel ? undefined : label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {values.map((value) => (
          <Tappable
            key={value}
            role="radio"
            aria-label={nameOf(value)}
            aria-checked={value === chosen}
            style={styles.segment}
            onPress={() => {
              tick();
              onChoose(value);
            }}
          >
            <View style={[styles.pill, chosen === null && styles.open, value === chosen && styles.chosen]}>
              <AppText
                kind="control"
                color={value === chosen ? 'onTint' : 'secondary'}
                style={[styles.name, value !== chosen && styles.idle]}
              >
                {nameOf(value)}
              </AppText>
            </View>
          </Tappable>
        ))}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 22, backgroundColor: colors.track },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 2 },
  pill: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: 20,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  open: { backgroundColor: colors.card, borderColor: colors.hairline },
  chosen: { backgroundColor: colors.tint, borderColor: colors.primary },
  name: { textAlign: 'center' },
  idle: { fontWeight: '500' },
}));
