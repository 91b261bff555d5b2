import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AdviceNotices } from '../../../components/ui/AdviceNotices';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Select } from '../../../components/ui/Select';
import { SeparatorChoice } from '../../../components/ui/SeparatorChoice';
import { themedStyles } from '../../../theme/theme';
import { SPACE } from '../../../theme/tokens';
import type { StepsProps } from '../useDraft';

interface PartProps {
  title: string;
  /** Says what the part is for. */
  hint?: string | false;
  tool?: ReactNode;
  children: ReactNode;
}

export function Part({ title, hint, tool, children }: PartProps): ReactElement {
  return (
    <Card label={title}>
      <SectionTitle title={title}>{tool}</SectionTitle>
      {hint && (
        <AppText kind="note" color="secondary">
          {hint}
        </AppText>
      )}
      {children}
    </Card>
  );
}

interface StepProps {
  editor: StepsProps;
  /** Such as "condition 2". */
  name: string;
  columnLabel: string;
  col: number;
  /** The columns on offer. All of them, if left out. */
  among?: readonly number[];
  /** The columns whose advice belongs under this step. */
  advised?: readonly (number | null)[];
  onColumn(col: number): void;
  onRemove(): void;
  children: ReactNode;
}

/** One step of a part: its column, a button that removes it, its other controls and any advice. */
export function Step({
  editor: { source, view, onChange },
  name,
  columnLabel,
  col,
  among = [...source.headers.keys()],
  advised = [col],
  onColumn,
  onRemove,
  children,
}: StepProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={name} style={styles.step}>
      <View style={styles.top}>
        <View style={styles.column}>
          <Select
            label={columnLabel}
            names={among.map((each) => source.headers[each])}
            chosen={among.indexOf(col)}
            onChoose={(index) => onColumn(among[index])}
          />
        </View>
        <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={onRemove} />
      </View>
      {children}
      {view.asking && view.question && advised.includes(view.question.col) && (
        <SeparatorChoice question={view.question} chosen={null} onChoose={(decimalSep) => onChange({ decimalSep })} />
      )}
      <AdviceNotices advice={view.advice.filter((advice) => advised.includes(advice.col))} onChange={onChange} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { gap: SPACE.md, paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  top: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  column: { flex: 1 },
}));
