import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import useReaderLink from '@/hooks/reader/useReaderLink';
import { WORDING } from '@/lib/constants/wording';
import type { IWrittenMonth } from '@/lib/types/find/IWrittenMonth';
import { formatMonthYear } from '@/utils/formatUtils';

interface IMonthCoverProps {
  month: IWrittenMonth;
  label: string;
  onTurnCalendar?: (date: string) => void;
}

/** Opens the month's first written day, or turns the calendar there. */
const MonthCover = ({ month, label, onTurnCalendar }: IMonthCoverProps): ReactElement => {
  const { date, dayCount, coverFileUri } = month;
  const { thumbnailRef, handlePressIn, handlePress } = useReaderLink(
    { date, marks: '' },
    coverFileUri
  );

  const handleOpen = (): void => {
    Keyboard.dismiss();
    if (onTurnCalendar) onTurnCalendar(date);
    else handlePress();
  };

  return (
    <Tappable
      testID={`find-month-${date.slice(0, 7)}`}
      aria-label={`${formatMonthYear(date)}, ${WORDING.find.daysWritten(dayCount)}`}
      className="gap-0.5"
      onPressIn={onTurnCalendar ? undefined : handlePressIn}
      onPress={handleOpen}
    >
      <Thumbnail ref={thumbnailRef} fileUri={coverFileUri} className="aspect-square rounded-lg" />
      <AppText variant="label" color="ink" className="text-center">
        {label}
      </AppText>
    </Tappable>
  );
};

export default MonthCover;
