import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import useReminderToggle from '@/hooks/reminder/useReminderToggle';
import { WORDING } from '@/lib/constants/wording';

import ReminderHint from './ReminderHint';

const words = WORDING.reminder;

// The whole row is the switch, which makes it an easy target.
const ReminderGroup = (): ReactElement => {
  const { isSupported, isOn, fault, handleToggle } = useReminderToggle();
  return (
    <>
      <RowGroup>
        <Tappable
          testID="settings-reminder"
          role="switch"
          aria-checked={isOn}
          onPress={() => void handleToggle(!isOn)}
        >
          <Row icon="bell" label={words.label} note={words.note}>
            <View
              className={`w-12 rounded-full border-2 p-0.5 ${isOn ? 'items-end border-accent bg-accent' : 'border-soft'}`}
            >
              <View className={`h-5 w-5 rounded-full ${isOn ? 'bg-on-accent' : 'bg-soft'}`} />
            </View>
          </Row>
        </Tappable>
      </RowGroup>
      {!isSupported && (
        <AppText variant="note" className="px-4">
          {words.browserNote}
        </AppText>
      )}
      <ReminderHint fault={fault} />
    </>
  );
};

export default ReminderGroup;
