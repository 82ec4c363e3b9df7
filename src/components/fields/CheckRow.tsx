import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';

interface ICheckRowProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  testID: string;
}

/** A yes or no in a `RowGroup`. */
const CheckRow = ({ label, isChecked, onToggle, testID }: ICheckRowProps): ReactElement => (
  <Tappable
    testID={testID}
    role="checkbox"
    aria-checked={isChecked}
    className="min-h-[50px] flex-row items-center gap-3 px-4 py-2"
    onPress={onToggle}
  >
    <AppText className="flex-1">{label}</AppText>
    <View
      className={`h-7 w-7 items-center justify-center rounded-lg border-2 ${isChecked ? 'border-accent bg-accent' : 'border-soft'}`}
    >
      {isChecked && <Glyph name="check" color="onAccent" size={20} />}
    </View>
  </Tappable>
);

export default CheckRow;
