import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import useColumnWidth from '@/hooks/useColumnWidth';
import { GUTTER } from '@/lib/constants/layout';
import { DAYS_IN_WEEK, SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import { formatShortWeekday, formatWeekday } from '@/utils/formatUtils';
import { getSixNumbers } from '@/utils/weekUtils';

import Ball from './Ball';

interface IWeekLineProps {
  /** Seven places from Sunday; null where the day is unwritten. */
  balls: (number | null)[];
  /** The weekday whose label is accented, and whose place is ringed while it is empty. */
  marked?: number;
  /** Draws over the marked place, given its size. */
  renderOverMarked?: (size: number) => ReactNode;
  /** Once Sunday to Friday are all there, puts them in ascending order, as on a ticket. */
  isSorted?: boolean;
  /** Each day's cover, to stand over its ball. */
  covers?: (string | null)[];
  /** How much of the column's width is not the line's. By default, a card's margins and padding. */
  inset?: number;
  testID?: string;
}

const CARD_INSET = 2 * (GUTTER + 13);
const LARGEST_PLACE = 44;
// The plus, and the least gap between places.
const ROOM_BETWEEN = 10 + DAYS_IN_WEEK * 4;

const words = WORDING.week.line;

/** A week as seven places that fill. It is read out as one. */
const WeekLine = ({
  balls,
  marked,
  renderOverMarked,
  isSorted = false,
  covers,
  inset = CARD_INSET,
  testID
}: IWeekLineProps): ReactElement => {
  const room = useColumnWidth() - inset - ROOM_BETWEEN;

  const size = Math.min(LARGEST_PLACE, Math.floor(room / DAYS_IN_WEEK));
  const square = { width: size, height: size };
  const sixNumbers = isSorted ? getSixNumbers(balls) : [];
  const places = balls.map((ball, index) => {
    const number = sixNumbers[index];
    return number ? { ball: number, weekday: balls.indexOf(number) } : { ball, weekday: index };
  });
  const spoken = places.flatMap(({ ball, weekday }) =>
    ball === null ? [] : [`${formatWeekday(weekday)} ${ball}`]
  );

  return (
    <View accessible role="img" aria-label={words.label(spoken)} testID={testID}>
      <View aria-hidden className="flex-row items-end justify-between">
        {places.map(({ ball, weekday }) => (
          <Fragment key={weekday}>
            {weekday === SATURDAY && (
              <AppText variant="label" maxScale={1} style={{ marginBottom: 12 + size / 2 }}>
                +
              </AppText>
            )}
            <View className="items-center gap-1" style={{ width: size }}>
              {covers &&
                (ball === null ? (
                  <View style={square} />
                ) : (
                  <Thumbnail
                    fileUri={covers[weekday] ?? null}
                    className="rounded-lg"
                    style={square}
                  />
                ))}
              <View style={square}>
                {ball === null ? (
                  <View
                    className={`flex-1 rounded-full ${weekday === marked ? 'border-2 border-accent' : 'border border-line'}`}
                    style={{ boxShadow: 'inset 0 2px 5px rgba(0,0,0,0.16)' }}
                  />
                ) : (
                  <Ball number={ball} size={size} />
                )}
                {weekday === marked && renderOverMarked && (
                  <View className="absolute inset-0">{renderOverMarked(size)}</View>
                )}
              </View>
              <AppText variant="label" maxScale={1} color={weekday === marked ? 'accent' : 'soft'}>
                {formatShortWeekday(weekday)}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
    </View>
  );
};

export default WeekLine;
