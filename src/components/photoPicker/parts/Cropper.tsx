import { compact } from 'es-toolkit/array';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import GlyphButton from '@/components/buttons/GlyphButton';
import SegmentedChoice from '@/components/buttons/SegmentedChoice';
import TextButton from '@/components/buttons/TextButton';
import FooterError from '@/components/text/FooterError';
import SheetHeader from '@/components/views/SheetHeader';
import useCropper, { type ICropperProps } from '@/hooks/editor/useCropper';
import { CROP_SHAPES } from '@/lib/constants/cropping';
import { WORDING } from '@/lib/constants/wording';
import { UNCROPPED } from '@/utils/cropUtils';
import type { ISize } from '@/utils/photoUtils';

import ConfirmButton from './ConfirmButton';
import CropStage, { type ICropStage } from './CropStage';
import Spinner from './Spinner';

const words = WORDING.photos;

const SHAPES = [null, ...CROP_SHAPES].map((value) => ({
  value,
  label: value ? `${value.width}:${value.height}` : words.original
}));

const Cropper = ({
  warning,
  ...props
}: ICropperProps & { warning: string | null }): ReactElement => {
  const cropper = useCropper(props);
  const { index, opened, start, isBusy, problem } = cropper;

  const stage = useRef<ICropStage>(null);
  const [room, setRoom] = useState<ISize>();

  const count = props.chosen.length;
  const isLast = index === count - 1;
  const canKeep = !isBusy && opened !== undefined;

  return (
    <>
      <SheetHeader
        title={words.cropTitle}
        subtitle={words.progress(index + 1, count)}
        onClose={props.onClose}
      >
        <GlyphButton
          testID="crop-back"
          icon="previous"
          label={index > 0 ? words.previous : words.backToSheet}
          onPress={cropper.handlePrevious}
        />
        <ConfirmButton
          testID="crop-confirm"
          label={isLast ? words.done : words.next}
          disabled={!canKeep}
          onPress={() => cropper.handleKeep(stage.current?.getCrop() ?? start)}
        />
      </SheetHeader>
      <View
        testID="crop-stage"
        className="flex-1 overflow-hidden bg-black"
        onLayout={({ nativeEvent: { layout } }) => setRoom(layout)}
      >
        {opened && room && (
          <CropStage
            key={JSON.stringify([index, start])}
            ref={stage}
            uri={opened.uri}
            shape={opened.shape}
            start={start}
            room={room}
          />
        )}
        {isBusy && <Spinner />}
      </View>
      <View className="gap-2 px-4 py-2">
        <FooterError message={compact([problem, warning]).join('\n')} />
        {problem && (
          <TextButton
            testID="crop-skip"
            kind="secondary"
            label={words.skip}
            onPress={cropper.handleSkip}
          />
        )}
        {problem && !opened ? (
          <TextButton
            kind="secondary"
            label={WORDING.common.tryAgain}
            onPress={cropper.handleRetry}
          />
        ) : (
          <>
            <SegmentedChoice<ISize | null>
              label={words.shape}
              options={SHAPES}
              chosen={start.frameShape}
              onChoose={cropper.handleShape}
            />
            {!isLast && (
              <TextButton
                testID="crop-all"
                label={index === 0 ? words.keepAll : words.keepRest}
                disabled={!canKeep}
                onPress={cropper.handleKeepAll}
              />
            )}
            <TextButton
              testID="crop-whole"
              kind="secondary"
              label={words.keepWhole}
              disabled={!canKeep}
              onPress={() => cropper.handleKeep(UNCROPPED)}
            />
          </>
        )}
      </View>
    </>
  );
};

export default Cropper;
