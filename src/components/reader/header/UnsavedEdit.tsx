import { atom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dateAtom, modeAtom, pageAtom } from '@/atoms/readerAtoms';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import ChromeLayer from '@/components/reader/parts/ChromeLayer';
import AppText from '@/components/text/AppText';
import type { IChrome } from '@/hooks/reader/chrome';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import useDiaryQuery from '@/hooks/useDiaryQuery';
import useRouter from '@/hooks/useRouter';
import { BAR_HEIGHT, GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import { useReaderValue } from '@/providers/ReaderContext';
import { getDraftDates } from '@/storage/draftsStorage';
import { getHeaderBottom } from '@/utils/reader/photoLayout';

const entryDateAtom = atom((get) => (get(pageAtom)?.kind === 'close' ? '' : get(dateAtom)));

/** Says that the day in view has an edit that was never saved, and leads to it. */
const UnsavedEdit = ({ chrome }: { chrome: IChrome }): ReactElement | null => {
  const router = useRouter();
  const screen = useReaderScreen();
  const dates = useDiaryQuery(['unsavedEdits'], (sql) => getDraftDates(sql, '0', '9'), {
    gcTime: 0
  });
  const date = useReaderValue(entryDateAtom);
  const mode = useReaderValue(modeAtom);

  if (!dates?.includes(date)) return null;
  return (
    <ChromeLayer
      chrome={chrome}
      slide={-BAR_HEIGHT}
      style={{
        position: 'absolute',
        zIndex: 1,
        top: mode === 'swipe' ? getHeaderBottom(screen) : screen.top + BAR_HEIGHT,
        right: screen.side + GUTTER
      }}
    >
      <Tappable
        testID="reader-unsaved"
        aria-label={WORDING.reader.continueEdit}
        className="h-11 justify-center"
        onPress={() => router.navigate('Editor', { date })}
      >
        <View className="flex-row items-center gap-1 rounded-full border border-line bg-surface px-3 py-1">
          <Glyph name="edit" color="accent" size={16} />
          <AppText variant="note" color="ink" maxScale={1.5}>
            {WORDING.reader.unsavedEdit}
          </AppText>
        </View>
      </Tappable>
    </ChromeLayer>
  );
};

export default UnsavedEdit;
