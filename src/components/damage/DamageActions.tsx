import { type ReactElement, use, useState } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import useArchiveTask from '@/hooks/archive/useArchiveTask';
import { WORDING } from '@/lib/constants/wording';
import { setDiaryAside } from '@/operations/damagedDiary';
import { RelaunchContext } from '@/providers/RelaunchContext';

import SaveFilesButton from './SaveFilesButton';

const words = WORDING.failure.damage;

const SetAsideQuestion = ({ onCancel }: { onCancel: () => void }): ReactElement => {
  const { device, relaunch } = use(RelaunchContext);
  const { state, run } = useArchiveTask('Setting the diary aside');
  const isWorking = state?.step === 'working';

  const handleConfirm = (): void =>
    void run(async ({ onProgress }) => {
      onProgress({ activity: 'replacing' });
      await setDiaryAside(device);
      relaunch();
      return null;
    });

  // An attempt that failed has closed the database.
  const handleClose = (): void => {
    if (!isWorking) (state ? relaunch : onCancel)();
  };

  return (
    <Overlay label={words.question} isPinned={isWorking} onClose={handleClose}>
      <Prompt title={words.question}>
        <AppText>{words.questionNote}</AppText>
        <ErrorNote message={state?.step === 'failed' ? state.cause : null} />
        <TextButton
          label={words.setAside}
          testID="damage-confirm"
          disabled={isWorking}
          onPress={handleConfirm}
        />
        <TextButton
          kind="plain"
          label={WORDING.common.cancel}
          disabled={isWorking}
          onPress={handleClose}
        />
      </Prompt>
    </Overlay>
  );
};

/** The ways out of a database that SQLite cannot read. */
const DamageActions = (): ReactElement => {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <SaveFilesButton which="current" />
      <TextButton
        kind="secondary"
        label={words.restore}
        testID="damage-restore"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <SetAsideQuestion onCancel={() => setIsAsking(false)} />}
    </>
  );
};

export default DamageActions;
