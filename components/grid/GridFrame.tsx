import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import type { Table } from '../../services/table/table';
import { themedStyles } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { GridHead } from './GridHead';
import { columnWindow, layOutGrid, offsetToReveal } from './gridLayout';
import type { LineFrame } from './GridLine';

interface Props {
  table: Table;
  /** The indexes of the rows that may show, which decide the column widths. */
  shown: readonly number[];
  pinned?: boolean;
  /** A column to scroll into view. */
  reveal?: number;
  onPressHeading?(column: number): void;
  children(frame: LineFrame): ReactNode;
}

/** The window of columns moves in steps of this many points, and reaches a step past each side. */
const STEP = 120;

/** The head and the sideways scrolling of a grid. Only the columns near the viewport are rendered. */
export function GridFrame({ table, shown, pinned = false, reveal, onPressHeading, children }: Props): ReactElement {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scroll = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState(windowWidth);
  const [step, setStep] = useState(0);
  const [offset] = useState(() => new Animated.Value(0));

  const layout = useMemo(
    () => layOutGrid(table, shown, { viewport, fontScale, pinned }),
    [table, shown, viewport, fontScale, pinned],
  );
  const left = Math.min(step * STEP, layout.width - viewport);
  const [first, end] = columnWindow(layout, left - 2 * STEP, left + viewport + (step > 0 ? STEP : 0));
  // Where the grid scrolls by itself, the row numbers stay in view.
  const pinsNumbers = pinned || (reveal !== undefined && step > 0);
  const frame = useMemo((): LineFrame => {
    const pin = pinsNumbers ? { offset, columns: layout.columns.slice(0, pinned ? 1 : 0) } : null;
    return { layout, visible: layout.columns.slice(first, end), pin };
  }, [layout, first, end, pinned, pinsNumbers, offset]);
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setStep(Math.ceil(nativeEvent.contentOffset.x / STEP)),
      }),
    [offset],
  );

  const scrollTo = useEffectEvent((column: number) =>
    scroll.current?.scrollTo({ x: offsetToReveal(layout, column, viewport), animated: false }),
  );
  useEffect(() => {
    if (reveal !== undefined) scrollTo(reveal);
  }, [reveal]);

  return (
    <>
      <Animated.ScrollView
        ref={scroll}
        horizontal
        bounces={false}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={onScroll}
        // A screen that is covered by another may report no width.
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setViewport(nativeEvent.layout.width)}
      >
        <View style={{ width: layout.width }}>
          <GridHead frame={frame} headers={table.headers} onPress={onPressHeading} />
          {children(frame)}
        </View>
      </Animated.ScrollView>
      {/* Veils the edge, so that a number that is cut off there does not pass for a shorter one. */}
      {step * STEP + viewport < layout.width && (
        <View style={styles.more}>
          <Icon name="chevron-forward" size={11} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    paddingTop: 15,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
    backgroundColor: colors.track,
    opacity: 0.85,
    pointerEvents: 'none',
  },
}));
