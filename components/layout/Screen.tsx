import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArmed } from '../../hooks/useArmed';
import { themedStyles } from '../../theme/theme';
import { SIZE, SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ButtonRow } from './ButtonRow';
import { Header, type HeaderProps } from './Header';
import { ScrollArea } from './ScrollArea';

interface Props extends HeaderProps {
  /** Off for a list or a grid, which scrolls by itself. */
  scrolls?: boolean;
  /** Buttons pinned at the bottom, above the keyboard. */
  actions?: ReactNode;
  /** A line above the actions, such as why the main one is disabled. */
  status?: string | null;
  /** Notices above the actions, which stay in view wherever the content is scrolled to. */
  notices?: ReactNode;
  children?: ReactNode;
}

/** The least height that holds the header, a field and the actions. */
const ROOM_NEEDED = 280;

export function Screen({ scrolls = true, actions, status, notices, children, ...header }: Props): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const [cramped, setCramped] = useState(false);
  const armed = useArmed();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView role="main" behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      {/* Where the keyboard leaves little room, as on a phone on its side, the actions make way for the field. */}
      <View
        style={styles.page}
        onLayout={({ nativeEvent: { layout } }) =>
          setCramped(layout.height > 0 && layout.height < Math.min(ROOM_NEEDED * fontScale, height * 0.75))
        }
      >
        <View style={[styles.header, sides, { paddingTop: top }]}>
          <Header {...header} />
        </View>
        <View style={[styles.page, sides, !actions && { paddingBottom: bottom }]}>
          {scrolls ? <ScrollArea fill>{children}</ScrollArea> : children}
        </View>
        {Boolean(actions) && !cramped && (
          <View style={[styles.footer, sides, { paddingBottom: bottom }]}>
            <View style={[styles.actions, armed]}>
              {notices}
              {Boolean(status) && (
                <AppText aria-live="polite" kind="label" color="secondary" style={styles.status}>
                  {status}
                </AppText>
              )}
              <ButtonRow>{actions}</ButtonRow>
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { borderBottomWidth: 1, borderBottomColor: colors.hairline, backgroundColor: colors.card },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  actions: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.content,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 10,
  },
  status: { textAlign: 'center' },
}));
