import { useState, type ReactElement, type ReactNode } from 'react';
import { useLibraryActions } from '../../context/library';
import { useNavigate } from '../../hooks/useNavigate';
import type { Listings } from '../../services/store/records';
import type { Renamable } from '../../services/store/store';
import { ButtonRow } from '../layout/ButtonRow';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { NameForm } from '../ui/NameForm';
import { DeleteQuestion, deleteTitle } from './DeleteRecord';

interface Props {
  kind: Renamable;
  record: Listings[Renamable];
  /** Details to show above the two buttons. */
  children?: ReactNode;
}

/** A header button whose sheet renames or deletes the screen's record. */
export function ManageRecord({ kind, record, children }: Props): ReactElement {
  const navigate = useNavigate();
  const { rename } = useLibraryActions();
  // One sheet changes its content, since iOS cannot present a modal while another is closing.
  const [step, setStep] = useState<'details' | 'rename' | 'delete' | null>(null);
  const close = (): void => setStep(null);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Details, rename or delete" onPress={() => setStep('details')} />
      {step && (
        <Sheet
          title={{ details: record.name, rename: `Rename this ${kind}`, delete: deleteTitle(kind) }[step]}
          onClose={close}
        >
          {step === 'details' && (
            <>
              {children}
              <ButtonRow>
                {/* Delete stands where Cancel comes next, so that a double tap deletes nothing. */}
                <Button label={`Delete ${kind}`} icon="trash-outline" look="danger" onPress={() => setStep('delete')} />
                <Button label="Rename" icon="pencil-outline" look="tonal" onPress={() => setStep('rename')} />
              </ButtonRow>
            </>
          )}
          {step === 'rename' && (
            <NameForm label="Name" initial={record.name} onSave={(name) => rename(kind, record.id, name).then(close)} />
          )}
          {step === 'delete' && (
            <DeleteQuestion kind={kind} entry={record} onDeleted={navigate.back} onCancel={close} />
          )}
        </Sheet>
      )}
    </>
  );
}
