import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

export function Screen({ scrolls = true, actions, status, notices, children, ...header }: Props): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView role="main" behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <View style={[styles.header, sides, { paddingTop: top }]}>
        <Header {...header} />
      </View>
      <View style={[styles.page, sides, !actions && { paddingBottom: bottom }]}>
        {scrolls ? <ScrollArea fill>{children}</ScrollArea> : children}
      </View>
      {Boolean(actions) && (
        <View style={[styles.footer, sides, { paddingBottom: bottom }]}>
          <View style={styles.actions}>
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
