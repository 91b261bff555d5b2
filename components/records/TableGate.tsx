import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useHandedPlan, type LiveDraft } from '../../hooks/useHandedPlan';
import { runPlan } from '../../services/shaping/run';
import type { Source } from '../../services/store/records';
import type { Table } from '../../services/table/table';
import { SourceGate } from './SourceGate';
import { LostDraft } from './Unavailable';

/** A Source, or what a draft makes of it. */
export interface Subject {
  source: Source;
  draft: LiveDraft | null;
  table: Table;
  /** Says which of the two it is. */
  label: string;
}

interface Props {
  children(subject: Subject): ReactElement;
}

function Shape({ source, children }: Props & { source: Source }): ReactElement {
  const params = useLocalSearchParams<{ draft?: string }>();
  const draft = useHandedPlan();
  const plan = draft?.plan;
  const result = useMemo(() => plan && runPlan(source, plan), [source, plan]);
  if (params.draft === undefined) return children({ source, draft, table: source, label: source.name });
  if (!result || 'refusal' in result) return <LostDraft sourceId={source.id} />;
  return children({ source, draft, table: result.table, label: `Shaped from ${source.name}` });
}

/** Gives a screen the table that its route names: a Source or, with a draft, its result. */
export function TableGate({ children }: Props): ReactElement {
  return <SourceGate>{(source) => <Shape source={source}>{children}</Shape>}</SourceGate>;
}
