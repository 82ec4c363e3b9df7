import type { ReactElement } from 'react';

import { dateAtom, pageAtom } from '@/atoms/readerAtoms';
import Ball from '@/components/balls/Ball';
import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { useReaderValue } from '@/providers/ReaderContext';
import { formatDay, formatFullDate, formatShortDay, formatWeekRange } from '@/utils/formatUtils';
import { getPageName } from '@/utils/reader/pageNames';

const NARROW_WIDTH = 380;
const ROOMY_WIDTH = 390;

/** Names the page in view, and leads to Find. The week's close is no entry, and has no ball. */
const PageTitle = (): ReactElement => {
  const router = useRouter();
  const width = useReaderWidth();
  const today = useToday();
  const date = useReaderValue(dateAtom);
  const page = useReaderValue(pageAtom);

  const formatThisYear = width < ROOMY_WIDTH ? formatShortDay : formatDay;
  const inFull = formatFullDate(date);
  const withYear = width < NARROW_WIDTH ? WORDING.reader.tightDate(date, inFull) : inFull;
  const day = today.startsWith(date.slice(0, 4)) ? formatThisYear(date) : withYear;
  const title = page?.kind === 'close' ? formatWeekRange(page.weekId) : day;
  const subtitle = page ? getPageName(page) : WORDING.common.loading;

  return (
    <>
      <Tappable
        testID="reader-date"
        aria-label={WORDING.reader.findFrom(`${title}, ${subtitle}`)}
        className="h-11 flex-1 justify-center"
        onPress={() => router.push('Find')}
      >
        <AppText
          adjustsFontSizeToFit
          variant={width < NARROW_WIDTH ? 'tightTitle' : 'barTitle'}
          maxScale={1}
          numberOfLines={1}
        >
          {title}
        </AppText>
        <AppText variant="label" maxScale={1.1} numberOfLines={1}>
          {subtitle}
        </AppText>
      </Tappable>
      {page && page.kind !== 'close' && (
        <Ball key={page.day.ball} number={page.day.ball} size={28} style={{ marginRight: 6 }} />
      )}
    </>
  );
};

export default PageTitle;
