import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Tappable from '@/components/buttons/Tappable';
import DayHeading from '@/components/reader/parts/DayHeading';
import PhotoFacts from '@/components/reader/parts/PhotoFacts';
import Writing from '@/components/reader/parts/Writing';
import AppText from '@/components/text/AppText';
import type { BlockScroller } from '@/hooks/reader/BlockScroller';
import useColumnWidth from '@/hooks/useColumnWidth';
import useRouter from '@/hooks/useRouter';
import { TOUCH_TARGET } from '@/lib/constants/layout';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { describePhoto } from '@/utils/reader/pageUtils';
import { isBlank } from '@/utils/textUtils';

import StackedPicture from './StackedPicture';

interface IStackedPageProps {
  page: IReaderPage;
  scroller: BlockScroller;
}

/** A page at its natural height, which is known before its photo has loaded. */
const StackedPage = ({ page, scroller }: IStackedPageProps): ReactElement => {
  const router = useRouter();
  const width = useColumnWidth();
  const { day, block, photo } = page;

  if (!photo) {
    return (
      <View collapsable={false} className="pt-2">
        <Writing day={day} scroller={scroller} />
      </View>
    );
  }
  return (
    <View
      collapsable={false}
      ref={(node) => scroller.attachBlock(day.date, block, node)}
      className="pb-3"
    >
      {block === 0 && (
        <View className="flex-row items-center gap-3 border-t border-line px-6 py-4">
          <DayHeading page={page} />
          <Ball number={day.ball} size={36} />
        </View>
      )}
      <Tappable
        aria-label={describePhoto(page, photo)}
        testID={`reader-photo-${photo.id}`}
        style={{ height: Math.max(TOUCH_TARGET, Math.round((width * photo.height) / photo.width)) }}
        unstable_pressDelay={120}
        onPress={() => router.navigate('Photo', { date: day.date, photoId: photo.id })}
      >
        <StackedPicture page={page} fileUri={photo.fileUri} />
      </Tappable>
      <View className="px-6">
        <PhotoFacts date={day.date} photo={photo} />
        {!isBlank(photo.caption) && (
          <AppText selectable color="soft">
            {photo.caption}
          </AppText>
        )}
      </View>
    </View>
  );
};

export default memo(StackedPage);
