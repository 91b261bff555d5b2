import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Selection } from '../../services/statistics/selection';
import { countOf } from '../../services/text/phrases';
import { themedStyles } from '../../theme/theme';
import { SIZE, SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';

/** Shows the rows behind a figure, under the given title. */
export type OnSelect = (selection: Selection, title: string) => void;

interface Props {
  name: string;
  count: number;
  /** The bar's length in percent. Without it there is no bar. */
  length?: number;
  /** For the row that stands for all other values. */
  rest?: boolean;
  onPress?(): void;
}

export function BarRow({ name, count, length, rest = false, onPress }: Props): ReactElement {
  const styles = useStyles();
  const frame = { 'aria-label': `${name}: ${countOf(count, 'row')}`, style: styles.row };
  const content = (
    <>
      <View style={styles.words}>
        <AppText
          kind="cell"
          color={rest ? 'secondary' : 'text'}
          numberOfLines={2}
          style={[styles.name, rest && styles.restName]}
        >
          {name}
        </AppText>
        <AppText kind="control" color={onPress ? 'primary' : 'text'}>
          {count}
        </AppText>
      </View>
      {length !== undefined && <View style={[styles.bar, rest && styles.restBar, { width: `${length}%` }]} />}
    </>
  );
  return onPress ? (
    <Tappable {...frame} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View {...frame} accessible role="group">
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: SIZE.target, justifyContent: 'center', gap: SPACE.xs, paddingVertical: SPACE.xs },
  words: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.md },
  name: { flexShrink: 1 },
  restName: { fontStyle: 'italic' },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
  restBar: { backgroundColor: colors.edge },
}));
