import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import { WORDING } from '@/lib/constants/wording';
import type { TReadMode } from '@/lib/types/diary/TReadMode';

interface IModeToggleProps {
  mode: TReadMode;
  onChange: (mode: TReadMode) => void;
}

const MODES = ['swipe', 'scroll'] as const;

const ModeToggle = ({ mode, onChange }: IModeToggleProps): ReactElement => (
  <View
    role="radiogroup"
    aria-label={WORDING.reader.mode}
    className="flex-row rounded-full bg-surface"
  >
    {MODES.map((option) => (
      <Tappable
        key={option}
        role="radio"
        testID={`reader-mode-${option}`}
        aria-label={WORDING.reader[`${option}Mode`]}
        aria-checked={option === mode}
        className={`h-11 w-11 items-center justify-center rounded-full ${option === mode ? 'bg-accent' : 'bg-surface'}`}
        onPress={() => onChange(option)}
      >
        <Glyph name={`${option}Mode`} color={option === mode ? 'onAccent' : 'soft'} size={20} />
      </Tappable>
    ))}
  </View>
);

export default ModeToggle;
