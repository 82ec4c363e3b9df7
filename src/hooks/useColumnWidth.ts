import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH } from '@/lib/constants/layout';

/** The width of the app, which on a wide window is less than the window's. */
const useColumnWidth = (): number => Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);

export default useColumnWidth;
