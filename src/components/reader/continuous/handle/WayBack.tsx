import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dateAtom, jumpAtom, modeAtom, wayBackAtom } from '@/atoms/readerAtoms';
import GlyphButton from '@/components/buttons/GlyphButton';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import ChromeLayer from '@/components/reader/parts/ChromeLayer';
import AppText from '@/components/text/AppText';
import type { IChrome } from '@/hooks/reader/chrome';
import useWrittenDates from '@/hooks/reader/continuous/useWrittenDates';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import { BAR_HEIGHT, GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import type { IPosition } from '@/lib/types/reader/IPosition';
import { useReaderStore, useReaderValue } from '@/providers/ReaderContext';
import { formatFullDate } from '@/utils/formatUtils';
import { getHeaderBottom } from '@/utils/reader/photoLayout';

const words = WORDING.continuous;

const Offer = ({ chrome, left }: { chrome: IChrome; left: IPosition }): ReactElement | null => {
  const store = useReaderStore();
  const screen = useReaderScreen();
  const dates = useWrittenDates();
  const dateInView = useReaderValue(dateAtom);
  // The foot of swipe mode belongs to the caption.
  const isAtTop = useReaderValue(modeAtom) === 'swipe';

  const handleClose = (): void => store.set(wayBackAtom, null);
  const handleBack = (): void => {
    store.set(jumpAtom, left);
    handleClose();
  };

  if (left.date === dateInView || !dates.includes(left.date)) return null;
  const edge = isAtTop ? { top: getHeaderBottom(screen) } : { bottom: screen.bottom + GUTTER };
  return (
    <ChromeLayer
      chrome={chrome}
      slide={isAtTop ? -BAR_HEIGHT : BAR_HEIGHT}
      style={{ position: 'absolute', left: GUTTER, right: GUTTER, ...edge }}
    >
      <View className="max-w-full flex-row items-center self-center rounded-full border border-line bg-surface">
        <Tappable
          testID="reader-way-back"
          className="min-h-11 shrink flex-row items-center gap-2 py-1 pl-4"
          onPress={handleBack}
        >
          <Glyph name="undo" color="accent" size={20} />
          <AppText variant="strong" maxScale={1.5} className="shrink">
            {words.backTo(formatFullDate(left.date))}
          </AppText>
        </Tappable>
        <GlyphButton icon="close" label={words.stayHere} onPress={handleClose} />
      </View>
    </ChromeLayer>
  );
};

/** After a jump by the handle, offers the place that it left, in either mode. */
const WayBack = ({ chrome }: { chrome: IChrome }): ReactElement | null => {
  const left = useReaderValue(wayBackAtom);
  return left && <Offer chrome={chrome} left={left} />;
};

export default WayBack;
