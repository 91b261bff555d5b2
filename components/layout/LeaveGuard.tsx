import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Confirmation } from '../ui/Confirmation';
import { Sheet } from './Sheet';

interface Props {
  /** Whether leaving would lose something. */
  active: boolean;
  title: string;
  message: string;
}

/** Asks before the user leaves a screen with unsaved work, by button or by gesture. */
export function LeaveGuard({ active, title, message }: Props): ReactElement | null {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active && focused, ({ data }) => setLeaving(data.action));
  const stay = (): void => setLeaving(null);
  return (
    leaving && (
      <Sheet title={title} onClose={stay}>
        <Confirmation
          message={message}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onCancel={stay}
          onConfirm={() => {
            stay();
            navigation.dispatch(leaving);
          }}
        />
      </Sheet>
    )
  );
}
