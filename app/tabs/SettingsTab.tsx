import type { ReactElement } from 'react';

import BackupGroup from '@/components/archive/BackupGroup';
import SetAsideFiles from '@/components/damage/SetAsideFiles';
import TitleHeader from '@/components/headers/TitleHeader';
import RemovedLink from '@/components/removed/RemovedLink';
import ReminderGroup from '@/components/settings/ReminderGroup';
import ThemeGroup from '@/components/settings/ThemeGroup';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import Section from '@/components/views/Section';
import Disclaimer from '@/components/welcome/Disclaimer';
import { WORDING } from '@/lib/constants/wording';

const words = WORDING.settings;

const SettingsTab = (): ReactElement => (
  <Screen isTab>
    <TitleHeader title={WORDING.common.tabs.Settings} />
    <ScrollBody>
      <Section title={words.theme}>
        <ThemeGroup />
      </Section>
      <Section title={words.reminder}>
        <ReminderGroup />
      </Section>
      <Section title={words.backup}>
        <BackupGroup />
        <SetAsideFiles />
      </Section>
      <RemovedLink />
      <Section title={words.disclaimer}>
        <Disclaimer />
      </Section>
    </ScrollBody>
  </Screen>
);

export default SettingsTab;
