import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/layout/Sheet';
import { AdviceNotices } from '../../../components/ui/AdviceNotices';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import type { Advice } from '../../../services/shaping/advice';
import type { Plan } from '../../../services/shaping/plan';
import { useColors } from '../../../theme/theme';
import { SPACE } from '../../../theme/tokens';

interface Props {
  advice: readonly Advice[];
  onChange(change: Partial<Plan>): void;
}

/** The first piece of advice, in little room. A tap shows all of them with their cures. */
export function AdviceBanner({ advice, onChange }: Props): ReactElement {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={[styles.banner, { backgroundColor: colors.cautionTint }]}>
        <Icon name="warning" size={18} color="caution" />
        <AppText kind="note" color="caution" numberOfLines={2} style={styles.words}>
          {advice[0].message}
        </AppText>
        {advice.length > 1 && (
          <AppText kind="control" color="caution">
            +{advice.length - 1}
          </AppText>
        )}
        <Icon name="chevron-forward" size={16} color="caution" />
      </Tappable>
      {open && (
        <Sheet title="About this result" onClose={() => setOpen(false)}>
          <AdviceNotices advice={advice} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
