import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_COLORS } from '@/lib/constants/cards';
import type { TCardPhoto } from '@/lib/types/share/IStory';

import Box from './Box';
import Picture from './Picture';

interface IBackdropProps {
  photos: TCardPhoto[];
  /** How much to darken the top, from 0 to 1. The foot is always dark enough for white text. */
  topShade?: number;
}

const PANORAMA = 2;

/** The cover, from edge to edge. A sliver of a panorama would blur, so that becomes a band. */
const Backdrop = ({ photos, topShade = 0 }: IBackdropProps): ReactElement => {
  const [cover] = photos;
  const isBand = cover !== undefined && cover.width / cover.height > PANORAMA;
  return (
    <Box fill={CARD_COLORS.ink}>
      <Picture photos={photos} {...(isBand && { y: 290, h: 290 })} />
      {!isBand && (
        <LinearGradient
          colors={
            [topShade, topShade * 0.7, 0, 0, 0.58, 0.76].map((shade) => `rgba(0,0,0,${shade})`) as [
              string,
              string,
              ...string[]
            ]
          }
          locations={[0, 0.22, 0.4, 0.44, 0.68, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Box>
  );
};

export default Backdrop;
