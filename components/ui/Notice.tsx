import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Failure } from '../../services/device/failure';
import { excerpt } from '../../services/text/visible';
import { TONES, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  error: 'alert-circle',
};

interface Props {
  tone: Tone;
  message: string;
  children?: ReactNode;
}

export function Notice({ tone, message, children }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  const spoken = tone === 'error' || tone === 'good';
  useAnnouncement(spoken ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[ground] }]}>
      <Icon name={ICONS[tone]} size={18} color={ink} />
      <View style={styles.words}>
        <AppText role={spoken ? 'alert' : undefined} kind="note" color={ink} style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

export function FailureNotice({ failure }: { failure: Failure | null }): ReactElement | null {
  return (
    failure && (
      <Notice tone="error" message={failure.message}>
        <AppText kind="note" color="error">
          {excerpt(failure.detail, 160)}
        </AppText>
      </Notice>
    )
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.card },
  words: { flex: 1, gap: SPACE.sm },
  message: { fontWeight: '500' },
});
