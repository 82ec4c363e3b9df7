import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import { CROP_SHAPES } from '@/lib/constants/cropping';
import { WORDING } from '@/lib/constants/wording';
import type { ISize } from '@/utils/photoUtils';

interface IShapeChoiceProps {
  /** Null is the photo's own shape. */
  shape: ISize | null;
  onChoose: (shape: ISize | null) => void;
}

const words = WORDING.photos;

const ShapeChoice = ({ shape, onChoose }: IShapeChoiceProps): ReactElement => (
  <View
    role="radiogroup"
    aria-label={words.shape}
    className="flex-row overflow-hidden rounded-xl border border-line bg-surface"
  >
    {[null, ...CROP_SHAPES].map((option) => {
      const label = option ? `${option.width}:${option.height}` : words.original;
      const isChosen = option === shape;
      return (
        <Tappable
          key={label}
          role="radio"
          aria-checked={isChosen}
          className={`min-h-11 min-w-11 grow items-center justify-center px-1 ${isChosen ? 'bg-accent' : 'bg-surface'}`}
          onPress={() => onChoose(option)}
        >
          <AppText variant="subtitle" color={isChosen ? 'onAccent' : 'ink'} maxScale={1.5}>
            {label}
          </AppText>
        </Tappable>
      );
    })}
  </View>
);

export default ShapeChoice;
