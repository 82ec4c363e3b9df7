import type { ReactElement } from 'react';

import BackupGroup from '@/components/archive/BackupGroup';
import TitleHeader from '@/components/headers/TitleHeader';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import { WORDING } from '@/lib/constants/wording';

const SettingsTab = (): ReactElement => (
  <Screen isTab>
    <TitleHeader title={WORDING.common.tabs.Settings} />
    <ScrollBody>
      <BackupGroup />
    </ScrollBody>
  </Screen>
);

export default SettingsTab;
