import type { ReactElement } from 'react';
import { View } from 'react-native';

import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import type { TIconName } from '@/lib/constants/icons';

import Tappable from './Tappable';

interface ISegmentedChoiceProps<TValue> {
  label: string;
  /** An option with an icon shows that, and its label is only spoken. */
  options: { value: TValue; label: string; icon?: TIconName; testID?: string }[];
  chosen: TValue;
  onChoose: (value: TValue) => void;
}

const SegmentedChoice = <TValue,>({
  label,
  options,
  chosen,
  onChoose
}: ISegmentedChoiceProps<TValue>): ReactElement => (
  <View role="radiogroup" aria-label={label} className="flex-row self-center px-0.5">
    {/* Slimmer than the 44 points that take a tap. */}
    <View className="absolute inset-x-0 inset-y-1 rounded-full border border-line bg-surface" />
    {options.map(({ value, label: name, icon, testID }) => {
      const color = value === chosen ? 'onAccent' : 'ink';
      return (
        <Tappable
          key={name}
          role="radio"
          testID={testID}
          aria-label={name}
          aria-checked={value === chosen}
          className="h-11 min-w-11 py-1.5"
          onPress={() => onChoose(value)}
        >
          <View
            className={`flex-1 items-center justify-center rounded-full px-3 ${value === chosen ? 'bg-accent' : 'bg-surface'}`}
          >
            {icon ? (
              <Glyph name={icon} color={color} size={20} />
            ) : (
              <AppText variant="subtitle" color={color} maxScale={1.3}>
                {name}
              </AppText>
            )}
          </View>
        </Tappable>
      );
    })}
  </View>
);

export default SegmentedChoice;
