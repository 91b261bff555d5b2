import { useHandOver, type Handoffs } from '../context/handoff';
import { useNavigate } from './useNavigate';

type SourceScreen = 'shape' | 'result' | 'statistics' | 'overview';

export type OpenOnSource = (
  sourceId: string,
  screen: SourceScreen,
  draft?: Handoffs['draft'] | null,
  column?: number,
) => void;

/** Opens one of a Source's screens, on the Source itself or on what a draft makes of it. */
export function useOpenOnSource(): OpenOnSource {
  const navigate = useNavigate();
  const handOver = useHandOver();
  return (sourceId, screen, draft, column) => {
    const query = [draft && `draft=${handOver('draft', draft)}`, column !== undefined && `column=${column}`].filter(
      Boolean,
    );
    navigate.open(`/source/${sourceId}/${screen}${query.length > 0 ? '?' : ''}${query.join('&')}`);
  };
}
