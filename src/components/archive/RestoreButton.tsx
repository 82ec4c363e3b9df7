import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import useImport from '@/hooks/archive/useImport';
import { WORDING } from '@/lib/constants/wording';

import { ImportView } from './parts/FlowViews';

/** Import, as the first launch offers it. */
const RestoreButton = ({ onRestored }: { onRestored?: () => void }): ReactElement => {
  const flow = useImport(onRestored);
  return (
    <>
      <TextButton
        kind="plain"
        label={WORDING.archive.restoreLabel}
        testID="welcome-restore"
        onPress={flow.handleStart}
      />
      <ImportView flow={flow} />
    </>
  );
};

export default RestoreButton;
