import { useEffect, useRef, useState } from 'react';
import { Failure } from '../services/device/failure';
import { MOTION } from '../theme/tokens';

export interface Action {
  run(work: () => Promise<unknown>): void;
  busy: boolean;
  failure: Failure | null;
}

/**
 * Runs a save, a share or another device call once at a time, and keeps its failure to show.
 * After a success it stays busy for `pauseMs`, since the work may end between two taps of a double tap.
 */
export function useAction(pauseMs: number = MOTION.doubleTap): Action {
  const locked = useRef(false);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [state, setState] = useState<Omit<Action, 'run'>>({ busy: false, failure: null });
  useEffect(() => () => clearTimeout(pause.current), []);

  function release(failure: Failure | null): void {
    locked.current = false;
    setState({ busy: false, failure });
  }

  function run(work: () => Promise<unknown>): void {
    if (locked.current) return;
    locked.current = true;
    setState({ busy: true, failure: null });
    new Promise((resolve) => resolve(work())).then(
      () => {
        pause.current = setTimeout(() => release(null), pauseMs);
      },
      (error: unknown) =>
        release(error instanceof Failure ? error : new Failure('Something went wrong. Try again.', error)),
    );
  }

  return { run, ...state };
}
