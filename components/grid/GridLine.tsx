import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import type { GridColumn, GridLayout } from './gridLayout';

export interface LineFrame {
  layout: GridLayout;
  /** The columns near the viewport. The others are not rendered. */
  visible: readonly GridColumn[];
  /** While the row numbers stay in view: the scroll offset, and the columns that stay with them. */
  pin: { offset: Animated.Value; columns: readonly GridColumn[] } | null;
}

interface Props {
  frame: LineFrame;
  number: ReactElement;
  cell(column: GridColumn): ReactElement;
  /** Hides the cells that scroll under what is pinned. */
  ground: string;
}

/** Places the row number and the cells of the head or of one row. */
export function GridLine({ frame: { layout, visible, pin }, number, cell, ground }: Props): ReactElement {
  const styles = useStyles();
  const firstFree = pin?.columns.length ?? 0;
  const scrolling = visible.filter(({ index }) => index >= firstFree);
  const skipped = scrolling.length > 0 ? scrolling[0].left - layout.columns[firstFree].left : 0;
  return (
    <>
      {pin ? (
        <Animated.View style={[styles.pinned, { backgroundColor: ground, transform: [{ translateX: pin.offset }] }]}>
          {number}
          {pin.columns.map(cell)}
          {firstFree > 0 && <View style={styles.edge} />}
        </Animated.View>
      ) : (
        number
      )}
      {skipped > 0 && <View style={{ width: skipped }} />}
      {scrolling.map(cell)}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  pinned: { zIndex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  edge: { position: 'absolute', top: 0, right: 0, bottom: -1, width: 1, backgroundColor: colors.edge },
}));
