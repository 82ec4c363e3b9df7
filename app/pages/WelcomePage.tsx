import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { disclaimerAcceptedAtom } from '@/atoms/settingAtoms';
import Ball from '@/components/balls/Ball';
import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import Disclaimer from '@/components/welcome/Disclaimer';
import ReminderStep from '@/components/welcome/ReminderStep';
import { WORDING } from '@/lib/constants/wording';

const ONE_OF_EACH_COLOR = [7, 14, 21, 35, 42];

const words = WORDING.welcome;

const WelcomePage = ({ onDone }: { onDone: () => void }): ReactElement => {
  const [isAccepted, setIsAccepted] = useAtom(disclaimerAcceptedAtom);
  return (
    <Screen>
      <ScrollBody>
        {isAccepted ? (
          <ReminderStep onDone={onDone} />
        ) : (
          <>
            <View className="grow justify-center gap-4 py-4">
              <View aria-hidden className="flex-row gap-2">
                {ONE_OF_EACH_COLOR.map((number) => (
                  <Ball key={number} number={number} />
                ))}
              </View>
              <AppText role="heading" variant="title">
                {words.title}
              </AppText>
              <AppText>{words.tagline}</AppText>
              <Disclaimer />
            </View>
            <TextButton
              testID="welcome-accept"
              label={words.accept}
              onPress={() => setIsAccepted(true)}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default WelcomePage;
