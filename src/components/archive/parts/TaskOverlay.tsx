import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import ErrorNote from '@/components/text/ErrorNote';
import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import type { TTaskState } from '@/hooks/archive/useArchiveTask';
import { WORDING } from '@/lib/constants/wording';

import TaskProgress from './TaskProgress';

interface ITaskOverlayProps<TOutcome> {
  label: string;
  /** What a failure says before its cause. */
  failure: string;
  state: TTaskState<TOutcome> | null;
  onClose: () => void;
  children: (outcome: TOutcome) => ReactElement;
}

const TaskOverlay = <TOutcome,>({
  label,
  failure,
  state,
  onClose,
  children
}: ITaskOverlayProps<TOutcome>): ReactElement | null =>
  state && (
    // A stray tap outside must not throw minutes of work away.
    <Overlay label={label} onClose={state.step === 'working' ? () => undefined : onClose}>
      {state.step === 'working' && <TaskProgress progress={state.progress} onCancel={onClose} />}
      {state.step === 'finished' && children(state.outcome)}
      {state.step === 'failed' && (
        <Prompt title={label}>
          <ErrorNote message={`${failure}. ${state.cause}`} />
          <TextButton
            kind="secondary"
            label={WORDING.common.close}
            testID="backup-close"
            onPress={onClose}
          />
        </Prompt>
      )}
    </Overlay>
  );

export default TaskOverlay;
