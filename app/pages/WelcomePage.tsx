import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { disclaimerAcceptedAtom } from '@/atoms/settingAtoms';
import RestoreButton from '@/components/archive/RestoreButton';
import Ball from '@/components/balls/Ball';
import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import AbsentDiaryNote from '@/components/welcome/AbsentDiaryNote';
import Disclaimer from '@/components/welcome/Disclaimer';
import PointList from '@/components/welcome/PointList';
import ReminderStep from '@/components/welcome/ReminderStep';
import { dayMarker } from '@/device/dayMarker/dayMarker';
import useHasSetAside from '@/hooks/damage/useHasSetAside';
import useDayCount from '@/hooks/useDayCount';
import { WORDING } from '@/lib/constants/wording';

const ONE_OF_EACH_COLOR = [7, 14, 21, 35, 42];

const words = WORDING.welcome;

const WelcomePage = ({ onDone }: { onDone: () => void }): ReactElement => {
  const [isAccepted, setIsAccepted] = useAtom(disclaimerAcceptedAtom);
  const days = useDayCount();
  const daysLeftBehind = dayMarker.get();
  const hadDiary = useHasSetAside() || daysLeftBehind > 0;
  return (
    <Screen>
      {/* Each step starts at its top. */}
      <ScrollBody key={String(isAccepted)}>
        {isAccepted ? (
          <ReminderStep onDone={onDone} />
        ) : (
          <>
            {hadDiary && days === 0 && <AbsentDiaryNote daysLeftBehind={daysLeftBehind} />}
            {hadDiary && <RestoreButton kind="primary" days={days} />}
            <View className="grow justify-center gap-4">
              <View aria-hidden className="flex-row gap-2">
                {ONE_OF_EACH_COLOR.map((number) => (
                  <Ball key={number} number={number} size={36} />
                ))}
              </View>
              <View className="gap-1">
                <AppText role="heading" variant="title">
                  {words.title}
                </AppText>
                <AppText variant="subtitle">{words.tagline}</AppText>
              </View>
              <PointList
                points={[
                  ['camera', words.week.photo],
                  ['lock', words.week.locks],
                  ['envelope', words.week.envelope]
                ]}
              />
              <Disclaimer />
              <AppText variant="subtitle">{WORDING.archive.onlyBackup}</AppText>
            </View>
            <View className="gap-1">
              <TextButton
                testID="welcome-accept"
                label={words.accept}
                onPress={() => setIsAccepted(true)}
              />
              {!hadDiary && <RestoreButton kind="plain" days={days} />}
            </View>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default WelcomePage;
