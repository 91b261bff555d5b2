import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fact } from '../../services/report/facts';
import type { ColorName } from '../../theme/colors';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface TileFact extends Fact {
  color?: ColorName;
}

/** Large figures, two across. A long one takes the whole row rather than break. */
export function Tiles({ facts }: { facts: readonly TileFact[] }): ReactElement {
  return (
    <View style={styles.row}>
      {facts.map(({ label, value, caveat, color = caveat ? 'caution' : 'primary' }) => (
        <Card key={label} strip={color} label={`${label}: ${value}${caveat ? `, ${caveat}` : ''}`} style={styles.tile}>
          <AppText kind="control" color="secondary">
            {label}
          </AppText>
          <AppText selectable kind="tile">
            {value}
          </AppText>
          {caveat !== undefined && (
            <AppText kind="label" color={color}>
              {caveat}
            </AppText>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: SPACE.xs },
});
