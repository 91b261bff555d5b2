import { useLocalSearchParams, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { DeadEnd } from '../../components/records/Unavailable';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DelimiterOffer } from '../../components/ui/DelimiterChoice';
import { FailureNotice, Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SummaryStrip } from '../../components/ui/SummaryStrip';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useHandoff, type Handoffs } from '../../context/handoff';
import { useLibraryActions } from '../../context/library';
import { useAction } from '../../hooks/useAction';
import { describeFault } from '../../services/csv/fault';
import { openDocument } from '../../services/structure/document';
import { describeReading, type Answers } from '../../services/structure/options';
import { reviewDocument, type ReviewProgress } from '../../services/structure/review';
import { formatCount } from '../../services/text/phrases';
import { FindingCard, QuestionCard } from './components/FindingCard';
import { FirstRows } from './components/FirstRows';
import { ReadingSheet } from './components/ReadingSheet';
import { acceptedSource } from './reviewModel';

function Reviewing({ imported }: { imported: Handoffs['review'] }): ReactElement {
  const navigation = useNavigation();
  const { save } = useLibraryActions();
  const { run, busy, failure } = useAction();
  const [progress, setProgress] = useState(imported.progress);
  const { document, answers, repairs } = progress;
  const [choosingLines, setChoosingLines] = useState(false);
  const review = useMemo(() => reviewDocument(document, answers, repairs), [document, answers, repairs]);
  const { delimiterHint, suggestions, fault, problems, table, unresolved, blocker } = review;
  const notes = [...review.notes, ...describeReading(review.options)];

  function decide(change: Partial<ReviewProgress>): void {
    setProgress({ ...progress, ...change });
    imported.onProgress({ ...progress, ...change });
  }
  const setAnswers = (given: Answers): void => decide({ answers: given });

  async function accept(): Promise<void> {
    const id = await save('source', acceptedSource(imported, document, review));
    // The new Source takes the place of Import and of this screen.
    navigation.dispatch(({ routes }) => {
      const below = routes.slice(0, -2).map(({ key, name, params }) => ({ key, name, params }));
      return CommonActions.reset({
        index: below.length,
        routes: [...below, { name: 'source/[id]/index', params: { id } }],
      });
    });
  }

  return (
    <Screen
      title="Structure Review"
      subtitle={imported.name}
      status={blocker ?? (delimiterHint && 'Check the delimiter before you accept.')}
      notices={<FailureNotice failure={failure} />}
      actions={<Button label="Accept" size="main" disabled={blocker !== null || busy} onPress={() => run(accept)} />}
    >
      <SummaryStrip
        items={[
          { label: 'Rows', value: formatCount(review.rowCount) },
          { label: 'Columns', value: formatCount(review.colCount) },
          {
            label: 'To resolve',
            value: String(unresolved),
            color: unresolved > 0 || delimiterHint ? 'caution' : 'good',
          },
        ]}
      />
      <DelimiterOffer
        hint={delimiterHint}
        onChoose={(delimiter) => decide({ document: openDocument(document.text, delimiter), answers: {} })}
      />
      {!delimiterHint && !fault && suggestions.length + problems.length === 0 && (
        <Notice tone="good" message="No problems found." />
      )}
      {suggestions.map((suggestion) => (
        <QuestionCard key={suggestion.key} suggestion={suggestion} answers={answers} onAnswer={setAnswers} />
      ))}
      {fault && <Notice tone="error" message={describeFault(fault)} />}
      {problems.map((problem) => (
        <FindingCard
          key={problem.reason}
          finding={problem}
          tone={problem.repair === null ? 'error' : repairs[problem.repair] ? 'good' : 'caution'}
        />
      ))}
      {notes.length > 0 && <Notice tone="info" message={notes.join(' ')} />}
      <Card>
        <SwitchRow
          label="Repair headings"
          hint="Trims spaces, fills in empty ones and numbers repeats."
          on={repairs.repairHeadings}
          onChange={(on) => decide({ repairs: { ...repairs, repairHeadings: on } })}
        />
        <SwitchRow
          label="Pad short rows with empty cells"
          on={repairs.padRows}
          onChange={(on) => decide({ repairs: { ...repairs, padRows: on } })}
        />
      </Card>
      {!fault && <SectionTitle title="As it will be saved" />}
      {!fault && <FirstRows ragged={table} />}
      <Button
        label="Reading options"
        icon="options-outline"
        look="tonal"
        size="small"
        onPress={() => setChoosingLines(true)}
      />
      {choosingLines && (
        <ReadingSheet
          document={document}
          review={review}
          answers={answers}
          onChange={setAnswers}
          onClose={() => setChoosingLines(false)}
        />
      )}
    </Screen>
  );
}

export function ReviewScreen(): ReactElement {
  const imported = useHandoff('review', useLocalSearchParams<{ text?: string }>().text);
  if (imported) return <Reviewing imported={imported} />;
  return (
    <DeadEnd
      title="Nothing to review"
      text="The app was closed before this import was accepted. Import the CSV again."
    />
  );
}
