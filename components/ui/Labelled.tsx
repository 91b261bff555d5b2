import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface Props {
  label?: string;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: Props): ReactElement {
  return (
    <View style={styles.stack}>
      {label !== undefined && (
        <AppText aria-hidden kind="label" color="secondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <InlineError message={error} />
      ) : (
        hint !== undefined && (
          <AppText kind="note" color="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" kind="label" color="error">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ stack: { gap: 6 } });
