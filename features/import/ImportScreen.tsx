import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LeaveGuard } from '../../components/layout/LeaveGuard';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DelimiterChoice, DelimiterOffer } from '../../components/ui/DelimiterChoice';
import { Field } from '../../components/ui/Field';
import { FailureNotice, Notice } from '../../components/ui/Notice';
import { useHandoff, useHandOver } from '../../context/handoff';
import { useLibrary } from '../../context/library';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useNavigate } from '../../hooks/useNavigate';
import type { Delimiter } from '../../services/csv/delimiter';
import { takePaste, type CsvText, type LoadedFile } from '../../services/csv/intake';
import { nameOf } from '../../services/store/records';
import type { ReviewProgress } from '../../services/structure/review';
import { MAX_BYTES, MAX_COLUMNS, MAX_ROWS } from '../../services/table/limits';
import { withoutExtension } from '../../services/text/fileName';
import { formatCount, formatSize, freeName, quoted } from '../../services/text/phrases';
import { PickZone, TextCard } from './components/FileInput';
import { PasteInput } from './components/PasteInput';
import { checkImport, type Rejection } from './importModel';

const LIMITS = `UTF-8 text of up to ${formatSize(MAX_BYTES)}, ${formatCount(MAX_ROWS)} rows and ${MAX_COLUMNS} columns. Rowloupe keeps a copy and never changes your original.`;

function rejectionOf(file: LoadedFile | null): Rejection | null {
  return file && 'error' in file ? { error: `${quoted(file.name)}: ${file.error}`, hint: null } : null;
}

export function ImportScreen(): ReactElement {
  const params = useLocalSearchParams<{ file?: string }>();
  const handed = useHandoff('file', params.file);
  const handOver = useHandOver();
  const { source: sources } = useLibrary();
  const navigate = useNavigate();
  const [file, setFile] = useState<(CsvText & { name: string }) | null>(handed && 'text' in handed ? handed : null);
  const [text, setText] = useState('');
  const [typedName, setTypedName] = useState<string | null>(null);
  const [delimiter, setDelimiter] = useState<Delimiter>(',');
  const [rejection, setRejection] = useState(rejectionOf(handed));
  const [progress, setProgress] = useState<ReviewProgress | null>(null);
  const picker = useFilePicker((picked) => {
    setRejection(rejectionOf(picked));
    if ('text' in picked) setFile(picked);
  });

  const origin = params.file === undefined ? 'paste' : 'file';
  const name =
    typedName ??
    freeName(origin === 'paste' ? 'Pasted table' : withoutExtension(file?.name ?? ''), new Set(sources.map(nameOf)));
  const hasInput = file !== null || text !== '';
  const nameError = hasInput && name.trim() === '' ? 'Enter a name.' : null;
  const blocker = hasInput
    ? nameError
    : origin === 'paste'
      ? 'Paste or type some CSV text first.'
      : 'Choose a file first.';

  function chooseDelimiter(chosen: Delimiter): void {
    setDelimiter(chosen);
    if (hasInput) setRejection(null);
  }

  function keep(made: ReviewProgress): void {
    setProgress(made);
    setDelimiter(made.document.delimiter);
  }

  function review(): void {
    const checked = checkImport(file ?? takePaste(text), delimiter, progress);
    setRejection('error' in checked ? checked : null);
    if ('error' in checked) return;
    navigate.open(`/review?text=${handOver('review', { ...checked, origin, name: name.trim(), onProgress: keep })}`);
  }

  return (
    <Screen
      title={origin === 'paste' ? 'Import text' : 'Import a file'}
      status={blocker}
      actions={<Button label="Review" size="main" disabled={blocker !== null} onPress={review} />}
    >
      {origin === 'paste' && <PasteInput text={text} onChange={setText} />}
      {file && (
        <TextCard
          title={file.name}
          size={formatSize(file.bytes)}
          text={file.text}
          action={{ label: 'Choose another file', onPress: picker.pick }}
        />
      )}
      {origin === 'file' && !file && <PickZone onPick={picker.pick} />}
      <FailureNotice failure={picker.failure} />
      {rejection && <DelimiterOffer hint={rejection.hint} onChoose={chooseDelimiter} />}
      {rejection && <Notice tone="error" message={rejection.error} />}
      <DelimiterChoice chosen={delimiter} onChoose={chooseDelimiter} />
      <Field label="Name" autoCapitalize="sentences" value={name} error={nameError} onChangeText={setTypedName} />
      {!rejection && (
        <AppText kind="note" color="muted">
          {LIMITS}
        </AppText>
      )}
      <LeaveGuard
        active={text !== ''}
        title="Discard this text?"
        message="It is not saved until you review and accept it."
      />
    </Screen>
  );
}
