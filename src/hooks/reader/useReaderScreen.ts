import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IScreen } from '@/utils/reader/photoLayout';

import useReaderWidth from './useReaderWidth';

const useReaderScreen = (): IScreen => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return { width: useReaderWidth(), height, top, bottom, side: Math.max(left, right) };
};

export default useReaderScreen;
