import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH } from '@/lib/constants/layout';

/** All of a phone, upright or sideways. On anything larger, the app's column. */
const useReaderWidth = (): number => {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) <= MAX_COLUMN_WIDTH ? width : MAX_COLUMN_WIDTH;
};

export default useReaderWidth;
