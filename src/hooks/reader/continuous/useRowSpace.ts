import { useWindowDimensions } from 'react-native';

import useReaderSetting from '@/hooks/reader/useReaderSetting';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import type { IRowSpace } from '@/utils/reader/continuous/rowSizes';

const useRowSpace = (): IRowSpace => {
  const { height, fontScale } = useWindowDimensions();
  return {
    width: useReaderWidth(),
    height,
    textScale: useReaderSetting('readerTextScale') * fontScale
  };
};

export default useRowSpace;
