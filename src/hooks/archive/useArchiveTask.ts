import { useRef, useState } from 'react';

import { logFailure } from '@/device/log';
import type { IProgress, ITask } from '@/operations/archive/task';
import { getErrorMessage, isDamage } from '@/utils/errorUtils';

export type TTaskState<TOutcome> =
  | { step: 'working'; progress: IProgress }
  | { step: 'failed'; cause: string }
  | { step: 'finished'; outcome: TOutcome };

interface IArchiveTask<TOutcome> {
  /** Null while there is nothing to show. */
  state: TTaskState<TOutcome> | null;
  /** Does nothing while other work is under way. Work that returns null leaves nothing to show. */
  run: (work: (task: ITask) => Promise<TOutcome | null>) => Promise<void>;
  /** Stops the work that is under way, or else puts its outcome away. */
  dismiss: () => void;
}

const getPercent = ({ fraction = -1 }: IProgress): number => Math.floor(fraction * 100);

/** Follows long work from its progress to its outcome or the cause of its failure. */
const useArchiveTask = <TOutcome>(action: string): IArchiveTask<TOutcome> => {
  const [state, setState] = useState<TTaskState<TOutcome> | null>(null);
  const [damage, setDamage] = useState<unknown>(null);
  const underWay = useRef<AbortController | null>(null);

  // The screen's error boundary offers the ways out.
  if (damage) throw damage;

  const run: IArchiveTask<TOutcome>['run'] = async (work) => {
    if (underWay.current) return;
    underWay.current = new AbortController();
    const { signal } = underWay.current;
    let shown: IProgress | undefined;
    const onProgress = (progress: IProgress): void => {
      const isSame =
        shown?.activity === progress.activity && getPercent(shown) === getPercent(progress);
      if (isSame || signal.aborted) return;
      shown = progress;
      setState({ step: 'working', progress });
    };
    const next = await work({ onProgress, signal }).then(
      (outcome): typeof state => outcome && { step: 'finished', outcome },
      (error): typeof state => {
        if (signal.aborted) return null;
        logFailure(action, error);
        if (isDamage(error)) setDamage(error);
        return { step: 'failed', cause: getErrorMessage(error) };
      }
    );
    underWay.current = null;
    setState(next);
  };

  const dismiss = (): void => {
    underWay.current?.abort();
    setState(underWay.current && { step: 'working', progress: { activity: 'stopping' } });
  };

  return { state, run, dismiss };
};

export default useArchiveTask;
