import type { ReactElement } from 'react';
import { View } from 'react-native';
import { valueBlock } from '../../services/text/visible';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

export function NumberedList({ items }: { items: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View role="list" style={styles.list}>
        {items.map((item, index) => (
          <View key={index} role="listitem" style={styles.item}>
            <AppText kind="label" color="secondary" style={styles.number}>
              {index + 1}
            </AppText>
            <AppText color={item === '' ? 'muted' : 'text'} style={[styles.words, item === '' && styles.empty]}>
              {item === '' ? 'empty' : valueBlock(item)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 10 },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  number: {
    minWidth: 26,
    padding: 3,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.track,
    textAlign: 'center',
    overflow: 'hidden',
  },
  words: { flexShrink: 1, minWidth: 0 },
  empty: { fontStyle: 'italic' },
}));
