import type { ReactElement } from 'react';
import { View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { WORDING } from '@/lib/constants/wording';
import { useTheme } from '@/providers/ThemeContext';
import { widenRegion } from '@/utils/mapUtils';

import type { IPinMapProps } from './IPinMapProps';
import PinHead from './parts/PinHead';

/** Leaves room for the pins at the edges. */
const ZOOM_OUT = 1.5;

/** Apple's map, which needs no key. Only this file may import it: it crashes Android without one. */
const PinMap = ({ region, pins, shown, size, onPressPin }: IPinMapProps): ReactElement => {
  const { isDark } = useTheme();
  return (
    <MapView
      testID="map-view"
      style={size}
      // The map moves only when this changes, so a pinch or a drag stays.
      region={widenRegion(region, ZOOM_OUT)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.anchor.id}
          testID="map-pin"
          accessibilityLabel={WORDING.dayMap.pin(pin.photos.map(({ position }) => position))}
          coordinate={{ latitude: pin.anchor.lat, longitude: pin.anchor.lng }}
          onPress={() => onPressPin(pin)}
        >
          <View collapsable={false} className="h-11 w-11 items-center justify-center">
            <PinHead photos={pin.photos} shown={shown} />
          </View>
        </Marker>
      ))}
    </MapView>
  );
};

export default PinMap;
