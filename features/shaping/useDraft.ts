import { useCallback, useDeferredValue, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { planError } from '../../services/shaping/check';
import type { Plan } from '../../services/shaping/plan';
import type { Table } from '../../services/table/table';
import {
  draftColumns,
  outputColumns,
  rowsKept,
  stepsOf,
  stepsView,
  type DraftColumn,
  type Steps,
  type StepsView,
} from './shapingModel';

/** What each card of steps works on. */
export interface StepsProps {
  source: Table;
  steps: Steps;
  view: StepsView;
  onChange(change: Partial<Steps>): void;
}

interface Draft {
  editor: StepsProps;
  columns: readonly DraftColumn[];
  setColumns: Dispatch<SetStateAction<readonly DraftColumn[]>>;
  plan: Plan;
  /** Why the plan cannot be previewed or saved. */
  blocker: string | null;
  kept: number;
  unsaved: boolean;
  markSaved(): void;
}

export function useDraft(source: Table, start: Plan): Draft {
  const [steps, setSteps] = useState(() => stepsOf(start));
  const [columns, setColumns] = useState<readonly DraftColumn[]>(() => draftColumns(start, source.headers));
  const snapshot = JSON.stringify([steps, columns]);
  const [saved, setSaved] = useState(snapshot);

  const onChange = useCallback((change: Partial<Steps>) => setSteps((current) => ({ ...current, ...change })), []);
  const view = useMemo(() => stepsView(source, steps), [source, steps]);
  const settled = useMemo(() => ({ ...steps, decimalSep: view.separator }), [steps, view.separator]);
  const plan = { ...settled, columns: outputColumns(columns) };

  // The count may lag a moment behind the keys. Only duplicates depend on which columns are included.
  const counted = useDeferredValue(settled);
  const judged = useDeferredValue(steps.dedupe ? columns : null);
  const kept = useMemo(() => rowsKept(source, counted, judged ?? []), [source, counted, judged]);

  return {
    editor: useMemo(() => ({ source, steps, view, onChange }), [source, steps, view, onChange]),
    columns,
    setColumns,
    plan,
    blocker: view.asking ? 'Choose the decimal separator.' : planError(plan),
    kept,
    unsaved: snapshot !== saved,
    markSaved: () => setSaved(snapshot),
  };
}
