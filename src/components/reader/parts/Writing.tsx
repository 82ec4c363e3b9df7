import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import AppText from '@/components/text/AppText';
import type { BlockScroller } from '@/hooks/reader/BlockScroller';
import { TEXT_MARGIN } from '@/lib/constants/reader';
import type { IReaderDay } from '@/lib/types/reader/IReaderPage';

import WrittenAt from './WrittenAt';

interface IWritingProps {
  day: IReaderDay;
  scroller: BlockScroller;
}

/** A day's text, closed by its ball. */
const Writing = ({ day, scroller }: IWritingProps): ReactElement => (
  <View style={{ paddingHorizontal: TEXT_MARGIN }}>
    <View testID={`reader-text-${day.date}`}>
      {day.paragraphs.map((text, index) => (
        <View
          key={index}
          collapsable={false}
          ref={(node) => scroller.attachBlock(day.date, day.photos.length + index, node)}
        >
          <AppText selectable variant="prose">
            {text}
          </AppText>
        </View>
      ))}
    </View>
    <View className="items-center gap-3 py-10">
      <Ball number={day.ball} size={64} />
      <WrittenAt day={day} />
    </View>
  </View>
);

export default Writing;
