import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SourceBrowser } from '../../components/grid/SourceBrowser';
import { Screen } from '../../components/layout/Screen';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { SourceGate } from '../../components/records/SourceGate';
import { LostDraft } from '../../components/records/Unavailable';
import { AdviceNotices } from '../../components/ui/AdviceNotices';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SeparatorChoice } from '../../components/ui/SeparatorChoice';
import { useHandoff, type Handoffs } from '../../context/handoff';
import { useOpenOnSource } from '../../hooks/useOpenOnSource';
import type { Plan } from '../../services/shaping/plan';
import type { Source } from '../../services/store/records';
import { countOf, formatCount } from '../../services/text/phrases';
import { SPACE } from '../../theme/tokens';
import { ExportSheet } from './components/ExportSheet';
import { resultView } from './resultModel';

const TITLE = 'Result Preview';

function Preview({ source, draft }: { source: Source; draft: Handoffs['draft'] }): ReactElement {
  const open = useOpenOnSource();
  const [plan, setPlan] = useState(draft.plan);
  const [exporting, setExporting] = useState(false);
  const view = useMemo(() => resultView(source, plan), [source, plan]);

  function change(changed: Partial<Plan>): void {
    setPlan({ ...plan, ...changed });
    draft.onChange?.(changed);
  }

  if (!('table' in view)) {
    return (
      <Screen title={TITLE} subtitle={source.name}>
        {'refusal' in view ? (
          <Notice tone="error" message={view.refusal} />
        ) : (
          <Card>
            <SeparatorChoice question={view.question} chosen={null} onChoose={(decimalSep) => change({ decimalSep })} />
          </Card>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      subtitle={`${countOf(view.kept, 'row')} kept · ${formatCount(view.dropped)} dropped`}
      scrolls={false}
      actions={
        <>
          <Button
            label="Statistics"
            icon="stats-chart"
            size="main"
            look="tonal"
            onPress={() => open(source.id, 'statistics', { plan: view.plan })}
          />
          <Button label="Export CSV" icon="share-outline" size="main" onPress={() => setExporting(true)} />
        </>
      }
    >
      {view.advice.length > 0 && (
        <View style={styles.advice}>
          <ScrollArea>
            <AdviceNotices advice={view.advice} onChange={change} />
          </ScrollArea>
        </View>
      )}
      <SourceBrowser source={source} shaped={view} />
      {exporting && (
        <ExportSheet
          name={`${source.name} - ${draft.recipeName ?? (plan.totals ? 'totals' : 'shaped')}`}
          result={view}
          sourceDelimiter={source.delimiter}
          onChange={change}
          onClose={() => setExporting(false)}
        />
      )}
    </Screen>
  );
}

export function ResultScreen(): ReactElement {
  const draft = useHandoff('draft', useLocalSearchParams<{ draft?: string }>().draft);
  return (
    <SourceGate>
      {(source) => (draft ? <Preview source={source} draft={draft} /> : <LostDraft sourceId={source.id} />)}
    </SourceGate>
  );
}

const styles = StyleSheet.create({ advice: { maxHeight: '38%', marginBottom: -SPACE.xs } });
