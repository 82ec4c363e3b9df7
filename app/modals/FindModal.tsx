import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import Finder from '@/components/find/Finder';
import Sheet from '@/components/views/Sheet';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';

const FindModal = ({ navigation, route }: StackScreenProps<TRoutes, 'Find'>): ReactElement => {
  const handleTurnCalendar = (date: string): void =>
    navigation.popTo('Tabs', { screen: 'Calendar', params: { date } });

  return (
    <Sheet label={WORDING.find.title} size="full" onClose={navigation.goBack}>
      <Finder onTurnCalendar={route.params?.from === 'calendar' ? handleTurnCalendar : undefined} />
    </Sheet>
  );
};

export default FindModal;
