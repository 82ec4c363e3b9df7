import { type ReactElement, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import RowGroup from '@/components/views/RowGroup';
import useColumnWidth from '@/hooks/useColumnWidth';
import { GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import { getNextOnPin, getPins, getRegion, type IPin, type IPlacedPhoto } from '@/utils/mapUtils';

import PinMap from './PinMap';
import PlaceRow from './PlaceRow';
import ShownPhoto from './ShownPhoto';

interface IPlacesViewProps {
  photos: IPlacedPhoto[];
  /** Those that the map shows. */
  inView: IPlacedPhoto[];
  shown: IPlacedPhoto;
  onShow: (photo: IPlacedPhoto) => void;
  onOpen: (photos: IPlacedPhoto[]) => void;
}

// Shares of the window's height. Both stay in view while the list scrolls in what is left.
const MAP_SHARE = 0.3;
const PHOTO_SHARE = 0.26;
const BORDER = 1;

/** The map and the shown photo, over a list that brings a tapped pin's row into view. */
const PlacesView = ({ photos, inView, shown, onShow, onOpen }: IPlacesViewProps): ReactElement => {
  const width = useColumnWidth() - 2 * (GUTTER + BORDER);
  const { height } = useWindowDimensions();
  const list = useRef<ScrollView>(null);
  const rowTops = useRef(new Map<string, number>());

  const size = { width, height: height * MAP_SHARE };

  // A shared pin opens out. Photos that no scale would part take turns.
  const handlePressPin = (pin: IPin): void => {
    const canOpen = getPins(pin.photos, size).length > 1;
    if (canOpen) onOpen(pin.photos);
    const photo = canOpen && pin.photos.includes(shown) ? shown : getNextOnPin(pin, shown);
    onShow(photo);
    list.current?.scrollTo({ y: rowTops.current.get(photo.id), animated: false });
  };

  const handleRowPlaced = (photo: IPlacedPhoto, y: number): void => {
    rowTops.current.set(photo.id, y);
    if (photo === shown) list.current?.scrollTo({ y, animated: false });
  };

  return (
    <>
      <View className="px-4 pb-3">
        <RowGroup>
          <PinMap
            region={getRegion(inView)}
            pins={getPins(inView, size)}
            shown={shown}
            size={size}
            onPressPin={handlePressPin}
          />
          <ShownPhoto photo={shown} height={height * PHOTO_SHARE} />
        </RowGroup>
      </View>
      <ScrollView ref={list} className="flex-1" contentContainerClassName="px-4 pb-4">
        <View role="radiogroup" aria-label={WORDING.dayMap.places}>
          <RowGroup>
            {photos.map((photo) => (
              <PlaceRow
                key={photo.id}
                photo={photo}
                shown={shown}
                onShow={onShow}
                onPlaced={(y) => handleRowPlaced(photo, y)}
              />
            ))}
          </RowGroup>
        </View>
      </ScrollView>
    </>
  );
};

export default PlacesView;
