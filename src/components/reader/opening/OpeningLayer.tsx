import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { openingAtom } from '@/hooks/reader/opening/opening';
import useTurning from '@/hooks/reader/useTurning';

import OpeningStage from './OpeningStage';

/** Lies over every screen, so that opening a day waits for neither the navigator nor the reader. */
const OpeningLayer = ({ frontScreen }: { frontScreen: string }): ReactElement | null => {
  const [opening, setOpening] = useAtom(openingAtom);
  useTurning(frontScreen);

  return (
    opening && (
      // The reader meets the same failure, and shows it.
      <ErrorBoundary key={opening.id} fallback={null}>
        <OpeningStage opening={opening} onDone={() => setOpening(null)} />
      </ErrorBoundary>
    )
  );
};

export default OpeningLayer;
