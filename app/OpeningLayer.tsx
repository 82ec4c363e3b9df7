import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { clearStageAtom, openingAtom } from '@/hooks/reader/opening/opening';
import useRotation from '@/hooks/reader/useRotation';

import { OpeningStage } from './lateScreens';

/** Lies over every screen, so that opening a day waits for neither the navigator nor the reader. */
const OpeningLayer = ({ frontScreen }: { frontScreen: string }): ReactElement | null => {
  const opening = useAtomValue(openingAtom);
  const clearStage = useSetAtom(clearStageAtom);
  useRotation(frontScreen);

  useEffect(() => {
    if (frontScreen !== 'Reader') clearStage();
  }, [frontScreen, clearStage]);

  return (
    opening && (
      // The reader meets the same failure, and shows it.
      <ErrorBoundary key={opening.id} fallback={null}>
        <OpeningStage opening={opening} />
      </ErrorBoundary>
    )
  );
};

export default OpeningLayer;
