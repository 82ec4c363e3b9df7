import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import useImport from '@/hooks/archive/useImport';
import { WORDING } from '@/lib/constants/wording';

import { ImportView } from './parts/FlowViews';

interface IRestoreButtonProps {
  kind: 'primary' | 'plain';
  /** How many are written. */
  days?: number;
}

/** Import, as the first launch offers it while no day is written. */
const RestoreButton = ({ kind, days = 0 }: IRestoreButtonProps): ReactElement => {
  const flow = useImport();
  return (
    <>
      {days > 0 ? (
        <AppText testID="welcome-days" variant="subtitle" className="p-2 text-center">
          {WORDING.welcome.daysHere(days)}
        </AppText>
      ) : (
        <TextButton
          kind={kind}
          label={WORDING.archive.restoreLabel}
          testID="welcome-restore"
          onPress={flow.handleStart}
        />
      )}
      <ImportView flow={flow} />
    </>
  );
};

export default RestoreButton;
