import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useHandoff } from '../../context/handoff';
import type { Plan } from '../../services/shaping/plan';
import { runPlan } from '../../services/shaping/run';
import type { Source } from '../../services/store/records';
import type { Table } from '../../services/table/table';
import { SourceGate } from './SourceGate';
import { LostDraft } from './Unavailable';

/** A Source, or what a plan makes of it. */
export interface Subject {
  source: Source;
  plan: Plan | null;
  table: Table;
  /** Says which of the two it is. */
  label: string;
}

interface Props {
  children(subject: Subject): ReactElement;
}

function Shape({ source, children }: Props & { source: Source }): ReactElement {
  const { draft } = useLocalSearchParams<{ draft?: string }>();
  const plan = useHandoff('draft', draft)?.plan ?? null;
  const result = useMemo(() => plan && runPlan(source, plan), [source, plan]);
  if (draft === undefined) return children({ source, plan, table: source, label: source.name });
  if (!result || 'refusal' in result) return <LostDraft sourceId={source.id} />;
  return children({ source, plan, table: result.table, label: `Shaped from ${source.name}` });
}

/** Gives a screen the table that its route names: a Source or, with a draft, its result. */
export function TableGate({ children }: Props): ReactElement {
  return <SourceGate>{(source) => <Shape source={source}>{children}</Shape>}</SourceGate>;
}
