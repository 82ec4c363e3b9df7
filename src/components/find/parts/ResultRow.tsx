import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import MarkedText from '@/components/text/MarkedText';
import { WORDING } from '@/lib/constants/wording';
import { getExcerpt, getMatches, getShownMatches, type IMatch } from '@/utils/find/excerpts';
import type { IFoundDay } from '@/utils/find/searchDays';
import { formatFullDay, formatFullShortDay } from '@/utils/formatUtils';

import DayLink from './DayLink';

const words = WORDING.find;

const getPrefix = ({ passage }: IMatch): string => (passage.photoId ? `${words.inCaption} ` : '');

/** A found day, which opens at the match that it shows. */
const ResultRow = ({ day, marks }: IFoundDay): ReactElement => {
  // With large text, two lines could end before the match.
  const lines = useWindowDimensions().fontScale > 1.2 ? 4 : 2;
  const [index, setIndex] = useRecyclingState(0, [day, marks]);
  const matches = useMemo(() => getMatches(day, marks), [day, marks]);

  const { date } = day;
  const shown = getShownMatches(matches, index);
  const { passage, start } = matches[index] ?? {};
  const place = passage?.photoId ? { photoId: passage.photoId } : { offset: start };
  const count = words.matchOf(index + 1, matches.length);

  return (
    <>
      <DayLink
        testID={`find-result-${date}`}
        day={day}
        target={{ date, marks, ...(marks !== '' && place) }}
        fileUri={passage?.fileUri}
        label={[formatFullDay(date), ...shown.map((one) => getPrefix(one) + getExcerpt(one))].join(
          ', '
        )}
      >
        <AppText variant="note" maxScale={1.7}>
          {formatFullShortDay(date)}
        </AppText>
        {shown.map((match, line) => (
          <AppText key={line} variant="subtitle" color="ink" numberOfLines={lines} maxScale={1.7}>
            {getPrefix(match)}
            <MarkedText text={getExcerpt(match)} marks={marks} />
          </AppText>
        ))}
      </DayLink>
      {matches.length > shown.length && (
        <Tappable
          isRepeatable
          testID={`find-next-${date}`}
          aria-label={`${formatFullDay(date)}, ${count}, ${words.nextMatch}`}
          className="-mt-3 ml-[84px] min-h-11 justify-center self-start pr-4"
          onPress={() => setIndex((index + 1) % matches.length)}
        >
          <AppText variant="note" color="accent" maxScale={1.7}>
            {`${count} · ${words.nextMatch}`}
          </AppText>
        </Tappable>
      )}
    </>
  );
};

export default memo(ResultRow);
