import { type ReactElement, use } from 'react';

import TaskOverlay from '@/components/archive/parts/TaskOverlay';
import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Prompt from '@/components/views/Prompt';
import useArchiveTask from '@/hooks/archive/useArchiveTask';
import { WORDING } from '@/lib/constants/wording';
import { saveDamagedFiles, type TDamagedFiles } from '@/operations/damagedDiary';
import { RelaunchContext } from '@/providers/RelaunchContext';

const words = WORDING.failure.damage;

const SaveFilesButton = ({ which }: { which: TDamagedFiles }): ReactElement => {
  const { device } = use(RelaunchContext);
  const { state, run, dismiss } = useArchiveTask<true>('Saving damaged files');
  const label = words.save[which];

  const handlePress = (): void =>
    void run(async (task) => (await saveDamagedFiles(device, which, task)) || null);

  return (
    <>
      <TextButton
        kind={which === 'current' ? 'primary' : 'secondary'}
        label={label}
        testID="damage-save"
        onPress={handlePress}
      />
      {state && (
        <TaskOverlay
          label={label}
          failure={words.saveFailed}
          state={state}
          isSettled={state.step === 'finished'}
          onClose={dismiss}
        >
          {() => (
            <Prompt title={label}>
              <AppText>{words.saved}</AppText>
              <TextButton label={WORDING.common.close} testID="damage-saved" onPress={dismiss} />
            </Prompt>
          )}
        </TaskOverlay>
      )}
    </>
  );
};

export default SaveFilesButton;
