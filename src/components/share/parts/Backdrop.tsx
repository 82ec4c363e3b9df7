import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CARD, CARD_COLORS } from '@/lib/constants/cards';
import type { TCardPhoto } from '@/lib/types/share/IStory';
import { getWholeFrame, isTooWideToFill } from '@/utils/cardPhotoUtils';

import Box from './Box';
import Picture from './Picture';

interface IBackdropProps {
  photos: TCardPhoto[];
  /** The part of the card that has no text when the cover is wide. */
  clearing: { y: number; w: number; h: number };
  /** How much to darken the top, from 0 to 1. The foot is always dark enough for white text. */
  topShade?: number;
}

const getShade = (strength: number): string => `rgba(0,0,0,${strength})`;

/** The cover, from edge to edge. That would cut up a wide one, which stands whole instead. */
const Backdrop = ({ photos, clearing, topShade = 0 }: IBackdropProps): ReactElement => {
  const [cover] = photos;
  if (isTooWideToFill(cover)) {
    const { width, height } = getWholeFrame(cover, { width: clearing.w, height: clearing.h });
    const [x, y] = [(CARD.width - width) / 2, clearing.y + (clearing.h - height) / 2];
    return (
      <Box fill={CARD_COLORS.ink}>
        <Picture x={x} y={y} w={width} h={height} photos={photos} />
      </Box>
    );
  }
  return (
    <Box fill={CARD_COLORS.ink}>
      <Picture photos={photos} />
      <LinearGradient
        colors={[getShade(topShade), getShade(topShade * 0.7), ...[0, 0, 0.58, 0.76].map(getShade)]}
        locations={[0, 0.22, 0.4, 0.44, 0.68, 1]}
        style={StyleSheet.absoluteFill}
      />
    </Box>
  );
};

export default Backdrop;
