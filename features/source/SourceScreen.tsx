import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SourceBrowser } from '../../components/grid/SourceBrowser';
import { Screen } from '../../components/layout/Screen';
import { ManageRecord } from '../../components/records/ManageRecord';
import { PairingSheet } from '../../components/records/PairingSheet';
import { SourceGate } from '../../components/records/SourceGate';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FactList } from '../../components/ui/FactList';
import { useOpenOnSource } from '../../hooks/useOpenOnSource';
import { incompatibility } from '../../services/shaping/compatibility';
import type { Source } from '../../services/store/records';
import { countOf } from '../../services/text/phrases';
import { SPACE } from '../../theme/tokens';
import { readingSentences, sourceFacts } from './sourceModel';

function SourceGrid({ source }: { source: Source }): ReactElement {
  const open = useOpenOnSource();
  const [choosingRecipe, setChoosingRecipe] = useState(false);
  const reading = readingSentences(source);
  return (
    <Screen
      title={source.name}
      subtitle={`${countOf(source.rowCount, 'row')} · ${countOf(source.colCount, 'column')}`}
      scrolls={false}
      tools={
        <ManageRecord kind="source" record={source}>
          <FactList facts={sourceFacts(source)} />
        </ManageRecord>
      }
      actions={
        <>
          <Button label="New shaping" icon="options" size="stacked" onPress={() => open(source.id, 'shape')} />
          <Button
            label="Statistics"
            icon="stats-chart"
            size="stacked"
            look="tonal"
            onPress={() => open(source.id, 'statistics')}
          />
          <Button
            label="Apply recipe"
            icon="bookmark"
            size="stacked"
            look="tonal"
            onPress={() => setChoosingRecipe(true)}
          />
        </>
      }
    >
      {reading.length > 0 && (
        <AppText kind="label" color="muted" numberOfLines={2} style={styles.reading}>
          {reading.join(' ')}
        </AppText>
      )}
      <SourceBrowser source={source} />
      {choosingRecipe && (
        <PairingSheet
          kind="recipe"
          refusalOf={(recipe) => incompatibility(recipe.schema, source.headers)}
          onChoose={(recipe) => open(source.id, 'result', { plan: recipe, recipeName: recipe.name })}
          onClose={() => setChoosingRecipe(false)}
        />
      )}
    </Screen>
  );
}

export function SourceScreen(): ReactElement {
  return <SourceGate>{(source) => <SourceGrid source={source} />}</SourceGate>;
}

const styles = StyleSheet.create({ reading: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm } });
