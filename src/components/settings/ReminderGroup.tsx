import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import SwitchRow from '@/components/fields/SwitchRow';
import AppText from '@/components/text/AppText';
import RowGroup from '@/components/views/RowGroup';
import useReminderToggle from '@/hooks/reminder/useReminderToggle';
import { WORDING } from '@/lib/constants/wording';

import ReminderHint from './ReminderHint';

const words = WORDING.reminder;

const ReminderGroup = (): ReactElement => {
  const { isSupported, isOn, fault, handleToggle } = useReminderToggle();
  return (
    <>
      <RowGroup>
        <SwitchRow
          testID="settings-reminder"
          icon="bell"
          label={words.label}
          note={words.note}
          isOn={isOn}
          onChange={(isWanted) => void handleToggle(isWanted)}
        />
      </RowGroup>
      {!isSupported && (
        <AppText variant="note" className="px-4">
          {words.browserNote}
        </AppText>
      )}
      <ReminderHint fault={fault} />
      {/* The switch already shows off, so it cannot also take the wish back. */}
      {fault && (
        <TextButton
          testID="reminder-turn-off"
          kind="plain"
          label={words.turnOff}
          onPress={() => void handleToggle(false)}
        />
      )}
    </>
  );
};

export default ReminderGroup;
