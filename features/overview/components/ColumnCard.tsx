import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Pill } from '../../../components/ui/Pill';
import { Tappable } from '../../../components/ui/Tappable';
import { overviewOf } from '../../../services/statistics/overview';
import { columnCells, type Table } from '../../../services/table/table';
import { formatCount } from '../../../services/text/phrases';
import { excerpt } from '../../../services/text/visible';
import type { ColorName } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { highlightOf, KIND_NAMES, sharesOf, type Share } from '../overviewModel';

const SHARE_COLORS: Record<Share['name'], ColorName> = {
  valid: 'good',
  zero: 'primary',
  empty: 'edge',
  invalid: 'error',
};

interface Props {
  table: Table;
  column: number;
  onPress(): void;
}

export function ColumnCard({ table, column, onPress }: Props): ReactElement {
  const colors = useColors();
  const overview = useMemo(() => overviewOf(columnCells(table.rows, column)), [table, column]);
  const name = excerpt(table.headers[column], 160);
  const shares = sharesOf(overview).map((share) => ({
    ...share,
    text: `${formatCount(share.count)} ${share.name}`,
    backgroundColor: colors[SHARE_COLORS[share.name]],
  }));
  const facts = [{ label: 'Distinct', value: formatCount(overview.distinct) }, highlightOf(overview)].filter(
    (fact) => fact !== null,
  );
  const spoken = [
    name,
    KIND_NAMES[overview.kind],
    ...shares.map(({ text }) => text),
    ...facts.map(({ label, value }) => `${label} ${value}`),
  ];
  return (
    <Tappable aria-label={spoken.join(', ')} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.top}>
          <AppText kind="card" numberOfLines={2} style={styles.shrinks}>
            {name}
          </AppText>
          <Pill text={KIND_NAMES[overview.kind]} tone="info" />
        </View>
        <View style={styles.bar}>
          {shares
            .filter(({ weight }) => weight > 0)
            .map(({ text, weight, backgroundColor }) => (
              <View key={text} style={[styles.share, { flexGrow: weight, backgroundColor }]} />
            ))}
        </View>
        <View style={styles.legend}>
          {shares.map(({ text, backgroundColor }) => (
            <View key={text} style={styles.key}>
              <View style={[styles.dot, { backgroundColor }]} />
              <AppText kind="label" color="secondary">
                {text}
              </AppText>
            </View>
          ))}
        </View>
        <View style={styles.facts}>
          {facts.map(({ label, value }, index) => (
            <View key={label} style={index > 0 && styles.shrinks}>
              <AppText kind="label" color="muted">
                {label}
              </AppText>
              <AppText kind="cell">{value}</AppText>
            </View>
          ))}
        </View>
        {overview.unsettled && (
          <AppText kind="label" color="caution">
            Counted as text for now. Tap to choose its decimal separator.
          </AppText>
        )}
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, borderRadius: RADIUS.card },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
  shrinks: { flexShrink: 1 },
  bar: { flexDirection: 'row', gap: 2 },
  share: { minWidth: 4, height: 8, borderRadius: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
  facts: { flexDirection: 'row', gap: SPACE.xl },
});
