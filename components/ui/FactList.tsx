import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Fact } from '../../services/report/facts';
import { valueBlock } from '../../services/text/visible';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

/** Labels on the left and values on the right. A long value takes lines of its own. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {facts.map(({ label, value }, index) => {
        const text = valueBlock(value);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${text}`}
            style={[styles.row, index > 0 && styles.divided]}
          >
            <AppText color="secondary">{label}</AppText>
            <AppText selectable kind="card" style={styles.value}>
              {text}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 0, paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.gutter,
    paddingVertical: 11,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
}));
