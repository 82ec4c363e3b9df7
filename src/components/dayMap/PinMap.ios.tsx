import type { ReactElement } from 'react';
import MapView, { Marker } from 'react-native-maps';

import { WORDING } from '@/lib/constants/wording';
import { useTheme } from '@/providers/ThemeContext';
import { getNextOnPin, getPins, getRegion, type IPlace, widenRegion } from '@/utils/mapUtils';

import type { IPinMapProps } from './IPinMapProps';

/** About 10 m: no zoom would tell such photos apart. */
const SAME_SPOT = 0.0001;
/** Leaves room for the pins at the edges. */
const ZOOM_OUT = 1.7;

const areClose = (a: IPlace, b: IPlace): boolean =>
  Math.hypot(a.lat - b.lat, a.lng - b.lng) < SAME_SPOT;

/** Apple's map, which needs no key. Only this file may import it: it crashes Android without one. */
const PinMap = ({ photos, shown, size, onShow }: IPinMapProps): ReactElement => {
  const { colors, isDark } = useTheme();
  return (
    <MapView
      testID="map-view"
      style={size}
      initialRegion={widenRegion(getRegion(photos), ZOOM_OUT)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      {getPins(photos, areClose).map((pin) => {
        const isShown = pin.photos.includes(shown);
        return (
          <Marker
            key={pin.anchor.id}
            testID="map-pin"
            accessibilityLabel={WORDING.dayMap.pin(pin.photos.map(({ position }) => position))}
            coordinate={{ latitude: pin.anchor.lat, longitude: pin.anchor.lng }}
            pinColor={isShown ? colors.accent : colors.soft}
            zIndex={isShown ? 1 : 0}
            onPress={() => onShow(getNextOnPin(pin, shown))}
          />
        );
      })}
    </MapView>
  );
};

export default PinMap;
