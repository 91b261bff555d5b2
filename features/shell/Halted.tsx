import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { excerpt } from '../../services/text/visible';
import { themedStyles } from '../../theme/theme';

interface Props {
  title: string;
  text: string;
  error: unknown;
  onRetry?(): void;
}

/** Fills the window when the app cannot go on. It needs neither the store nor the navigator. */
export function Halted({ title, text, error, onRetry }: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View role="main" style={styles.page}>
      <ScrollArea fill>
        <EmptyState icon="alert-circle-outline" tone="error" title={title} text={text}>
          {onRetry && <Button label="Try again" onPress={onRetry} />}
          <AppText selectable kind="note" color="muted" style={styles.detail}>
            {excerpt(String(error), 240)}
          </AppText>
        </EmptyState>
      </ScrollArea>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, paddingVertical: 48, backgroundColor: colors.page },
  detail: { textAlign: 'center' },
}));
