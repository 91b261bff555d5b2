import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { ButtonRow } from '../layout/ButtonRow';
import { AppText } from './AppText';
import { Button } from './Button';
import { FailureNotice } from './Notice';

interface Props {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): Promise<void> | void;
  onCancel(): void;
}

/** The content of a sheet that asks before something that is hard to undo. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { run, busy, failure } = useAction();
  return (
    <>
      <AppText color="secondary">{message}</AppText>
      <FailureNotice failure={failure} />
      <ButtonRow>
        <Button label={cancelLabel} look="quiet" onPress={onCancel} />
        <Button label={confirmLabel} look="danger" disabled={busy} onPress={() => run(async () => onConfirm())} />
      </ButtonRow>
    </>
  );
}
