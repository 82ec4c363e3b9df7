import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import type { IPhotoWait } from '@/hooks/share/createPhotoWait';
import { CARD } from '@/lib/constants/cards';
import { useTheme } from '@/providers/ThemeContext';

import { PhotoWaitContext } from './parts/PhotoWaitContext';

interface ICardCanvasProps {
  /** On screen. The card inside keeps its own size, so a capture of it is always the same. */
  width: number;
  cardRef?: Ref<View>;
  /** Given to the card that is captured, whose photos are then drawn in full. */
  photoWait?: IPhotoWait;
  testID?: string;
  children: ReactNode;
}

const CardCanvas = ({
  width,
  cardRef,
  photoWait,
  testID,
  children
}: ICardCanvasProps): ReactElement => {
  const { colors } = useTheme();
  const scale = width / CARD.width;
  const height = CARD.height * scale;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="overflow-hidden rounded-lg"
      style={{
        width,
        height,
        boxShadow: `0 0 0 1px ${colors.line}, 0 1px ${2 + width / 40}px rgba(0,0,0,0.35)`
      }}
    >
      <View
        style={{
          ...CARD,
          position: 'absolute',
          left: (width - CARD.width) / 2,
          top: (height - CARD.height) / 2,
          transform: [{ scale }]
        }}
      >
        <View
          ref={cardRef}
          collapsable={false}
          testID={testID}
          style={{ ...CARD, overflow: 'hidden', backgroundColor: colors.ground }}
        >
          <PhotoWaitContext value={photoWait}>{children}</PhotoWaitContext>
        </View>
      </View>
    </View>
  );
};

export default CardCanvas;
