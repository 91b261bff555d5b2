import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RawLine } from '../../services/structure/document';
import { cellExcerpt } from '../../services/text/visible';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';

/** One numbered line of the file, as it was typed. */
export function RawLineText({ line, text, struck = false }: RawLine & { struck?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <AppText kind="raw" color="muted" style={styles.number}>
        {line}
      </AppText>
      <AppText
        kind="raw"
        color={struck ? 'muted' : 'text'}
        numberOfLines={1}
        style={[styles.text, struck && styles.struck]}
      >
        {cellExcerpt(text, 160)}
      </AppText>
    </View>
  );
}

export function RawLines({ lines }: { lines: readonly RawLine[] }): ReactElement | null {
  const styles = useStyles();
  if (lines.length === 0) return null;
  return (
    <View style={styles.inset}>
      {lines.map((line) => (
        <RawLineText key={line.line} {...line} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  inset: { gap: 2, padding: SPACE.sm, borderRadius: RADIUS.inset, backgroundColor: colors.raised },
  line: { flexDirection: 'row', gap: 10 },
  number: { minWidth: 24, flexShrink: 0, textAlign: 'right' },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
