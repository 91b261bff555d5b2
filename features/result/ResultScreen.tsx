import { useMemo, useState, type ReactElement } from 'react';
import { SourceBrowser } from '../../components/grid/SourceBrowser';
import { Screen } from '../../components/layout/Screen';
import { SourceGate } from '../../components/records/SourceGate';
import { LostDraft } from '../../components/records/Unavailable';
import { AdviceNotices } from '../../components/ui/AdviceNotices';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SeparatorChoice } from '../../components/ui/SeparatorChoice';
import { useHandedPlan, type LiveDraft } from '../../hooks/useHandedPlan';
import { useOpenOnSource } from '../../hooks/useOpenOnSource';
import type { Source } from '../../services/store/records';
import { countOf, formatCount } from '../../services/text/phrases';
import { AdviceBanner } from './components/AdviceBanner';
import { ExportSheet } from './components/ExportSheet';
import { doubtsToRaise, resultView } from './resultModel';

function Preview({ source, draft }: { source: Source; draft: LiveDraft }): ReactElement {
  const { plan, recipeName, fromShaping = false, onChange } = draft;
  const open = useOpenOnSource();
  const [exporting, setExporting] = useState(false);
  const [insisted, setInsisted] = useState(false);
  const view = useMemo(() => resultView(source, plan), [source, plan]);
  const header = {
    title: 'Result Preview',
    subtitle: recipeName ? `${recipeName} on ${source.name}` : source.name,
    tools: !fromShaping && (
      <IconButton
        icon="options-outline"
        label="Edit steps"
        onPress={() => open(source.id, 'shape', { plan, recipeName })}
      />
    ),
  };

  if (!('table' in view)) {
    return (
      <Screen {...header}>
        {'refusal' in view ? (
          <Notice tone="error" message={view.refusal} />
        ) : (
          <Card>
            <SeparatorChoice
              question={view.question}
              chosen={null}
              onChoose={(decimalSep) => onChange({ decimalSep })}
            />
          </Card>
        )}
      </Screen>
    );
  }

  const doubts = insisted ? [] : doubtsToRaise(view, fromShaping);
  if (doubts.length > 0) {
    return (
      <Screen
        {...header}
        actions={<Button label="Show the result as it is" size="main" look="quiet" onPress={() => setInsisted(true)} />}
      >
        <SectionTitle title="Check this first" />
        <AdviceNotices advice={doubts} onChange={onChange} />
      </Screen>
    );
  }

  const onward = { plan: view.plan, onChange };
  return (
    <Screen
      {...header}
      subtitle={`${countOf(view.kept, 'row')} kept · ${formatCount(view.dropped)} dropped`}
      scrolls={false}
      actions={
        <>
          <Button
            label="Statistics"
            icon="stats-chart"
            size="main"
            look="tonal"
            onPress={() => open(source.id, 'statistics', onward)}
          />
          <Button label="Export CSV" icon="share-outline" size="main" onPress={() => setExporting(true)} />
        </>
      }
    >
      {view.advice.length > 0 && <AdviceBanner advice={view.advice} onChange={onChange} />}
      <SourceBrowser source={source} table={view.table} draft={onward} />
      {exporting && (
        <ExportSheet
          name={`${source.name} - ${recipeName ?? (plan.totals ? 'totals' : 'shaped')}`}
          result={view}
          sourceDelimiter={source.delimiter}
          onChange={onChange}
          onClose={() => setExporting(false)}
        />
      )}
    </Screen>
  );
}

export function ResultScreen(): ReactElement {
  const draft = useHandedPlan();
  return (
    <SourceGate>
      {(source) => (draft ? <Preview source={source} draft={draft} /> : <LostDraft sourceId={source.id} />)}
    </SourceGate>
  );
}
