import type { ReactElement } from 'react';

import SegmentedChoice from '@/components/buttons/SegmentedChoice';
import { CROP_SHAPES } from '@/lib/constants/cropping';
import { WORDING } from '@/lib/constants/wording';
import type { ISize } from '@/utils/photoUtils';

interface IShapeChoiceProps {
  /** Null is the photo's own shape. */
  shape: ISize | null;
  onChoose: (shape: ISize | null) => void;
}

const words = WORDING.photos;

const OPTIONS = [null, ...CROP_SHAPES].map((value) => ({
  value,
  label: value ? `${value.width}:${value.height}` : words.original
}));

const ShapeChoice = ({ shape, onChoose }: IShapeChoiceProps): ReactElement => (
  <SegmentedChoice<ISize | null>
    label={words.shape}
    options={OPTIONS}
    chosen={shape}
    onChoose={onChoose}
  />
);

export default ShapeChoice;
