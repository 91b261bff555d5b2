import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Pill } from '../../../components/ui/Pill';
import { RawLines } from '../../../components/ui/RawLines';
import { Segments } from '../../../components/ui/Segments';
import type { Answers } from '../../../services/structure/options';
import type { Problem } from '../../../services/structure/problems';
import { answerAll, verdictOn, type Suggestion } from '../../../services/structure/suggestions/suggestion';
import type { Tone } from '../../../theme/colors';
import { RADIUS, SPACE } from '../../../theme/tokens';

interface Props {
  finding: Omit<Problem, 'repair'>;
  /** `good` once it is resolved. */
  tone: Tone;
  children?: ReactNode;
}

/** A problem or a question: its reason, the lines that show it, and what they will become. */
export function FindingCard({ finding: { reason, message, evidence, outcome }, tone, children }: Props): ReactElement {
  return (
    <Card label={reason} style={styles.card}>
      <View style={styles.top}>
        <Pill text={reason} tone={tone} />
        {tone === 'good' && <Icon name="checkmark-circle" color="good" />}
      </View>
      <AppText>{message}</AppText>
      <RawLines lines={evidence} />
      <View style={styles.outcome}>
        <Icon name="return-down-forward" size={16} color="muted" />
        <AppText kind="note" color="secondary" style={styles.words}>
          {outcome}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

interface QuestionProps {
  suggestion: Suggestion;
  answers: Answers;
  onAnswer(answers: Answers): void;
}

const VERDICTS = ['yes', 'no'] as const;

export function QuestionCard({ suggestion, answers, onAnswer }: QuestionProps): ReactElement {
  const verdict = verdictOn(suggestion, answers);
  const outcome = {
    open: `With "${suggestion.yes}": ${suggestion.outcome}`,
    yes: suggestion.outcome,
    no: 'The file is read as it stands.',
    own: 'Your own reading options apply instead.',
  }[verdict];
  return (
    <FindingCard finding={{ ...suggestion, outcome }} tone={verdict === 'open' ? 'caution' : 'good'}>
      <Segments
        hideLabel
        label={`${suggestion.reason}: your answer`}
        values={VERDICTS}
        nameOf={(each) => suggestion[each]}
        chosen={VERDICTS.find((each) => each === verdict) ?? null}
        onChoose={(chosen) => onAnswer({ ...answers, ...answerAll([suggestion], chosen) })}
      />
    </FindingCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, borderRadius: RADIUS.card },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  outcome: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
});
