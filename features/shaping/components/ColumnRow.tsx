import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Input } from '../../../components/ui/Input';
import { InlineError } from '../../../components/ui/Labelled';
import { Tappable } from '../../../components/ui/Tappable';
import { useTick } from '../../../hooks/useTick';
import { excerpt } from '../../../services/text/visible';
import { themedStyles } from '../../../theme/theme';
import { MOTION, RADIUS, SPACE } from '../../../theme/tokens';
import type { DraftColumn } from '../shapingModel';
import type { Reorder } from '../useReorder';

interface Props {
  column: DraftColumn;
  /** Its heading in the source. */
  heading: string;
  error: string | null;
  reorder: Reorder;
  onChange(column: DraftColumn): void;
  onStep(id: number, by: number): void;
  /** A tap on the handle, for whoever cannot drag. */
  onAskToMove(id: number): void;
}

const FITS_FIELD = 32;

const MOVE_ACTIONS = [
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
];

export const ColumnRow = memo(function ColumnRow({
  column,
  heading,
  error,
  reorder,
  onChange,
  onStep,
  onAskToMove,
}: Props): ReactElement {
  const styles = useStyles();
  const tick = useTick();
  const { sourceIndex: id, outName, included } = column;
  const { rowHeight, order, held, top, scrolled, finger, onLift, onDrop } = reorder;
  const grip = useSharedValue({ fingerToTop: 0, dragged: false });

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-4, 4])
        .onBegin(({ absoluteY }) => {
          'worklet';
          grip.set({ fingerToTop: order.get().indexOf(id) * rowHeight - absoluteY, dragged: false });
        })
        .onStart(({ absoluteY }) => {
          'worklet';
          grip.set({ fingerToTop: grip.get().fingerToTop, dragged: true });
          finger.set(absoluteY);
          top.set(absoluteY + grip.get().fingerToTop);
          scrolled.set(0);
          held.set(id);
          scheduleOnRN(onLift);
        })
        .onUpdate(({ absoluteY }) => {
          'worklet';
          finger.set(absoluteY);
          top.set(absoluteY + grip.get().fingerToTop);
        })
        .onEnd(() => {
          'worklet';
          held.set(null);
          scheduleOnRN(onDrop, id, Math.round((top.get() + scrolled.get()) / rowHeight));
        }),
    [id, rowHeight, order, held, top, scrolled, finger, grip, onLift, onDrop],
  );
  const placed = useAnimatedStyle(() => {
    const lifted = held.get() === id;
    const lowest = (order.get().length - 1) * rowHeight;
    const y = lifted
      ? Math.max(0, Math.min(top.get() + scrolled.get(), lowest))
      : withTiming(order.get().indexOf(id) * rowHeight, { duration: MOTION.quick });
    return { zIndex: lifted ? 1 : 0, transform: [{ translateY: y }, { scale: lifted ? 1.03 : 1 }] };
  });

  const name = excerpt(heading, 60);
  const captioned = error !== null || outName !== heading || heading.length > FITS_FIELD;
  return (
    <Animated.View style={[styles.row, { height: rowHeight }, placed]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <Tappable
            aria-label={`Move ${name}`}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => onStep(id, nativeEvent.actionName === 'up' ? -1 : 1)}
            onPress={() => (grip.get().dragged ? grip.set({ fingerToTop: 0, dragged: false }) : onAskToMove(id))}
            style={styles.control}
          >
            <Icon name="reorder-three" size={24} color="muted" />
          </Tappable>
        </View>
      </GestureDetector>
      <Tappable
        role="checkbox"
        aria-label={`Include ${name}`}
        aria-checked={included}
        style={styles.control}
        onPress={() => {
          tick();
          onChange({ ...column, included: !included });
        }}
      >
        <Icon name={included ? 'checkbox' : 'square-outline'} size={24} color={included ? 'primary' : 'edge'} />
      </Tappable>
      <View style={styles.field}>
        <Input
          label={`Rename ${name}`}
          value={outName}
          invalid={error !== null}
          onChangeText={(typed) => onChange({ ...column, outName: typed })}
          style={[
            styles.input,
            captioned && { paddingTop: rowHeight / 3, paddingBottom: 2 },
            !included && styles.excluded,
          ]}
        />
        {captioned && (
          <View style={styles.caption}>
            {error === null ? (
              <AppText kind="label" color="muted" numberOfLines={1}>
                {outName === heading
                  ? `Column ${id + 1}: …${excerpt(heading.slice(-FITS_FIELD / 2), FITS_FIELD)}`
                  : `Was ${name}`}
              </AppText>
            ) : (
              <InlineError message={error} />
            )}
          </View>
        )}
      </View>
    </Animated.View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: -10,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  control: { alignItems: 'center', justifyContent: 'center' },
  field: { flex: 1, alignSelf: 'stretch', marginVertical: SPACE.xs },
  input: { flex: 1 },
  excluded: { borderColor: colors.hairline, backgroundColor: colors.raised, color: colors.muted },
  caption: { position: 'absolute', top: SPACE.xs, left: SPACE.md + 1, right: SPACE.md, pointerEvents: 'none' },
}));
