import { useWindowDimensions } from 'react-native';

import useReaderWidth from '@/hooks/reader/useReaderWidth';
import type { IRowSpace } from '@/utils/reader/continuous/rowSizes';

import useTextScale from './useTextScale';

const useRowSpace = (): IRowSpace => {
  const { height, fontScale } = useWindowDimensions();
  return { width: useReaderWidth(), height, textScale: useTextScale() * fontScale };
};

export default useRowSpace;
