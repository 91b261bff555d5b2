import { createContext, useContext, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { SIZE, SPACE } from '../../theme/tokens';

export interface Scroller {
  /** Scrolls the field into view, now and whenever the keyboard changes the room. */
  keepInView(field: TextInput | null): void;
  /** Tells where the visible part starts and ends in the window. */
  measure(report: (top: number, bottom: number) => void): void;
  /** Returns how far it could scroll. */
  scrollBy(distance: number): number;
}

const ScrollerContext = createContext<Scroller | null>(null);

export function useScroller(): Scroller | null {
  return useContext(ScrollerContext);
}

/** Room for a field's error below it. */
const CLEARANCE = 32;

interface Props {
  /** Takes all the room there is. Otherwise it is only as high as its content. */
  fill?: boolean;
  children: ReactNode;
}

export function ScrollArea({ fill = false, children }: Props): ReactElement {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const field = useRef<TextInput>(null);
  const extent = useRef({ offset: 0, visible: 0, content: 0 });

  const scroller = useMemo((): Scroller => {
    const measure: Scroller['measure'] = (report) =>
      frame.current?.measureInWindow((_x, y, _width, height) => report(y, y + height));
    const scrollBy: Scroller['scrollBy'] = (distance) => {
      const { offset, visible, content } = extent.current;
      const y = Math.max(0, Math.min(offset + distance, content - visible));
      extent.current.offset = y;
      scroll.current?.scrollTo({ y, animated: false });
      return y - offset;
    };
    const keepInView: Scroller['keepInView'] = (input) => {
      field.current = input;
      measure((top, bottom) =>
        input?.measureInWindow((_x, y, _width, height) => {
          const hidden = Math.min(y + height + CLEARANCE - bottom, y - top);
          if (hidden > 0) scrollBy(hidden);
        }),
      );
    };
    return { measure, scrollBy, keepInView };
  }, []);

  return (
    <View ref={frame} collapsable={false} style={fill ? styles.fill : styles.fit}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        style={!fill && styles.fit}
        contentContainerStyle={[styles.content, !fill && styles.snug]}
        onScroll={({ nativeEvent }) => {
          extent.current.offset = nativeEvent.contentOffset.y;
        }}
        onContentSizeChange={(_width, height) => {
          extent.current.content = height;
        }}
        onLayout={({ nativeEvent }) => {
          extent.current.visible = nativeEvent.layout.height;
          if (field.current?.isFocused()) scroller.keepInView(field.current);
        }}
      >
        <ScrollerContext value={scroller}>{children}</ScrollerContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fit: { flexGrow: 0, flexShrink: 1 },
  snug: { flexGrow: 0 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.content,
    gap: SPACE.card,
    padding: SPACE.gutter,
  },
});
