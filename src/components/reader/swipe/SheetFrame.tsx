import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import ThemeScope from '@/components/views/ThemeScope';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import { MAX_MEASURE, SWIPE_HEADER_HEIGHT, TEXT_MARGIN } from '@/lib/constants/reader';
import type { IWritingPage } from '@/lib/types/reader/TPage';

import Onward from './Onward';

interface ISheetFrameProps {
  page: IWritingPage;
  pager: IPagerState;
  index: number;
  onFootLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

const MARGIN = 10;

/** A sheet of the theme's paper, with the next day at its foot. */
const SheetFrame = ({ onFootLayout, children, ...place }: ISheetFrameProps): ReactElement => {
  const screen = useReaderScreen();
  const { paper } = useReaderThemes();

  const width = Math.min(screen.width - (screen.side + MARGIN) * 2, MAX_MEASURE + TEXT_MARGIN * 2);

  return (
    <ThemeScope theme={paper} className="flex-1 self-center" style={{ width }}>
      <View
        className="flex-1 rounded-t-xl bg-surface pt-3"
        style={{ marginTop: screen.top + SWIPE_HEADER_HEIGHT }}
      >
        {children}
      </View>
      <View
        className="-mt-px min-h-3 rounded-b-xl bg-surface"
        style={{ marginBottom: Math.max(screen.bottom, MARGIN) }}
        onLayout={onFootLayout}
      >
        <Onward {...place} />
      </View>
    </ThemeScope>
  );
};

export default SheetFrame;
