import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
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
  const { photos, shown, opened, handleShow, handleOpen } = useDayMap(date, photoId);
  return (
    <Screen>
      <BarHeader title={words.title} subtitle={formatFullDate(date)} onLeave={navigation.goBack}>
        {opened && (
          <TextButton
            testID="map-whole-day"
            kind="plain"
            label={words.wholeDay}
            onPress={() => handleOpen(null)}
          />
        )}
      </BarHeader>
      {photos && !shown && <EmptyLine message={words.empty} />}
      {photos && shown && (
        <PlacesView
          photos={photos}
          inView={opened ?? photos}
          shown={shown}
          onShow={handleShow}
          onOpen={handleOpen}
        />
      )}
    </Screen>
  );
};

export default DayMapPage;
