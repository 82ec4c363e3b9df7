import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import PlacesView from '@/components/dayMap/PlacesView';
import BarHeader from '@/components/headers/BarHeader';
import EmptyLine from '@/components/views/EmptyLine';
import Screen from '@/components/views/Screen';
import useDayMap from '@/hooks/dayMap/useDayMap';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { formatFullDate } from '@/utils/formatUtils';

const words = WORDING.dayMap;

const DayMapPage = ({ route, navigation }: StackScreenProps<TRoutes, 'DayMap'>): ReactElement => {
  const { date, photoId } = route.params;
  const { photos, shown, handleShow } = useDayMap(date, photoId);
  return (
    <Screen>
      <BarHeader title={words.title} subtitle={formatFullDate(date)} onLeave={navigation.goBack} />
      {photos && !shown && <EmptyLine message={words.empty} />}
      {photos && shown && <PlacesView photos={photos} shown={shown} onShow={handleShow} />}
    </Screen>
  );
};

export default DayMapPage;
