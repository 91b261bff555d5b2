import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useNavigate } from '../../hooks/useNavigate';
import type { Damaged, RecordKind } from '../../services/store/records';
import { capitalised } from '../../services/text/phrases';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { DeleteSheet } from './DeleteRecord';

interface DeadEndProps {
  title: string;
  text: string;
  way?: { label: string; path: string };
}

/** The screen behind a link that leads nowhere any more. */
export function DeadEnd({ title, text, way = { label: 'Go to the Library', path: '/' } }: DeadEndProps): ReactElement {
  return (
    <Screen title="Rowloupe">
      <EmptyState icon="compass-outline" title={title} text={text}>
        <Button label={way.label} onPress={() => router.dismissTo(way.path)} />
      </EmptyState>
    </Screen>
  );
}

export function LostDraft({ sourceId }: { sourceId: string }): ReactElement {
  return (
    <DeadEnd
      title="This draft is gone"
      text="A shaping lasts only while the app is open, unless you save it as a recipe. The source is unchanged."
      way={{ label: 'Open the source', path: `/source/${sourceId}` }}
    />
  );
}

/** The screen of a record that is deleted or, where `entry` is given, damaged. */
export function Unavailable({ kind, entry }: { kind: RecordKind; entry?: Damaged }): ReactElement {
  const navigate = useNavigate();
  const [deleting, setDeleting] = useState(false);
  if (!entry)
    return <DeadEnd title={`This ${kind} is gone`} text="It is no longer in the Library. It may have been deleted." />;
  return (
    <Screen title={capitalised(kind)}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={`This ${kind} is unreadable`}
        text="Its stored copy is damaged. Your other records are not affected."
      >
        <Button label={`Delete ${kind}`} look="danger" onPress={() => setDeleting(true)} />
      </EmptyState>
      {deleting && (
        <DeleteSheet kind={kind} entry={entry} onDeleted={navigate.back} onCancel={() => setDeleting(false)} />
      )}
    </Screen>
  );
}
