import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isDamaged, nameOf, type Listed, type RecordKind } from '../../services/store/records';
import { excerpt } from '../../services/text/visible';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { cardFacts, KINDS, type CardFact } from './kinds';

interface Props {
  kind: RecordKind;
  entry: Listed<RecordKind>;
  /** Why the card cannot be chosen. */
  refusal?: string | null;
  onPress(): void;
  onDelete?(): void;
}

const UNREADABLE: CardFact = { icon: 'alert-circle-outline', text: 'Unreadable. Tap to delete it.' };
const DELETE_ACTION = [{ name: 'longpress', label: 'Delete' }];

export function RecordCard({ kind, entry, refusal, onPress, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const damaged = isDamaged(entry);
  const name = excerpt(nameOf(entry), 160);
  const facts: CardFact[] = refusal
    ? [{ icon: 'close-circle-outline', text: refusal }]
    : damaged
      ? [UNREADABLE]
      : cardFacts(entry);
  const ink = damaged ? 'error' : 'muted';
  return (
    <Tappable
      aria-label={[name, ...facts.map(({ text }) => text)].join(', ')}
      disabled={Boolean(refusal)}
      accessibilityActions={onDelete && DELETE_ACTION}
      onAccessibilityAction={onDelete}
      onLongPress={onDelete}
      onPress={onPress}
    >
      <Card
        strip={damaged ? 'error' : refusal ? 'edge' : KINDS[kind].color}
        style={[styles.card, Boolean(refusal) && styles.refused]}
      >
        <View style={styles.words}>
          <AppText kind="card" color={refusal ? 'muted' : 'text'} numberOfLines={2}>
            {name}
          </AppText>
          <View style={styles.facts}>
            {facts.map(({ icon, text }) => (
              <View key={icon} style={styles.fact}>
                <Icon name={icon} size={12} color={ink} />
                <AppText kind="label" color={ink} style={styles.shrinks}>
                  {text}
                </AppText>
              </View>
            ))}
          </View>
        </View>
        {!refusal && <Icon name="chevron-forward" size={18} color="muted" />}
      </Card>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, borderRadius: RADIUS.card },
  refused: { backgroundColor: colors.raised },
  words: { flex: 1, gap: 6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: 2 },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
}));
