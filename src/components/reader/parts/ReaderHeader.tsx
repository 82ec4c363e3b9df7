import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Ball from '@/components/balls/Ball';
import GlyphButton from '@/components/buttons/GlyphButton';
import BarHeader from '@/components/headers/BarHeader';
import type { IChrome } from '@/hooks/reader/chrome';
import useColumnWidth from '@/hooks/useColumnWidth';
import useRouter from '@/hooks/useRouter';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { IReaderDay, IReaderPage } from '@/lib/types/reader/IReaderPage';
import { useToday } from '@/providers/ClockProvider';
import { formatDay, formatFullDate, formatShortDay } from '@/utils/formatUtils';
import { getPageName } from '@/utils/reader/pageUtils';

import ChromeLayer from './ChromeLayer';
import DayMenu from './DayMenu';
import ModeToggle from './ModeToggle';

interface IReaderHeaderProps {
  date: string;
  page: IReaderPage | undefined;
  mode: TReadMode;
  chrome: IChrome;
  onModeChange: (mode: TReadMode) => void;
}

const ROOMY_WIDTH = 420;
const PLACE = { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } as const;

/** The date and ball of the entry in view, and what can be done with it. */
const ReaderHeader = ({
  date,
  page,
  mode,
  chrome,
  onModeChange
}: IReaderHeaderProps): ReactElement => {
  const router = useRouter();
  const { top } = useSafeAreaInsets();
  const isThisYear = useToday().startsWith(date.slice(0, 4));
  const formatThisYear = useColumnWidth() < ROOMY_WIDTH ? formatShortDay : formatDay;
  // Held from the tap, so that a scroll that is still coasting cannot change what Delete acts on.
  const [menuDay, setMenuDay] = useState<IReaderDay>();

  return (
    <ChromeLayer chrome={chrome} slide={-BAR_HEIGHT} style={PLACE}>
      <View
        testID="reader-header"
        className={mode === 'scroll' ? 'bg-ground' : 'bg-transparent'}
        style={{ paddingTop: top }}
      >
        <BarHeader
          isCrowded
          title={isThisYear ? formatThisYear(date) : formatFullDate(date)}
          subtitle={page ? getPageName(page) : WORDING.common.loading}
          onLeave={router.goBack}
        >
          {page && <Ball key={date} number={page.day.ball} size={28} />}
          <ModeToggle mode={mode} onChange={onModeChange} />
          <GlyphButton
            icon="more"
            testID="reader-menu"
            label={WORDING.reader.menu}
            onPress={() => setMenuDay(page?.day)}
          />
        </BarHeader>
      </View>
      {menuDay && <DayMenu day={menuDay} onClose={() => setMenuDay(undefined)} />}
    </ChromeLayer>
  );
};

export default ReaderHeader;
