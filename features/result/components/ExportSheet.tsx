import { useMemo, useState, type ReactElement } from 'react';
import { Sheet } from '../../../components/layout/Sheet';
import { AdviceNotices } from '../../../components/ui/AdviceNotices';
import { Button } from '../../../components/ui/Button';
import { DelimiterChoice } from '../../../components/ui/DelimiterChoice';
import { Described } from '../../../components/ui/Described';
import { FailureNotice } from '../../../components/ui/Notice';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useDevice } from '../../../context/device';
import { useSettings } from '../../../context/settings';
import { useAction } from '../../../hooks/useAction';
import { DELIMITER_NAMES, type Delimiter } from '../../../services/csv/delimiter';
import { shareCsv } from '../../../services/export/share';
import type { Plan } from '../../../services/shaping/plan';
import { safeFileName } from '../../../services/text/fileName';
import { countOf } from '../../../services/text/phrases';
import { protectionView, type Result } from '../resultModel';

interface Props {
  name: string;
  result: Result;
  sourceDelimiter: Delimiter;
  onChange(change: Partial<Plan>): void;
  onClose(): void;
}

export function ExportSheet({ name, result, sourceDelimiter, onChange, onClose }: Props): ReactElement {
  const device = useDevice();
  const protectFormulas = useSettings().settings.formulaProtection;
  const { run, busy, failure } = useAction();
  const [delimiter, setDelimiter] = useState<Delimiter>(',');
  const [bom, setBom] = useState(false);
  const protection = useMemo(() => protectionView(result, protectFormulas), [result, protectFormulas]);
  const { table } = result;
  // The sheet stays open under the system's: iOS cannot present one while a modal is closing.
  const share = (): void => run(() => shareCsv(device, name, table, { delimiter, protectFormulas, bom }));
  return (
    <Sheet
      title="Export"
      onClose={onClose}
      actions={<Button label="Share CSV" icon="share-outline" size="main" disabled={busy} onPress={share} />}
    >
      <Described
        icon="document-text-outline"
        title={safeFileName(name, 'csv')}
        text={`${countOf(table.rows.length, 'row')} and ${countOf(table.headers.length, 'column')}`}
      />
      <DelimiterChoice
        chosen={delimiter}
        hint={sourceDelimiter === ',' ? undefined : `The source uses ${DELIMITER_NAMES[sourceDelimiter]}.`}
        onChoose={setDelimiter}
      />
      <SwitchRow
        icon="language-outline"
        label="Add a BOM for Excel"
        hint="Excel then shows accents properly."
        on={bom}
        onChange={setBom}
      />
      <Described
        icon={protectFormulas ? 'shield-checkmark-outline' : 'shield-outline'}
        title={`Formula protection is ${protectFormulas ? 'on' : 'off'}`}
        text={protection.summary}
      />
      <AdviceNotices
        advice={[...result.advice.filter(({ weight }) => weight === 'flaw'), ...protection.advice]}
        onChange={onChange}
      />
      <FailureNotice failure={failure} />
    </Sheet>
  );
}
