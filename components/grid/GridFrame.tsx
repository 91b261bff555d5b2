import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { Table } from '../../services/table/table';
import { GridHead } from './GridHead';
import { columnWindow, layOutGrid } from './gridLayout';
import type { LineFrame } from './GridLine';

interface Props {
  table: Table;
  /** The indexes of the rows on show, which decide the column widths. */
  shown: readonly number[];
  pinned?: boolean;
  onPressHeading?(column: number): void;
  children(frame: LineFrame): ReactNode;
}

/** The window of columns moves in steps of this many points, and reaches a step past each side. */
const STEP = 120;

/** The head and the sideways scrolling of a grid. Only the columns near the viewport are rendered. */
export function GridFrame({ table, shown, pinned = false, onPressHeading, children }: Props): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [viewport, setViewport] = useState(windowWidth);
  const [step, setStep] = useState(0);
  const [offset] = useState(() => new Animated.Value(0));

  const layout = useMemo(
    () =>
      layOutGrid(
        table.headers,
        shown.map((index) => table.rows[index]),
        Math.max(0, ...shown) + 1,
        { viewport, fontScale, pinned },
      ),
    [table, shown, viewport, fontScale, pinned],
  );
  const left = Math.min(step * STEP, layout.width - viewport);
  const [first, end] = columnWindow(layout, left - 2 * STEP, left + viewport + (step > 0 ? STEP : 0));
  const frame = useMemo(
    (): LineFrame => ({ layout, visible: layout.columns.slice(first, end), pin: pinned ? offset : null }),
    [layout, first, end, pinned, offset],
  );
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setStep(Math.ceil(nativeEvent.contentOffset.x / STEP)),
      }),
    [offset],
  );

  return (
    <Animated.ScrollView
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
  );
}
