import type { ReactElement } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Glyph from '@/components/icons/Glyph';
import ReminderHint from '@/components/settings/ReminderHint';
import AppText from '@/components/text/AppText';
import useReminderToggle from '@/hooks/reminder/useReminderToggle';
import { WORDING } from '@/lib/constants/wording';

const words = WORDING.welcome;

const ReminderStep = ({ onDone }: { onDone: () => void }): ReactElement => {
  const { isSupported, fault, handleToggle } = useReminderToggle();
  const wasRefused = fault === 'denied';

  const handleEnable = async (): Promise<void> => {
    if (await handleToggle(true)) onDone();
  };

  // A restored export may have turned it on. After a refusal the wish is kept.
  const handleSkip = (): void => {
    if (!fault) void handleToggle(false);
    onDone();
  };

  return (
    <>
      <View className="grow justify-center gap-4">
        <Glyph name="bell" color="accent" size={48} />
        <AppText role="heading" variant="title">
          {words.reminderTitle}
        </AppText>
        <AppText>{words.reminderNote}</AppText>
        {!isSupported && <AppText variant="strong">{WORDING.reminder.browserNote}</AppText>}
        <ReminderHint fault={fault} />
      </View>
      {!wasRefused && (
        <TextButton
          testID="reminder-enable"
          label={isSupported ? words.reminderEnable : WORDING.reminder.browserEnable}
          onPress={handleEnable}
        />
      )}
      <TextButton
        testID="reminder-skip"
        kind={wasRefused ? 'primary' : 'secondary'}
        label={fault ? words.carryOn : words.reminderSkip}
        onPress={handleSkip}
      />
    </>
  );
};

export default ReminderStep;
