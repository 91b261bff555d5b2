import type { ReactElement } from 'react';
import { useLibraryActions } from '../../context/library';
import { nameOf, type Listed, type RecordKind } from '../../services/store/records';
import { quoted } from '../../services/text/phrases';
import { Sheet } from '../layout/Sheet';
import { Confirmation } from '../ui/Confirmation';
import { KINDS } from './kinds';

interface Props {
  kind: RecordKind;
  entry: Listed<RecordKind>;
  onDeleted(): void;
  onCancel(): void;
}

export function deleteTitle(kind: RecordKind): string {
  return `Delete this ${kind}?`;
}

export function DeleteQuestion({ kind, entry, onDeleted, onCancel }: Props): ReactElement {
  const { remove } = useLibraryActions();
  return (
    <Confirmation
      message={`${quoted(nameOf(entry))} will be erased from Rowloupe for good. ${KINDS[kind].kept}`}
      confirmLabel="Delete"
      onConfirm={() => remove(kind, entry.id).then(onDeleted)}
      onCancel={onCancel}
    />
  );
}

export function DeleteSheet(props: Props): ReactElement {
  return (
    <Sheet title={deleteTitle(props.kind)} onClose={props.onCancel}>
      <DeleteQuestion {...props} />
    </Sheet>
  );
}
