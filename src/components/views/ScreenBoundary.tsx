import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import TextButton from '@/components/buttons/TextButton';
import { logFailure } from '@/device/log';
import { clearStageAtom } from '@/hooks/reader/opening/opening';
import { WORDING } from '@/lib/constants/wording';

import FailureView from './FailureView';

interface IScreenBoundaryProps {
  onGoHome?: () => void;
  children: ReactNode;
}

const { common } = WORDING;

/** Turns a crash in a screen into a message and a way back. */
const ScreenBoundary = ({ onGoHome, children }: IScreenBoundaryProps): ReactElement => {
  const clearStage = useSetAtom(clearStageAtom);

  const handleError = (error: unknown): void => {
    logFailure('Drawing a screen', error);
    // The stage of a reader that never came would hide the message.
    clearStage();
  };

  return (
    <ErrorBoundary
      onReset={useQueryErrorResetBoundary().reset}
      onError={handleError}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <FailureView title={common.crashTitle} note={common.crashNote} error={error}>
          <TextButton label={common.tryAgain} onPress={() => resetErrorBoundary()} />
          {onGoHome && <TextButton kind="secondary" label={common.goHome} onPress={onGoHome} />}
        </FailureView>
      )}
    >
      {children}
    </ErrorBoundary>
  );
};

export default ScreenBoundary;
