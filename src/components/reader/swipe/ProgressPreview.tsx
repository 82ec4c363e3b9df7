import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import useColumnWidth from '@/hooks/useColumnWidth';
import { GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import type { IReaderDay } from '@/lib/types/reader/IReaderPage';
import { clampTo } from '@/utils/reader/zoomUtils';

interface IProgressPreviewProps {
  day: IReaderDay;
  block: number;
  /** Where its segment lies across the screen. */
  center: number;
}

const WIDTH = 104;

/** What the finger is over, shown under the progress bar. */
const ProgressPreview = ({ day, block, center }: IProgressPreviewProps): ReactElement => {
  const left = clampTo(center - WIDTH / 2, [GUTTER, useColumnWidth() - GUTTER - WIDTH]);
  const photo = day.photos[block];
  return (
    <View
      aria-hidden
      pointerEvents="none"
      testID="reader-preview"
      className="items-center gap-1 rounded-xl border border-line bg-surface p-1"
      style={{ width: WIDTH, transform: [{ translateX: left }] }}
    >
      <View className="h-24 items-center justify-center self-stretch">
        {photo ? (
          <Thumbnail fileUri={photo.fileUri} className="h-full w-full rounded-lg" />
        ) : (
          <Ball number={day.ball} />
        )}
      </View>
      <AppText variant="label" color="ink">
        {photo ? `${block + 1} / ${day.photos.length}` : WORDING.reader.writing}
      </AppText>
    </View>
  );
};

export default ProgressPreview;
