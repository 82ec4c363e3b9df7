import type { ReactElement } from 'react';

import SegmentedChoice from '@/components/buttons/SegmentedChoice';
import { WORDING } from '@/lib/constants/wording';
import type { TReadMode } from '@/lib/types/diary/TReadMode';

interface IModeToggleProps {
  mode: TReadMode;
  onChange: (mode: TReadMode) => void;
}

const OPTIONS = (['swipe', 'scroll'] as const).map((value) => ({
  value,
  label: WORDING.reader[`${value}Mode`],
  icon: `${value}Mode` as const,
  testID: `reader-mode-${value}`
}));

const ModeToggle = ({ mode, onChange }: IModeToggleProps): ReactElement => (
  <SegmentedChoice
    label={WORDING.reader.mode}
    options={OPTIONS}
    chosen={mode}
    onChoose={onChange}
  />
);

export default ModeToggle;
