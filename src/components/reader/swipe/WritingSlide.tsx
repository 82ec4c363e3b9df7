import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import ScrollHead from '@/components/reader/parts/ScrollHead';
import Writing from '@/components/reader/parts/Writing';
import AppText from '@/components/text/AppText';
import TopFade from '@/components/views/TopFade';
import { BlockScroller } from '@/hooks/reader/BlockScroller';
import { turnTo } from '@/hooks/reader/pager/pageMotion';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import usePageFrame from '@/hooks/reader/pager/usePageFrame';
import useKeys from '@/hooks/reader/useKeys';
import useScrollKeys from '@/hooks/reader/useScrollKeys';
import { TEXT_MARGIN } from '@/lib/constants/reader';
import { WORDING } from '@/lib/constants/wording';
import type { IReadingPosition } from '@/lib/types/IReadingPosition';
import type { TReportPosition } from '@/lib/types/reader/IReaderModeProps';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { formatDay } from '@/utils/formatUtils';
import { getPageStart } from '@/utils/reader/positionUtils';

interface IWritingSlideProps {
  page: IReaderPage;
  pager: IPagerState;
  index: number;
  isInView: boolean;
  /** Set if the reader opened on this page. */
  start: IReadingPosition | undefined;
  onMove: TReportPosition;
}

const WritingSlide = ({
  page,
  pager,
  index,
  isInView,
  start,
  onMove
}: IWritingSlideProps): ReactElement => {
  const handleLayout = usePageFrame(pager, index, null);
  const [scroller] = useState(
    () => new BlockScroller(start ?? getPageStart(page.day.date, page.block), TEXT_MARGIN)
  );
  const { ArrowUp, ArrowDown } = useScrollKeys(scroller);
  useKeys(isInView ? { ArrowUp, ArrowDown } : {});

  const report = (): void => onMove(scroller.getPosition(), scroller.isEndInView(page));
  const arrive = useEffectEvent(() => {
    scroller.restore();
    report();
  });

  useLayoutEffect(() => scroller.setPages([page]), [scroller, page]);
  useLayoutEffect(() => start && scroller.restore(), [scroller, start]);
  useEffect(() => {
    if (isInView) arrive();
  }, [isInView]);

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    if (scroller.read(nativeEvent)) report();
  };

  return (
    <>
      <View className="flex-1" onLayout={handleLayout}>
        <ScrollView
          ref={(node) => scroller.attachScroller(node)}
          tabIndex={isInView ? 0 : -1}
          className="touch-pan-y"
          scrollEventThrottle={16}
          onScroll={handleScroll}
        >
          <ScrollHead scroller={scroller} height={TEXT_MARGIN} />
          <Writing day={page.day} scroller={scroller} />
        </ScrollView>
        <TopFade />
      </View>
      {page.nextDate !== null && (
        <Tappable
          aria-label={WORDING.reader.nextDay(formatDay(page.nextDate))}
          className="min-h-12 flex-row items-center gap-1 self-end px-4"
          onPress={() => scheduleOnUI(turnTo, pager, index + 1)}
        >
          <AppText color="soft" maxScale={1.5}>
            {formatDay(page.nextDate)}
          </AppText>
          <Glyph name="next" color="soft" />
        </Tappable>
      )}
      {page.isDiaryEnd && (
        <AppText variant="subtitle" maxScale={1.5} className="p-4 text-center">
          {WORDING.reader.end}
        </AppText>
      )}
    </>
  );
};

export default WritingSlide;
