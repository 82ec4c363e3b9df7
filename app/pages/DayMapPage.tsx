import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import PinMap from '@/components/dayMap/PinMap';
import PlaceRow from '@/components/dayMap/PlaceRow';
import ShownPhoto from '@/components/dayMap/ShownPhoto';
import BarHeader from '@/components/headers/BarHeader';
import EmptyLine from '@/components/views/EmptyLine';
import RowGroup from '@/components/views/RowGroup';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import useDayMap from '@/hooks/dayMap/useDayMap';
import useColumnWidth from '@/hooks/useColumnWidth';
import { GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { formatFullDate } from '@/utils/formatUtils';

// Shares of the window's height. Both stay in view while the list scrolls in what is left.
const MAP_SHARE = 0.3;
const PHOTO_SHARE = 0.26;
const BORDER = 1;

const words = WORDING.dayMap;

const DayMapPage = ({ route, navigation }: StackScreenProps<TRoutes, 'DayMap'>): ReactElement => {
  const { date, photoId } = route.params;
  const { photos, shown, handleShow } = useDayMap(date, photoId);
  const width = useColumnWidth() - 2 * (GUTTER + BORDER);
  const { height } = useWindowDimensions();
  return (
    <Screen>
      <BarHeader title={words.title} subtitle={formatFullDate(date)} onLeave={navigation.goBack} />
      {photos && !shown && <EmptyLine message={words.empty} />}
      {photos && shown && (
        <>
          <View className="px-4">
            <RowGroup>
              <PinMap
                photos={photos}
                shown={shown}
                size={{ width, height: height * MAP_SHARE }}
                onShow={handleShow}
              />
              <ShownPhoto photo={shown} height={height * PHOTO_SHARE} />
            </RowGroup>
          </View>
          <ScrollBody>
            <View role="radiogroup" aria-label={words.places}>
              <RowGroup>
                {photos.map((photo) => (
                  <PlaceRow key={photo.id} photo={photo} shown={shown} onShow={handleShow} />
                ))}
              </RowGroup>
            </View>
          </ScrollBody>
        </>
      )}
    </Screen>
  );
};

export default DayMapPage;
