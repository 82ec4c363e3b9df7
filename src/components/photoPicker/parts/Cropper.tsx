import { compact } from 'es-toolkit/array';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import GlyphButton from '@/components/buttons/GlyphButton';
import SegmentedChoice from '@/components/buttons/SegmentedChoice';
import TextButton from '@/components/buttons/TextButton';
import FooterError from '@/components/text/FooterError';
import SheetHeader from '@/components/views/SheetHeader';
import useCropper, { type ICropperProps } from '@/hooks/editor/useCropper';
import { CROP_SHAPES } from '@/lib/constants/cropping';
import { WORDING } from '@/lib/constants/wording';
import { type ICrop, UNCROPPED } from '@/utils/cropUtils';
import type { ISize } from '@/utils/photoUtils';

import CropArea, { type ICropArea } from './CropArea';
import Spinner from './Spinner';

export interface ICropperHandle {
  stepBack: () => void;
}

interface ICropperViewProps extends ICropperProps {
  ref: Ref<ICropperHandle>;
  warning: string | null;
}

const words = WORDING.photos;

const SHAPES = [null, ...CROP_SHAPES].map((value) => ({
  value,
  label: value ? `${value.width}:${value.height}` : words.original
}));

const Cropper = ({ ref, warning, ...props }: ICropperViewProps): ReactElement => {
  const cropper = useCropper(props);
  const { index, opened, start, isBusy, problem } = cropper;

  const area = useRef<ICropArea>(null);
  const [room, setRoom] = useState<ISize>();

  const count = props.chosen.length;
  const isLast = index === count - 1;
  const canKeep = !isBusy && opened !== undefined;
  const isUnloadable = problem !== null && !opened;

  useImperativeHandle(ref, () => ({ stepBack: cropper.handlePrevious }));

  const getCrop = (): ICrop => area.current?.getCrop() ?? start;

  return (
    <>
      <SheetHeader
        title={words.cropTitle}
        subtitle={words.progress(index + 1, count)}
        onClose={props.onClose}
      />
      <View
        testID="crop-area"
        className="flex-1 overflow-hidden bg-black"
        onLayout={({ nativeEvent: { layout } }) => setRoom(layout)}
      >
        {opened && room && (
          <CropArea
            key={JSON.stringify([index, start])}
            ref={area}
            uri={opened.uri}
            shape={opened.shape}
            start={start}
            room={room}
          />
        )}
        {isBusy && <Spinner />}
      </View>
      <View className="gap-1 px-4 py-2">
        <FooterError message={compact([problem, warning]).join('\n')} />
        {!isUnloadable && (
          <View className="items-center">
            <SegmentedChoice<ISize | null>
              label={words.shape}
              options={SHAPES}
              chosen={start.frameShape}
              onChoose={cropper.handleShape}
            />
          </View>
        )}
        {problem && (
          <TextButton
            testID="crop-skip"
            kind="plain"
            label={words.leaveOut}
            onPress={cropper.handleSkip}
          />
        )}
        {!problem && !isLast && (
          <TextButton
            testID="crop-all"
            kind="plain"
            label={(index === 0 ? words.addAll : words.addRest)(count - index)}
            disabled={!canKeep}
            onPress={() => cropper.handleKeepRest(getCrop())}
          />
        )}
        <View className="flex-row flex-wrap items-center gap-2">
          <GlyphButton
            testID="crop-back"
            icon="previous"
            label={index > 0 ? words.previous : words.backToSheet}
            onPress={cropper.handlePrevious}
          />
          {isUnloadable ? (
            <TextButton
              className="grow"
              label={WORDING.common.tryAgain}
              onPress={cropper.handleRetry}
            />
          ) : (
            <>
              <TextButton
                testID="crop-whole"
                kind="secondary"
                label={words.keepWhole}
                disabled={!canKeep}
                onPress={() => cropper.handleKeep(UNCROPPED)}
              />
              <TextButton
                testID="crop-confirm"
                className="grow"
                label={isLast ? words.done : words.next}
                disabled={!canKeep}
                onPress={() => cropper.handleKeep(getCrop())}
              />
            </>
          )}
        </View>
      </View>
    </>
  );
};

export default Cropper;
