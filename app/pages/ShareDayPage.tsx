import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import BarHeader from '@/components/headers/BarHeader';
import CardStudio from '@/components/share/CardStudio';
import { STORY_STYLES } from '@/components/share/storyStyles';
import EmptyLine from '@/components/views/EmptyLine';
import Screen from '@/components/views/Screen';
import useStories from '@/hooks/share/useStories';
import { MAX_CARD_PHOTOS } from '@/lib/constants/cards';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { formatDay } from '@/utils/formatUtils';

const words = WORDING.share;

const ShareDayPage = ({
  route,
  navigation
}: StackScreenProps<TRoutes, 'ShareDay'>): ReactElement => {
  const { date } = route.params;
  const stories = useStories(date, date, MAX_CARD_PHOTOS);
  const story = stories?.[0];
  return (
    <Screen>
      <BarHeader title={words.dayTitle} subtitle={formatDay(date)} onLeave={navigation.goBack} />
      {stories && !story && <EmptyLine message={words.noEntry} />}
      {story && <CardStudio date={date} styles={STORY_STYLES} content={story} />}
    </Screen>
  );
};

export default ShareDayPage;
