import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import Chip from '@/components/text/Chip';
import ErrorNote from '@/components/text/ErrorNote';
import useDayOpener from '@/hooks/week/useDayOpener';
import { SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { useToday } from '@/providers/ClockProvider';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatDay, formatWeekday } from '@/utils/formatUtils';
import { isLockingTonight } from '@/utils/weekUtils';

import DayStamp from './DayStamp';

const QUIET = { frame: 'min-h-11', icon: null, color: 'soft' } as const;
const LOOKS = {
  empty: { frame: 'min-h-14 bg-accent', icon: 'edit', color: 'onAccent' },
  backfillable: { frame: 'min-h-14', icon: 'add', color: 'accent' },
  /** Open, but older than the diary, so not missed. The status invites the diarist to it. */
  optional: { ...QUIET, icon: 'add' },
  future: QUIET,
  closed: QUIET
} as const;

const words = WORDING.week;

const getPrompt = ({ date, access, isBeforeDiary }: IDaySlot, today: string): string => {
  if (access === 'future') return getWeekdayIndex(date) === SATURDAY ? words.slot.bonus : '';
  if (isBeforeDiary && access !== 'empty') return access === 'closed' ? words.slot.beforeDiary : '';
  if (access === 'backfillable' && isLockingTonight(date, today)) return words.slot.lastChance;
  return words.slot[access];
};

/** A day without an entry. It opens the editor, or says why it cannot. */
const UnwrittenDayRow = ({ slot }: { slot: IDaySlot }): ReactElement => {
  const today = useToday();
  const openDay = useDayOpener();
  const [refusal, setRefusal] = useState<{ access: string; why: string | null }>();

  const { date, access, hasDraft, isBeforeDiary } = slot;
  const look = access === 'backfillable' && isBeforeDiary ? 'optional' : access;
  const { frame, icon, color } = LOOKS[look];
  const isToday = access === 'empty';
  const prompt = getPrompt(slot, today);
  // Midnight may have opened the day since it was refused.
  const whyLocked = refusal?.access === access ? refusal.why : null;

  const handlePress = (): void =>
    setRefusal({ access, why: openDay(slot, formatWeekday(getWeekdayIndex(date))) });

  return (
    <View>
      <Tappable
        testID={`slot-${date}`}
        aria-label={[formatDay(date), prompt, hasDraft && words.draft, words.slotState[access]]
          .filter(Boolean)
          .join(', ')}
        className={`flex-row items-center gap-3 py-0.5 pl-2 pr-4 ${frame}`}
        onPress={handlePress}
      >
        <DayStamp date={date} color={look === 'backfillable' ? undefined : color} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-1">
          <AppText
            variant={isToday ? 'strong' : 'subtitle'}
            color={color}
            maxScale={1.7}
            className="shrink"
          >
            {prompt}
          </AppText>
          {hasDraft && <Chip label={words.draft} color={color} />}
        </View>
        {icon && <Glyph name={icon} color={color} />}
      </Tappable>
      <ErrorNote message={whyLocked} className="px-4 pb-3" />
    </View>
  );
};

export default UnwrittenDayRow;
