import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';

import NumberBox, { type INumberBoxProps } from './NumberBox';

interface INumberRowProps<TTexts extends FieldValues, TValues> extends INumberBoxProps<
  TTexts,
  TValues
> {
  /** Says under the box how the text is understood. */
  getNote?: (text: string) => string | null;
}

/** A labelled number in a `RowGroup`, with its error beneath it. */
const NumberRow = <TTexts extends FieldValues, TValues>({
  getNote,
  ...box
}: INumberRowProps<TTexts, TValues>): ReactElement => {
  const { field, fieldState } = useController({ control: box.control, name: box.name });
  const note = box.isOff ? null : getNote?.(field.value);
  return (
    <View className="gap-1 px-4 py-2">
      <View className="flex-row items-center gap-3">
        <AppText color={box.isOff ? 'soft' : 'ink'} maxScale={1.6} className="flex-1">
          {box.label}
        </AppText>
        <NumberBox className="w-1/2" {...box} />
      </View>
      {!!note && (
        <AppText variant="note" className="text-right">
          {note}
        </AppText>
      )}
      <ErrorNote message={fieldState.error?.message} />
    </View>
  );
};

export default NumberRow;
