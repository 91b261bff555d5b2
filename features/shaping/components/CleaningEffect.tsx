import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { cleanColumn } from '../../../services/cleaning/cleaning';
import type { Separator } from '../../../services/decimal/grammar';
import type { CleaningStep } from '../../../services/shaping/clean';
import { columnCells, type Table } from '../../../services/table/table';
import { countOf, formatCount } from '../../../services/text/phrases';
import { cellExcerpt } from '../../../services/text/visible';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SPACE } from '../../../theme/tokens';

interface Props {
  source: Table;
  step: CleaningStep;
  separator: Separator;
}

const EXAMPLES = 3;

/** Before and after, and how many cells a step changes or cannot read. */
export function CleaningEffect({ source, step, separator }: Props): ReactElement {
  const styles = useStyles();
  const { cells, changed, unread } = useMemo(
    () => cleanColumn(columnCells(source.rows, step.col), step, separator),
    [source, step, separator],
  );
  const before = (row: number): string => cellExcerpt(source.rows[row][step.col], 40);
  return (
    <View style={styles.inset}>
      <AppText kind="label" color="secondary">
        Changes {countOf(changed.length, 'cell')}
        {unread.length > 0 && `, cannot read ${formatCount(unread.length)}`}
      </AppText>
      {changed.slice(0, EXAMPLES).map((row) => (
        <AppText key={row} kind="raw">
          {before(row)} → {cellExcerpt(cells[row], 40)}
        </AppText>
      ))}
      {unread.slice(0, EXAMPLES).map((row) => (
        <AppText key={row} kind="raw" color="caution">
          {before(row)} stays (row {row + 1})
        </AppText>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  inset: { gap: SPACE.xs, padding: 10, borderRadius: RADIUS.inset, backgroundColor: colors.raised },
}));
