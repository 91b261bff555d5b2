import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigate } from '../../hooks/useNavigate';
import { excerpt } from '../../services/text/visible';
import { SIZE, SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The first screen has a large title and no way back. */
  home?: boolean;
  /** Icon buttons at the right end. */
  tools?: ReactNode;
}

const LONGEST = 120;

export function Header({ title, subtitle, home = false, tools }: HeaderProps): ReactElement {
  const navigate = useNavigate();
  return (
    <View style={styles.row}>
      {!home && <IconButton disc icon="chevron-back" label="Back" onPress={navigate.back} />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          kind={home ? 'page' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {excerpt(title, LONGEST)}
        </AppText>
        {subtitle !== undefined && (
          <AppText kind="label" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
            {excerpt(subtitle, LONGEST)}
          </AppText>
        )}
      </View>
      {tools}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.mainAction + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  titles: { flex: 1, alignItems: 'flex-start', paddingHorizontal: SPACE.sm },
  title: { maxWidth: '100%' },
});
