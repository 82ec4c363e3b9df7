import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ScrollHead from '@/components/reader/parts/ScrollHead';
import AppText from '@/components/text/AppText';
import type { IChrome } from '@/hooks/reader/chrome';
import useContinuousPages from '@/hooks/reader/useContinuousPages';
import useKeys from '@/hooks/reader/useKeys';
import useScrollKeys from '@/hooks/reader/useScrollKeys';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import type { IReaderModeProps } from '@/lib/types/reader/IReaderModeProps';

import ScrollAnchor from './ScrollAnchor';
import StackedPage from './StackedPage';
import { SharpPagesContext } from './StackedPicture';

interface IContinuousViewProps extends IReaderModeProps {
  chrome: IChrome;
}

// The first child is the head, which stays put while pages arrive under it.
const KEEP_PLACE = { minIndexForVisible: 1 };
const LEAST_WRITING_HEIGHT = 200;

const ContinuousView = ({ chrome, ...reading }: IContinuousViewProps): ReactElement => {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { scroller, mounted, sharp, handleScroll } = useContinuousPages(reading, chrome);
  const keys = useScrollKeys(scroller);
  useKeys({ ...keys, ArrowLeft: keys.PageUp, ArrowRight: keys.PageDown });

  return (
    <ScrollAnchor scroller={scroller}>
      <ScrollView
        ref={(node) => scroller.attachScroller(node)}
        testID="reader-scroller"
        tabIndex={0}
        style={{ marginTop: top }}
        maintainVisibleContentPosition={KEEP_PLACE}
        scrollsToTop={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={48}
        onScroll={handleScroll}
      >
        <ScrollHead scroller={scroller} height={BAR_HEIGHT} />
        <SharpPagesContext value={sharp}>
          {mounted.map((page) => (
            <StackedPage key={page.key} page={page} scroller={scroller} />
          ))}
        </SharpPagesContext>
        {/* Room for the last paragraph to reach the top, so that it can be the one in view. */}
        <View style={{ height: height - top - LEAST_WRITING_HEIGHT }}>
          {mounted.at(-1)?.isDiaryEnd && (
            <AppText variant="subtitle" className="mx-4 border-t border-line py-8 text-center">
              {WORDING.reader.end}
            </AppText>
          )}
        </View>
      </ScrollView>
    </ScrollAnchor>
  );
};

export default ContinuousView;
