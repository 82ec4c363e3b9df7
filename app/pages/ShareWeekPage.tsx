import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';

import BarHeader from '@/components/headers/BarHeader';
import CardStudio, { type IStudioState } from '@/components/share/CardStudio';
import { LINE_STYLES } from '@/components/share/lineStyles';
import QuotedDayPicker from '@/components/share/QuotedDayPicker';
import EmptyLine from '@/components/views/EmptyLine';
import Screen from '@/components/views/Screen';
import useStories from '@/hooks/share/useStories';
import useWeek from '@/hooks/useWeek';
import { SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useToday } from '@/providers/ClockProvider';
import { getSaturday } from '@/utils/dateUtils';
import { formatFullWeekRange } from '@/utils/formatUtils';
import { getLineStatus } from '@/utils/outcomeUtils';

const words = WORDING.share;

const ShareWeekPage = ({
  route,
  navigation
}: StackScreenProps<TRoutes, 'ShareWeek'>): ReactElement => {
  const { weekId } = route.params;
  const week = useWeek(weekId);
  const days = useStories(weekId, getSaturday(weekId), 1);
  const today = useToday();
  const [weekday, setWeekday] = useState(SATURDAY);

  const isDelivered = week?.status === 'delivered';
  const quoted = days?.[weekday];

  const renderOptions = ({ styleId, isBusy, onChange }: IStudioState): ReactElement | null =>
    styleId === 'quote' ? (
      <QuotedDayPicker
        weekday={weekday}
        disabled={isBusy}
        onPick={(picked) => {
          setWeekday(picked);
          onChange();
        }}
      />
    ) : null;

  return (
    <Screen>
      <BarHeader
        title={words.weekTitle}
        subtitle={formatFullWeekRange(weekId)}
        onLeave={navigation.goBack}
      />
      {week && !isDelivered && (
        <EmptyLine
          message={getLineStatus(week, today) === 'incomplete' ? words.noLine : words.notDelivered}
        />
      )}
      {isDelivered && days && quoted && (
        <CardStudio
          date={weekId}
          styles={LINE_STYLES}
          content={{ week, days, quoted }}
          renderOptions={renderOptions}
        />
      )}
    </Screen>
  );
};

export default ShareWeekPage;
