import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Row from '@/components/views/Row';
import type { TIconName } from '@/lib/constants/icons';
import { useTheme } from '@/providers/ThemeContext';

interface ISwitchRowProps {
  label: string;
  note?: string;
  icon?: TIconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
}

// It overhangs the track on Android, where a dark one would be lost on a dark row.
const THUMB_COLOR = '#FFFFFF';
// React Native Web colours the thumb apart, and its own input must not take the focus.
const BROWSER_PROPS = { activeThumbColor: THUMB_COLOR, inert: true };

/** An on or off in a `RowGroup`. The whole row is the control, which makes it an easy target. */
const SwitchRow = ({ isOn, onChange, testID, ...row }: ISwitchRowProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <Tappable testID={testID} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row {...row}>
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isOn}
            thumbColor={THUMB_COLOR}
            trackColor={{ true: colors.accent, false: colors.soft }}
            ios_backgroundColor={colors.soft}
            {...BROWSER_PROPS}
          />
        </View>
      </Row>
    </Tappable>
  );
};

export default SwitchRow;
