import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Stands at the right end. */
  children?: ReactNode;
}

export function SectionTitle({ title, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.bar} />
      <AppText role="heading" aria-level={2} kind="section" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  bar: { width: 4, height: 18, borderRadius: 2, backgroundColor: colors.primary },
  title: { flex: 1 },
}));
