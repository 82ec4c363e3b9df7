import type { ReactElement } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import { turnTo } from '@/hooks/reader/pager/pageMotion';
import { WORDING } from '@/lib/constants/wording';
import type { TPage } from '@/lib/types/reader/TPage';
import { formatDay } from '@/utils/formatUtils';

import type { ISlideProps } from './ISlideProps';

/** At the foot of a day's last page: the day that comes next, or that none does. */
const Onward = ({
  page: { nextDate, isDiaryEnd },
  pager,
  index
}: ISlideProps<TPage>): ReactElement | null => {
  if (isDiaryEnd) {
    return (
      <AppText variant="subtitle" maxScale={1.5} className="px-4 py-3 text-right">
        {WORDING.reader.end}
      </AppText>
    );
  }
  if (nextDate === null) return null;
  return (
    <Tappable
      aria-label={WORDING.reader.nextDay(formatDay(nextDate))}
      className="min-h-11 flex-row items-center gap-1 self-end px-4"
      onPress={() => scheduleOnUI(turnTo, pager, index + 1)}
    >
      <AppText variant="subtitle" maxScale={1.5}>
        {formatDay(nextDate)}
      </AppText>
      <Glyph name="next" color="soft" size={18} />
    </Tappable>
  );
};

export default Onward;
