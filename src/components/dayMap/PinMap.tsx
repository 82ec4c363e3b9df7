import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import { TOUCH_TARGET } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import { createPlot, getRoundDistance, MAP_FOOT } from '@/utils/mapUtils';

import type { IPinMapProps } from './IPinMapProps';
import PinHead from './parts/PinHead';

const words = WORDING.dayMap;

/** Pins on a plain plot with a scale bar. Android's own map would need a key. */
const PinMap = ({ region, pins, shown, size, onPressPin }: IPinMapProps): ReactElement => {
  const { getPoint, metresPerPoint } = createPlot(region, size);
  const distance = getRoundDistance((metresPerPoint * size.width) / 3);

  return (
    <View testID="map-plot" style={size}>
      {pins.map((pin) => {
        const { x, y } = getPoint(pin.anchor);
        return (
          <Tappable
            key={pin.anchor.id}
            isRepeatable
            testID="map-pin"
            aria-label={words.pin(pin.photos.map(({ position }) => position))}
            className="absolute h-11 w-11 items-center justify-center"
            style={{ left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }}
            onPress={() => onPressPin(pin)}
          >
            <PinHead photos={pin.photos} shown={shown} />
          </Tappable>
        );
      })}
      <View
        className="absolute inset-x-3 bottom-0 flex-row items-center gap-2"
        style={{ height: MAP_FOOT }}
      >
        <View
          testID="map-scale"
          className="h-1.5 border-x border-b border-soft"
          style={{ width: distance / metresPerPoint }}
        />
        <AppText variant="label" className="flex-1">
          {words.distance(distance)}
        </AppText>
        <AppText aria-hidden variant="label">
          {words.north}
        </AppText>
      </View>
    </View>
  );
};

export default PinMap;
