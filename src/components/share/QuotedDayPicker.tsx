import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import { formatShortWeekday } from '@/utils/formatUtils';

interface IQuotedDayPickerProps {
  /** 0 is Sunday. */
  weekday: number;
  disabled: boolean;
  onPick: (weekday: number) => void;
}

const QuotedDayPicker = ({ weekday, disabled, onPick }: IQuotedDayPickerProps): ReactElement => (
  <View
    role="radiogroup"
    aria-label={WORDING.share.quotedDay}
    className="-mx-3 flex-row justify-center"
  >
    {WORDING.common.weekdays.map((name, index) => (
      <Tappable
        key={name}
        testID="share-quoted-day"
        role="radio"
        aria-label={name}
        aria-checked={index === weekday}
        disabled={disabled}
        className={`h-11 w-11 items-center justify-center rounded-full ${index === weekday ? 'bg-accent' : ''}`}
        onPress={() => onPick(index)}
      >
        <AppText variant="label" color={index === weekday ? 'onAccent' : 'ink'}>
          {formatShortWeekday(index)}
        </AppText>
      </Tappable>
    ))}
  </View>
);

export default QuotedDayPicker;
