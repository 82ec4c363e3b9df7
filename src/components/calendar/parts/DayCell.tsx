import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import type { TPressDay } from '@/hooks/calendar/useCalendar';
import useReaderLink from '@/hooks/reader/useReaderLink';
import { WORDING } from '@/lib/constants/wording';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { formatDay } from '@/utils/formatUtils';
import { isFillable } from '@/utils/weekUtils';

interface IDayCellProps {
  slot: IDaySlot;
  onPress: TPressDay;
}

const { calendar, common, week } = WORDING;

const IN_CORNER = { position: 'absolute', bottom: 2, right: 2 } as const;

const DayCell = ({ slot, onPress }: IDayCellProps): ReactElement => {
  const { date, entry, access, hasDraft } = slot;
  const { thumbnailRef, handlePressIn, handlePress } = useReaderLink({ date }, entry?.coverFileUri);
  const isToday = access === 'empty';
  const isOpen = isFillable(access);
  const state = entry ? common.ball(entry.ball) : week.slotState[access];
  return (
    <Tappable
      testID={`calendar-day-${date}`}
      aria-label={[formatDay(date), isToday && calendar.isToday, hasDraft && week.draft, state]
        .filter(Boolean)
        .join(', ')}
      className="flex-1 gap-0.5 p-0.5"
      onPressIn={entry && handlePressIn}
      onPress={() => onPress(slot, entry && handlePress)}
    >
      <AppText
        variant="label"
        color={isToday ? 'onAccent' : entry ? 'ink' : 'soft'}
        className={`min-w-6 self-center overflow-hidden rounded-full text-center ${isToday ? 'bg-accent' : ''}`}
      >
        {Number(date.slice(-2))}
      </AppText>
      {entry && (
        <>
          <Thumbnail
            ref={thumbnailRef}
            fileUri={entry.coverFileUri}
            className="flex-1 rounded-lg"
          />
          <Ball number={entry.ball} size={22} style={IN_CORNER} />
        </>
      )}
      {!entry && (isOpen || hasDraft) && (
        <View
          className={`flex-1 items-center justify-center rounded-lg border border-dashed ${isOpen ? 'border-accent' : 'border-soft'}`}
        >
          <Glyph name={hasDraft ? 'edit' : 'add'} color={isOpen ? 'accent' : 'soft'} size={18} />
        </View>
      )}
    </Tappable>
  );
};

export default DayCell;
