import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useArmed } from '../../hooks/useArmed';
import { excerpt } from '../../services/text/visible';
import { themedStyles } from '../../theme/theme';
import { MOTION, RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from './ButtonRow';
import { ScrollArea } from './ScrollArea';

interface Props {
  title: string;
  onClose(): void;
  /** Off for a list, which scrolls by itself. The sheet then takes its full height. */
  scrolls?: boolean;
  /** Buttons pinned at the bottom. */
  actions?: ReactNode;
  children: ReactNode;
}

const DISMISS = { distance: 96, velocity: 900 };

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, scrolls = true, actions, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const armed = useArmed();
  const drop = useSharedValue(height);
  useEffect(() => drop.set(withTiming(0, { duration: MOTION.regular, easing: Easing.out(Easing.cubic) })), [drop]);

  function dismiss(): void {
    'worklet';
    drop.set(
      withTiming(height, { duration: MOTION.quick }, (finished) => {
        if (finished) scheduleOnRN(onClose);
      }),
    );
  }

  const swipe = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      'worklet';
      drop.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS.distance || velocityY > DISMISS.velocity) dismiss();
      else drop.set(withTiming(0, { duration: MOTION.quick }));
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const fade = useAnimatedStyle(() => ({ opacity: 1 - drop.get() / height }));
  const name = excerpt(title, 80);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => dismiss()}
    >
      <GestureHandlerRootView style={[styles.clip, armed]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.fromBottom, { paddingLeft: left, paddingRight: right }]}
        >
          <Animated.View
            onAccessibilityEscape={() => dismiss()}
            style={[styles.sheet, !scrolls && styles.tall, { paddingBottom: bottom }, slide]}
          >
            <View style={styles.head}>
              <GestureDetector gesture={swipe}>
                <View collapsable={false} style={styles.grip}>
                  <AppText role="heading" aria-level={2} kind="title" numberOfLines={3}>
                    {name}
                  </AppText>
                </View>
              </GestureDetector>
              <View style={styles.close}>
                <Button label="Close" look="tonal" size="small" onPress={dismiss} />
              </View>
              <View style={styles.handle} />
            </View>
            {scrolls ? <ScrollArea>{children}</ScrollArea> : children}
            {actions !== undefined && (
              <View style={styles.actions}>
                <ButtonRow>{actions}</ButtonRow>
              </View>
            )}
          </Animated.View>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => dismiss()}
            style={[styles.outside, { minHeight: top + SPACE.xl }]}
          />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  clip: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  // The sheet comes first in reading order, though it stands at the bottom.
  fromBottom: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.content,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: 720 },
  head: { flexDirection: 'row' },
  grip: { flex: 1, justifyContent: 'center', paddingTop: SPACE.xl, paddingHorizontal: SPACE.gutter },
  close: { alignSelf: 'flex-start', paddingTop: SPACE.xl, paddingRight: SPACE.gutter },
  handle: {
    position: 'absolute',
    top: 10,
    left: '50%',
    width: 32,
    height: 4,
    marginLeft: -16,
    borderRadius: 2,
    backgroundColor: colors.edge,
    pointerEvents: 'none',
  },
  actions: { paddingHorizontal: SPACE.gutter, paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
