import { guessRowHeight } from '@/utils/reader/continuous/rowSizes';
import type { TRow } from '@/utils/reader/continuous/TRow';

import useRowSpace from './useRowSpace';

/** Guesses a row's height on this screen, at this text size. */
const useRowGuess = (): ((row: TRow) => number) => {
  const space = useRowSpace();
  return (row) => guessRowHeight(row, space);
};

export default useRowGuess;
