import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import BarHeader from '@/components/headers/BarHeader';
import FooterError from '@/components/text/FooterError';
import type { ILibraryPhoto } from '@/device/photoLibrary/IPhotoLibrary';
import useCropStep from '@/hooks/editor/useCropStep';
import { WHOLE_PHOTO } from '@/lib/constants/cropping';
import { WORDING } from '@/lib/constants/wording';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { ISize } from '@/utils/photoUtils';

import ConfirmButton from './ConfirmButton';
import CropStage, { type ICropStage } from './CropStage';
import ShapeChoice from './ShapeChoice';
import Spinner from './Spinner';

interface ICropStepProps {
  photo: ILibraryPhoto;
  position: number;
  count: number;
  /** Without a photo, this one was skipped. */
  onNext: (photo?: IPhoto) => void;
  onClose: () => void;
}

const words = WORDING.photos;

const CropStep = ({ photo, position, count, onNext, onClose }: ICropStepProps): ReactElement => {
  const { opened, isBusy, problem, handleKeep, handleRetry } = useCropStep(photo, onNext);

  const stage = useRef<ICropStage>(null);
  const [frameShape, setFrameShape] = useState<ISize | null>(null);
  const [room, setRoom] = useState<ISize>();

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // Not on a change of height: an error shrinks the stage, and must not undo the crop.
    if (!room || room.width !== layout.width)
      setRoom({ width: layout.width, height: layout.height });
  };

  return (
    <>
      <BarHeader
        leave="close"
        title={words.cropTitle}
        subtitle={words.progress(position, count)}
        onLeave={onClose}
      >
        <ConfirmButton
          testID="crop-confirm"
          label={position < count ? words.next : words.done}
          disabled={isBusy || !opened}
          onPress={() => handleKeep(stage.current?.getRect() ?? WHOLE_PHOTO)}
        />
      </BarHeader>
      <View testID="crop-stage" className="flex-1 overflow-hidden bg-black" onLayout={handleLayout}>
        {opened && room && (
          <CropStage
            // Each frame starts with the photo centred in it.
            key={JSON.stringify([frameShape, room])}
            ref={stage}
            uri={opened.uri}
            shape={opened.shape}
            frameShape={frameShape ?? opened.shape}
            room={room}
          />
        )}
        {isBusy && <Spinner />}
      </View>
      <View className="gap-2 px-4 py-2">
        <FooterError message={problem} />
        {problem && (
          <TextButton
            testID="crop-skip"
            kind="secondary"
            label={words.skip}
            onPress={() => onNext()}
          />
        )}
        {problem && !opened ? (
          <TextButton kind="secondary" label={WORDING.common.tryAgain} onPress={handleRetry} />
        ) : (
          <>
            <ShapeChoice shape={frameShape} onChoose={setFrameShape} />
            <TextButton
              testID="crop-whole"
              kind="secondary"
              label={words.keepWhole}
              disabled={isBusy}
              onPress={() => handleKeep(WHOLE_PHOTO)}
            />
          </>
        )}
      </View>
    </>
  );
};

export default CropStep;
