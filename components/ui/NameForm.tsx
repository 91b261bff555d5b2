import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { Button } from './Button';
import { Field } from './Field';
import { FailureNotice } from './Notice';

interface Props {
  label: 'Name' | 'Title';
  initial: string;
  onSave(name: string): Promise<void>;
}

/** The content of a sheet that asks for a name. A failed save keeps what was typed. */
export function NameForm({ label, initial, onSave }: Props): ReactElement {
  const [text, setText] = useState(initial);
  const { run, busy, failure } = useAction();
  const name = text.trim();
  const save = (): void => {
    if (name !== '') run(() => onSave(name));
  };
  return (
    <>
      <Field
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        label={label}
        value={text}
        error={name === '' ? `Enter a ${label.toLowerCase()}.` : null}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <FailureNotice failure={failure} />
      <Button label="Save" size="main" disabled={busy || name === ''} onPress={save} />
    </>
  );
}
