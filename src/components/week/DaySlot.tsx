import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import Chip from '@/components/text/Chip';
import ErrorNote from '@/components/text/ErrorNote';
import useDayOpener from '@/hooks/week/useDayOpener';
import { SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { getCalendarDay, getWeekdayIndex } from '@/utils/dateUtils';
import { formatDay, formatShortWeekday, formatWeekday } from '@/utils/formatUtils';
import { getOneLine } from '@/utils/textUtils';

const LOOKS = {
  empty: { icon: 'edit', color: 'onAccent', ring: 'border-on-accent' },
  backfillable: { icon: 'add', color: 'accent', ring: 'border-accent' },
  future: { icon: 'lock', color: 'soft', ring: 'border-soft' },
  closed: { icon: 'lock', color: 'soft', ring: 'border-soft' }
} as const;

const { week, common } = WORDING;

const DaySlot = ({ slot }: { slot: IDaySlot }): ReactElement => {
  const openDay = useDayOpener();
  const [refusal, setRefusal] = useState<{ access: string; why: string | null }>();

  const { date, entry, access, hasDraft } = slot;

  const weekday = getWeekdayIndex(date);
  const look = LOOKS[access];
  const isAccented = !entry && access === 'empty';
  const dateColor = isAccented ? 'onAccent' : undefined;
  const prompt = week.slot[access === 'future' && weekday === SATURDAY ? 'bonus' : access];
  const firstWords = entry && getOneLine(entry.firstWords);
  const state = entry ? common.ball(entry.ball) : week.slotState[access];
  // Midnight may have opened the day since it was refused.
  const whyLocked = refusal?.access === access ? refusal.why : null;

  const handlePress = (): void =>
    setRefusal({ access, why: openDay(slot, formatWeekday(weekday)) });

  return (
    <View>
      <Tappable
        testID={`slot-${date}`}
        aria-label={[formatDay(date), firstWords, hasDraft && week.draft, state]
          .filter(Boolean)
          .join(', ')}
        className={`min-h-[68px] flex-row items-center gap-3 px-3 py-2 ${isAccented ? 'bg-accent' : 'bg-surface'}`}
        onPress={handlePress}
      >
        <View className="w-9 items-center">
          <AppText variant="label" color={dateColor}>
            {formatShortWeekday(weekday).toUpperCase()}
          </AppText>
          <AppText variant="barTitle" color={dateColor}>
            {getCalendarDay(date).day}
          </AppText>
        </View>
        {entry && <Thumbnail fileUri={entry.coverFileUri} className="h-12 w-12 rounded-lg" />}
        <View className="flex-1 items-start gap-1">
          <AppText
            variant={isAccented ? 'strong' : 'subtitle'}
            color={entry ? 'ink' : look.color}
            numberOfLines={entry ? 2 : undefined}
            maxScale={1.7}
            className="self-stretch"
          >
            {firstWords ?? prompt}
          </AppText>
          {hasDraft && <Chip icon="edit" label={week.draft} color={dateColor} />}
        </View>
        {entry ? (
          <Ball number={entry.ball} />
        ) : (
          <View
            className={`h-11 w-11 items-center justify-center rounded-full border border-dashed ${look.ring}`}
          >
            <Glyph name={look.icon} color={look.color} size={20} />
          </View>
        )}
      </Tappable>
      <ErrorNote message={whyLocked} className="px-4 pb-3" />
    </View>
  );
};

export default DaySlot;
