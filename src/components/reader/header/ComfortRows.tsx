import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { modeAtom } from '@/atoms/readerAtoms';
import { fixedReadModeAtom, isReaderDarkAtom, readerTextScaleAtom } from '@/atoms/settingAtoms';
import Tappable from '@/components/buttons/Tappable';
import SwitchRow from '@/components/fields/SwitchRow';
import Scrubber from '@/components/reader/parts/Scrubber';
import AppText from '@/components/text/AppText';
import useColumnWidth from '@/hooks/useColumnWidth';
import { TOUCH_TARGET } from '@/lib/constants/layout';
import { TEXT_SCALES } from '@/lib/constants/reader';
import { WORDING } from '@/lib/constants/wording';
import { useReaderValue } from '@/providers/ReaderContext';

const words = WORDING.reader;

const PADDING = 5;

/** Text size, the dark page and one mode for every day. Each choice takes effect at once, behind the menu. */
const ComfortRows = (): ReactElement => {
  const width = useColumnWidth() - (PADDING + TOUCH_TARGET) * 2;
  const mode = useReaderValue(modeAtom);
  const [textScale, setTextScale] = useAtom(readerTextScaleAtom);
  const [isDark, setIsDark] = useAtom(isReaderDarkAtom);
  const [fixedMode, setFixedMode] = useAtom(fixedReadModeAtom);

  const size = TEXT_SCALES.indexOf(textScale);

  const handleSize = (stop: number): void => setTextScale(TEXT_SCALES[stop] ?? textScale);

  const renderLetter = (name: 'smaller' | 'larger', step: number): ReactElement => (
    <Tappable
      isRepeatable
      testID={`reader-size-${name}`}
      aria-label={words[name]}
      className="h-11 w-11 items-center justify-center"
      onPress={() => handleSize(size + step)}
    >
      <AppText variant="prose" maxScale={1} style={{ fontSize: 19 + step * 5 }}>
        {words.letter}
      </AppText>
    </Tappable>
  );

  return (
    <>
      <View className="flex-row items-center" style={{ padding: PADDING }}>
        {renderLetter('smaller', -1)}
        <Scrubber
          testID="reader-size"
          label={words.textSize}
          width={width}
          count={TEXT_SCALES.length}
          value={size}
          valueText={`${Math.round(textScale * 100)}%`}
          onHold={handleSize}
          onStep={(step) => handleSize(size + step)}
        >
          <View pointerEvents="none" className="flex-row items-center justify-around">
            <View className="absolute inset-x-2 h-0.5 bg-line" />
            {TEXT_SCALES.map((scale, stop) => (
              <View key={scale} className="h-6 w-6 items-center justify-center">
                <View
                  className={`rounded-full ${stop === size ? 'h-6 w-6 bg-accent' : 'h-2 w-2 bg-soft'}`}
                />
              </View>
            ))}
          </View>
        </Scrubber>
        {renderLetter('larger', 1)}
      </View>
      <SwitchRow
        icon="moon"
        testID="reader-dark"
        label={words.darkPage}
        isOn={isDark}
        onChange={setIsDark}
      />
      <SwitchRow
        icon="pin"
        testID="reader-fixed-mode"
        label={words.fixedMode}
        isOn={fixedMode !== null}
        onChange={(isOn) => setFixedMode(isOn ? mode : null)}
      />
    </>
  );
};

export default ComfortRows;
