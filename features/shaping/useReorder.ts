import { useEffect, useMemo, useRef } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useScroller } from '../../components/layout/ScrollArea';
import { useDevice } from '../../context/device';
import { unheeded } from '../../services/device/failure';
import { moved } from './shapingModel';

/** The state of a drag. It lives on the UI thread, so dragging renders nothing until the drop. */
export interface Reorder {
  rowHeight: number;
  /** The ids from top to bottom, as they stand at this moment. */
  order: SharedValue<number[]>;
  held: SharedValue<number | null>;
  /** Where the held row is: its top in the list before any scrolling, how far that went, and the finger in the window. */
  top: SharedValue<number>;
  scrolled: SharedValue<number>;
  finger: SharedValue<number>;
  onLift(): void;
  onDrop(id: number, place: number): void;
}

const EDGE = 56;
const SPEED = 0.25;
const FRAME_MS = 16;

export function useReorder(ids: number[], rowHeight: number, onMove: (id: number, place: number) => void): Reorder {
  const scroller = useScroller();
  const { haptics } = useDevice();
  const order = useSharedValue(ids);
  const held = useSharedValue<number | null>(null);
  const top = useSharedValue(0);
  const scrolled = useSharedValue(0);
  const finger = useSharedValue(0);
  const scrolling = useRef<ReturnType<typeof setInterval>>(undefined);

  const sequence = ids.join();
  useEffect(() => order.set(sequence.split(',').map(Number)), [order, sequence]);
  useEffect(() => () => clearInterval(scrolling.current), []);
  useAnimatedReaction(
    () => (held.get() === null ? null : Math.round((top.get() + scrolled.get()) / rowHeight)),
    (place, before) => {
      const id = held.get();
      if (id !== null && place !== null && place !== before)
        order.set(moved(order.get(), order.get().indexOf(id), place));
    },
  );

  return useMemo(() => {
    function scrollNearEdge(start: number, end: number): void {
      const past = Math.min(finger.get() - start - EDGE, 0) + Math.max(finger.get() - end + EDGE, 0);
      const position = top.get() + scrolled.get();
      const room = past < 0 ? position : (order.get().length - 1) * rowHeight - position;
      if (past !== 0 && room > 0) scrolled.set(scrolled.get() + (scroller?.scrollBy(Math.round(past * SPEED)) ?? 0));
    }
    return {
      rowHeight,
      order,
      held,
      top,
      scrolled,
      finger,
      onLift() {
        unheeded(haptics.tick());
        clearInterval(scrolling.current);
        scrolling.current = setInterval(() => scroller?.measure(scrollNearEdge), FRAME_MS);
      },
      onDrop(id, place) {
        clearInterval(scrolling.current);
        onMove(id, place);
      },
    };
  }, [rowHeight, order, held, top, scrolled, finger, scroller, haptics, onMove]);
}
