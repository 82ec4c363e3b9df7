import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import useReminderToggle from '@/hooks/reminder/useReminderToggle';
import { WORDING } from '@/lib/constants/wording';

const words = WORDING.welcome;

const ReminderStep = ({ onDone }: { onDone: () => void }): ReactElement => {
  const { hint, handleToggle } = useReminderToggle();
  const [wasRefused, setWasRefused] = useState(false);

  const handleEnable = async (): Promise<void> => {
    if (await handleToggle(true)) onDone();
    else setWasRefused(true);
  };

  return (
    <>
      <View className="grow justify-center gap-4">
        <Glyph name="bell" color="accent" size={48} />
        <AppText role="heading" variant="title">
          {words.reminderTitle}
        </AppText>
        <AppText>{words.reminderNote}</AppText>
        <ErrorNote message={wasRefused ? hint : null} />
      </View>
      {!wasRefused && (
        <TextButton testID="reminder-enable" label={words.reminderEnable} onPress={handleEnable} />
      )}
      <TextButton
        testID="reminder-skip"
        kind={wasRefused ? 'primary' : 'secondary'}
        label={wasRefused ? words.carryOn : words.reminderSkip}
        onPress={onDone}
      />
    </>
  );
};

export default ReminderStep;
