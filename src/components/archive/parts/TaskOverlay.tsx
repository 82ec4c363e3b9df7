import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import type { TTaskState } from '@/hooks/archive/useArchiveTask';
import { WORDING } from '@/lib/constants/wording';
import type { IProgress } from '@/operations/archive/task';
import { useTheme } from '@/providers/ThemeContext';

const { archive, common } = WORDING;

interface ITaskProgressProps {
  progress: IProgress;
  onCancel: () => void;
}

interface ITaskOverlayProps<TOutcome> {
  label: string;
  /** What a failure says before its cause. */
  failure: string;
  state: TTaskState<TOutcome>;
  /** Closing would lose nothing. */
  isSettled: boolean;
  onClose: () => void;
  children: (outcome: TOutcome) => ReactElement;
}

const TaskProgress = ({ progress, onCancel }: ITaskProgressProps): ReactElement => {
  const { colors } = useTheme();
  const { activity, fraction } = progress;
  const title = archive.activities[activity];
  const percent = Math.floor((fraction ?? 0) * 100);
  return (
    <Prompt title={title}>
      <View className="h-6 justify-center">
        {fraction === undefined ? (
          <ActivityIndicator aria-label={title} color={colors.accent} />
        ) : (
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-2 overflow-hidden rounded-full border border-line bg-ground"
          >
            <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
          </View>
        )}
      </View>
      <AppText variant="note">{archive.keepOpen}</AppText>
      <TextButton
        kind="secondary"
        label={common.cancel}
        testID="backup-stop"
        disabled={activity === 'replacing' || activity === 'stopping'}
        onPress={onCancel}
      />
    </Prompt>
  );
};

const TaskOverlay = <TOutcome,>({
  label,
  failure,
  state,
  isSettled,
  onClose,
  children
}: ITaskOverlayProps<TOutcome>): ReactElement => {
  // A stray tap, pull or Back must not throw minutes of work away.
  const isPinned = state.step !== 'failed' && !isSettled;
  return (
    <Overlay label={label} isPinned={isPinned} onClose={isPinned ? () => undefined : onClose}>
      {state.step === 'working' && <TaskProgress progress={state.progress} onCancel={onClose} />}
      {state.step === 'finished' && children(state.outcome)}
      {state.step === 'failed' && (
        <Prompt title={label}>
          <ErrorNote message={`${failure}. ${state.cause}`} />
          <TextButton
            kind="secondary"
            label={common.close}
            testID="backup-close"
            onPress={onClose}
          />
        </Prompt>
      )}
    </Overlay>
  );
};

export default TaskOverlay;
