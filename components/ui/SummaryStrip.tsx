import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Tappable } from './Tappable';

export interface SummaryItem {
  label: string;
  value: string;
  color?: ColorName;
  onPress?(): void;
}

export function SummaryStrip({ items }: { items: readonly SummaryItem[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.strip}>
      {items.map(({ label, value, color, onPress }, index) => {
        const frame = { 'aria-label': `${label}: ${value}`, style: [styles.item, index > 0 && styles.divided] };
        const content = (
          <>
            <AppText kind="label" color="secondary" style={styles.centred}>
              {label}
            </AppText>
            <AppText kind="figure" color={color ?? (onPress ? 'primary' : 'text')} style={styles.centred}>
              {value}
            </AppText>
          </>
        );
        return onPress ? (
          <Tappable key={label} {...frame} onPress={onPress}>
            {content}
          </Tappable>
        ) : (
          <View key={label} {...frame} accessible role="group">
            {content}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: 0, paddingVertical: SPACE.sm },
  item: { flexGrow: 1, minWidth: '33%', minHeight: 44, justifyContent: 'center', gap: 2, paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
  centred: { textAlign: 'center' },
}));
