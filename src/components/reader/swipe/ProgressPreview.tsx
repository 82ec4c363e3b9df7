import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import { clampTo } from '@/utils/motionUtils';

interface IProgressPreviewProps {
  day: IEntryWithPhotos;
  number: number;
  /** The length of the bar. */
  width: number;
}

const WIDTH = 104;

/** What the finger is over, shown under the progress bar. */
const ProgressPreview = ({ day, number, width }: IProgressPreviewProps): ReactElement => {
  const center = ((number + 0.5) * width) / (day.photos.length + 1);
  const left = clampTo(center - WIDTH / 2, [0, width - WIDTH]);
  const photo = day.photos[number];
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
        {photo ? `${number + 1} / ${day.photos.length}` : WORDING.reader.writing}
      </AppText>
    </View>
  );
};

export default ProgressPreview;
