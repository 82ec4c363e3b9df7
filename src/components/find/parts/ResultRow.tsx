import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import AppText from '@/components/text/AppText';
import MarkedText from '@/components/text/MarkedText';
import { WORDING } from '@/lib/constants/wording';
import type { IDayWriting } from '@/lib/types/find/ISearchIndex';
import { getExcerpts, type IExcerpt } from '@/utils/find/excerpts';
import { formatFullDay, formatFullShortDay } from '@/utils/formatUtils';

import DayLink from './DayLink';

interface IResultRowProps {
  day: IDayWriting;
  /** The words that were found, folded and a space apart. */
  marks: string;
}

const getPrefix = ({ place }: IExcerpt): string =>
  'photoId' in place ? `${WORDING.find.inCaption} ` : '';

const ResultRow = ({ day, marks }: IResultRowProps): ReactElement => {
  // With large text, two lines could end before the match.
  const lines = useWindowDimensions().fontScale > 1.2 ? 4 : 2;
  const { date } = day;
  const excerpts = getExcerpts(day, marks.split(' '));
  return (
    <DayLink
      testID={`find-result-${date}`}
      day={day}
      target={{ date, marks, ...excerpts[0]?.place }}
      label={[formatFullDay(date), ...excerpts.map((one) => getPrefix(one) + one.text)].join(', ')}
    >
      <AppText variant="note" maxScale={1.7}>
        {formatFullShortDay(date)}
      </AppText>
      {excerpts.map((excerpt, index) => (
        <AppText key={index} variant="subtitle" color="ink" numberOfLines={lines} maxScale={1.7}>
          {getPrefix(excerpt)}
          <MarkedText text={excerpt.text} marks={marks} />
        </AppText>
      ))}
    </DayLink>
  );
};

export default memo(ResultRow);
