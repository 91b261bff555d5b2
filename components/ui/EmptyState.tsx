import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.frame}>
      <IconBadge icon={icon} shape="disc" tone={tone} />
      <AppText role="heading" aria-level={2} kind="title" style={styles.words}>
        {title}
      </AppText>
      <AppText color="secondary" style={styles.words}>
        {text}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, paddingVertical: SPACE.xl },
  words: { maxWidth: 280, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: SPACE.sm, marginTop: SPACE.sm },
});
