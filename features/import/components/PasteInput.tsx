import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { FailureNotice } from '../../../components/ui/Notice';
import { useDevice } from '../../../context/device';
import { useAction } from '../../../hooks/useAction';
import { explained } from '../../../services/device/failure';
import { MAX_BYTES } from '../../../services/table/limits';
import { countOf } from '../../../services/text/phrases';
import { TYPE } from '../../../theme/tokens';
import { TextCard } from './FileInput';

/** A text box lags with more than this, so a longer paste is shown as an excerpt until the user asks to edit it. */
const LONG_PASTE = 20_000;

const NOTHING_TO_PASTE = 'The clipboard holds no text, or pasting was not allowed. Copy your CSV text and try again.';

export function PasteInput({ text, onChange }: { text: string; onChange(text: string): void }): ReactElement {
  const { clipboard } = useDevice();
  const { run, failure } = useAction(0);
  const [clipboardEmpty, setClipboardEmpty] = useState(false);
  const [folded, setFolded] = useState(false);

  function change(next: string): void {
    setFolded(next.length - text.length > LONG_PASTE);
    setClipboardEmpty(false);
    onChange(next);
  }

  async function paste(): Promise<void> {
    const pasted = await explained(clipboard.read(), 'Could not read the clipboard. Try again.');
    if (pasted === '') setClipboardEmpty(true);
    else change(pasted);
  }

  if (folded) {
    const action =
      text.length > MAX_BYTES
        ? { label: 'Clear', onPress: () => change('') }
        : { label: 'Edit text', onPress: () => setFolded(false) };
    return <TextCard title="CSV text" size={countOf(text.length, 'character')} text={text} action={action} />;
  }
  return (
    <>
      <Field
        multiline
        label="CSV text"
        placeholder="Paste or type rows here, with the headings first"
        value={text}
        error={clipboardEmpty ? NOTHING_TO_PASTE : null}
        onChangeText={change}
        style={styles.box}
      />
      <FailureNotice failure={failure} />
      {text === '' && (
        <Button
          label="Paste from clipboard"
          icon="clipboard-outline"
          look="tonal"
          size="small"
          onPress={() => run(paste)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ box: { ...TYPE.raw, height: 200, textAlignVertical: 'top' } });
