import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import ErrorNote from '@/components/text/ErrorNote';
import { WORDING } from '@/lib/constants/wording';
import type { TReminderFault } from '@/lib/types/IReminder';

/** Why the reminder is off, and the way to mend that. */
const ReminderHint = ({ fault }: { fault: TReminderFault | null }): ReactElement => (
  <>
    <ErrorNote message={fault && WORDING.reminder.faults[fault]} />
    {fault === 'denied' && (
      <TextButton
        testID="reminder-open-settings"
        kind="secondary"
        label={WORDING.common.openSettings}
        onPress={() => void Linking.openSettings()}
      />
    )}
  </>
);

export default ReminderHint;
