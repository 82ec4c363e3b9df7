import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { modeAtom, pageAtom } from '@/atoms/readerAtoms';
import GlyphButton from '@/components/buttons/GlyphButton';
import SegmentedChoice from '@/components/buttons/SegmentedChoice';
import ChromeLayer from '@/components/reader/parts/ChromeLayer';
import type { IChrome } from '@/hooks/reader/chrome';
import useModeChoice from '@/hooks/reader/useModeChoice';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import useRouter from '@/hooks/useRouter';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import { SWIPE_VEIL } from '@/lib/constants/reader';
import { WORDING } from '@/lib/constants/wording';
import type { TPage } from '@/lib/types/reader/TPage';
import { useReaderStore, useReaderValue } from '@/providers/ReaderContext';
import { useTheme } from '@/providers/ThemeContext';
import { getHeaderBottom } from '@/utils/reader/photoLayout';

import PageTitle from './PageTitle';
import ReaderMenu from './ReaderMenu';

const words = WORDING.reader;

const PLACE = { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } as const;
const MODES = (['swipe', 'scroll'] as const).map((value) => ({
  value,
  label: words[`${value}Mode`],
  icon: `${value}Mode` as const,
  testID: `reader-mode-${value}`
}));

/** The date and ball of the entry in view, and what can be done with it. */
const ReaderHeader = ({ chrome }: { chrome: IChrome }): ReactElement => {
  const router = useRouter();
  const store = useReaderStore();
  const screen = useReaderScreen();
  const { colors } = useTheme();
  const handleMode = useModeChoice();
  const mode = useReaderValue(modeAtom);
  // Fixed when the menu opens, so that a scroll that is still coasting cannot change what Delete acts on.
  const [menuPage, setMenuPage] = useState<TPage>();

  const isSwipe = mode === 'swipe';

  return (
    <ChromeLayer chrome={chrome} slide={-BAR_HEIGHT} style={PLACE}>
      <View
        testID="reader-header"
        style={{
          height: isSwipe ? getHeaderBottom(screen) : screen.top + BAR_HEIGHT,
          paddingTop: screen.top,
          paddingHorizontal: screen.side,
          backgroundColor: isSwipe ? SWIPE_VEIL : colors.ground
        }}
      >
        <View className="flex-row items-center px-1" style={{ height: BAR_HEIGHT }}>
          <GlyphButton icon="back" label={WORDING.common.back} onPress={router.goBack} />
          <PageTitle />
          <SegmentedChoice label={words.mode} options={MODES} chosen={mode} onChoose={handleMode} />
          <GlyphButton
            icon="more"
            testID="reader-menu"
            label={words.menu}
            onPress={() => setMenuPage(store.get(pageAtom))}
          />
        </View>
      </View>
      {menuPage && <ReaderMenu page={menuPage} onClose={() => setMenuPage(undefined)} />}
    </ChromeLayer>
  );
};

export default ReaderHeader;
