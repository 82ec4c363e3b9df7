import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Prompt from '@/components/views/Prompt';
import { WORDING } from '@/lib/constants/wording';
import type { IProgress } from '@/operations/archive/task';
import { useTheme } from '@/providers/ThemeContext';

const { archive, common } = WORDING;

interface ITaskProgressProps {
  progress: IProgress;
  onCancel: () => void;
}

const TaskProgress = ({ progress, onCancel }: ITaskProgressProps): ReactElement => {
  const { colors } = useTheme();
  const { stage, fraction } = progress;
  const title = archive.stages[stage];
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
            className="h-2 overflow-hidden rounded-full border border-line bg-surface"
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
        disabled={stage === 'replacing' || stage === 'stopping'}
        onPress={onCancel}
      />
    </Prompt>
  );
};

export default TaskProgress;
