import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useHandoff, type Handoffs } from '../context/handoff';
import type { Plan } from '../services/shaping/plan';

export type LiveDraft = Handoffs['draft'] & { onChange(change: Partial<Plan>): void };

/** The draft that the route names. A change to it shows here and on each screen that it came through. */
export function useHandedPlan(): LiveDraft | null {
  const handed = useHandoff('draft', useLocalSearchParams<{ draft?: string }>().draft);
  const [plan, setPlan] = useState(handed?.plan);
  if (!handed || !plan) return null;
  return {
    ...handed,
    plan,
    onChange(change) {
      setPlan({ ...plan, ...change });
      handed.onChange?.(change);
    },
  };
}
