import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { FiguresView } from '../../components/figures/FiguresView';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import { TableGate, type Subject } from '../../components/records/TableGate';
import { AdviceNotices } from '../../components/ui/AdviceNotices';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { NameForm } from '../../components/ui/NameForm';
import { Notice } from '../../components/ui/Notice';
import { Segments } from '../../components/ui/Segments';
import { Select } from '../../components/ui/Select';
import { SeparatorChoice } from '../../components/ui/SeparatorChoice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useHandOver } from '../../context/handoff';
import { useLibraryActions } from '../../context/library';
import { useNavigate } from '../../hooks/useNavigate';
import { MODES } from '../../services/decimal/grammar';
import { adviseOnResult } from '../../services/shaping/advice';
import { selectRows, type Selection } from '../../services/statistics/selection';
import { capitalised } from '../../services/text/phrases';
import { excerpt } from '../../services/text/visible';
import { CureOffer } from './components/CureOffer';
import {
  choicesFor,
  firstColumn,
  frozenReport,
  inheritedSeparator,
  statisticsView,
  type Choices,
  type Results,
} from './statisticsModel';

function Statistics({ source, draft, table, label }: Subject): ReactElement {
  const plan = draft?.plan ?? null;
  const asked = useLocalSearchParams<{ column?: string }>().column;
  const navigate = useNavigate();
  const handOver = useHandOver();
  const { save } = useLibraryActions();
  const [choices, setChoices] = useState(() => choicesFor(firstColumn(table, asked)));
  const [naming, setNaming] = useState(false);
  const advice = useMemo(() => (plan ? adviseOnResult(source, plan) : []), [source, plan]);
  const { mode, separator, question, outcome } = useMemo(
    () =>
      statisticsView(
        table,
        { ...choices, separator: choices.separator ?? inheritedSeparator(choices.column, plan) },
        advice,
      ),
    [table, choices, plan, advice],
  );
  const results = 'figures' in outcome ? outcome : null;
  const columnName = table.headers[choices.column];
  const change = (changed: Partial<Choices>): void => setChoices({ ...choices, ...changed });

  function showRows({ cells, reading }: Results, selection: Selection, title: string): void {
    const indexes = selectRows(cells, selection, reading.mode, reading.separator);
    navigate.open(
      `/source/${source.id}/rows?rows=${handOver('rows', { title, column: choices.column, table, indexes })}`,
    );
  }

  async function saveReport(frozen: Results, title: string): Promise<void> {
    const id = await save('report', frozenReport(title, source, plan, columnName, frozen));
    setNaming(false);
    navigate.open(`/report/${id}`);
  }

  return (
    <Screen
      title="Statistics"
      subtitle={label}
      status={'waitingFor' in outcome ? outcome.waitingFor : results ? null : 'There are no figures to save.'}
      actions={<Button label="Save report" size="main" disabled={!results} onPress={() => setNaming(true)} />}
    >
      <Card>
        <Select
          label="Column"
          names={table.headers}
          chosen={choices.column}
          onChoose={(column) => setChoices(choicesFor(column))}
        />
        <Segments
          label="Mode"
          values={MODES}
          nameOf={capitalised}
          chosen={mode}
          hint={mode ? undefined : 'This column mixes numbers and text.'}
          onChoose={(chosen) => change({ mode: chosen })}
        />
        {mode === 'decimal' && (
          <SeparatorChoice
            question={question}
            chosen={separator}
            hint={separator ? undefined : 'Either gives the same figures for this column.'}
            onChoose={(chosen) => change({ separator: chosen })}
          />
        )}
        {mode === 'decimal' && choices.clean && (
          <SwitchRow
            on
            label="Clean numbers"
            hint="For these figures only. The source stays as it is."
            onChange={() => change({ clean: false })}
          />
        )}
      </Card>
      {'refusal' in outcome && <Notice tone="error" message={outcome.refusal} />}
      {draft && <AdviceNotices advice={advice.filter(({ weight }) => weight === 'flaw')} onChange={draft.onChange} />}
      {results && <CureOffer results={results} onChange={change} />}
      {results && (
        <FiguresView
          figures={results.figures}
          mode={results.reading.mode}
          separator={results.reading.separator}
          onSelect={(selection, title) => showRows(results, selection, title)}
        />
      )}
      {results && naming && (
        <Sheet title="Save this report" onClose={() => setNaming(false)}>
          <NameForm
            label="Title"
            initial={`${excerpt(columnName, 60)} in ${excerpt(source.name, 60)}`}
            onSave={(title) => saveReport(results, title)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

export function StatisticsScreen(): ReactElement {
  return <TableGate>{(subject) => <Statistics {...subject} />}</TableGate>;
}
