import { useAtomValue } from 'jotai';
import { useWindowDimensions } from 'react-native';

import { readerTextScaleAtom } from '@/atoms/settingAtoms';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import { guessRowHeight } from '@/utils/reader/continuous/rowSizes';
import type { TRow } from '@/utils/reader/continuous/TRow';

/** Guesses a row's height on this screen, at this text size. */
const useRowGuess = (): ((row: TRow) => number) => {
  const width = useReaderWidth();
  const { height, fontScale } = useWindowDimensions();
  const textScale = useAtomValue(readerTextScaleAtom) * fontScale;
  return (row) => guessRowHeight(row, { width, height }, textScale);
};

export default useRowGuess;
