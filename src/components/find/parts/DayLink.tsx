import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Tappable from '@/components/buttons/Tappable';
import Thumbnail from '@/components/photos/Thumbnail';
import useReaderLink from '@/hooks/reader/useReaderLink';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';

interface IDayLinkProps {
  day: { ball: number; coverFileUri: string | null };
  target: TRoutes['Reader'];
  /** The photo that it opens on, if that is not the cover. */
  fileUri?: string;
  /** What a screen reader says before the ball. */
  label: string;
  testID: string;
  children: ReactNode;
}

/** A row that opens the reader: a day's cover, some words and its ball. */
const DayLink = ({
  day,
  target,
  fileUri,
  label,
  testID,
  children
}: IDayLinkProps): ReactElement => {
  const { thumbnailRef, handlePressIn, handlePress } = useReaderLink(
    target,
    fileUri ?? day.coverFileUri
  );

  const handleOpen = (): void => {
    Keyboard.dismiss();
    handlePress();
  };

  return (
    <Tappable
      testID={testID}
      aria-label={`${label}, ${WORDING.common.ball(day.ball)}`}
      className="flex-row items-center gap-3 border-t border-line px-4 py-3"
      onPressIn={handlePressIn}
      onPress={handleOpen}
    >
      <Thumbnail ref={thumbnailRef} fileUri={day.coverFileUri} className="h-14 w-14 rounded-lg" />
      <View className="flex-1 gap-0.5">{children}</View>
      <Ball number={day.ball} size={28} />
    </Tappable>
  );
};

export default DayLink;
