import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import TextButton from '@/components/buttons/TextButton';
import BarHeader from '@/components/headers/BarHeader';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import ButtonBar from '@/components/views/ButtonBar';
import EmptyLine from '@/components/views/EmptyLine';
import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import useRemovedItem from '@/hooks/removed/useRemovedItem';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import { useMoment, useToday } from '@/providers/ClockProvider';
import { formatDayFrom } from '@/utils/formatUtils';
import { formatRemoval } from '@/utils/removal/formatRemoval';

import RemovedWriting from './parts/RemovedWriting';

const words = WORDING.removed;

/** One thing in Recently removed, to read, bring back or erase. */
const RemovedItem = ({ id }: { id: number }): ReactElement => {
  const router = useRouter();
  const today = useToday();
  const { instant } = useMoment();
  const {
    plan,
    isBusy,
    problem,
    isAskingToErase,
    handleBringBack,
    handleAskToErase,
    handleAnswer
  } = useRemovedItem(id);

  if (!plan) {
    return (
      <>
        <BarHeader title={words.title} onLeave={router.goBack} />
        {plan === null && <EmptyLine message={words.gone} />}
      </>
    );
  }
  const { item, as } = plan;
  return (
    <>
      <BarHeader
        title={formatDayFrom(item.date, today)}
        subtitle={formatRemoval(item, instant)}
        onLeave={router.goBack}
      >
        {item.entry && (
          <View className="pr-3">
            <Ball number={item.entry.ball} size={32} />
          </View>
        )}
      </BarHeader>
      <RemovedWriting writing={item} note={words.returns[as]} />
      <ErrorNote className="px-4 pt-2" message={problem} />
      <ButtonBar>
        <TextButton
          testID="removed-erase"
          kind="danger"
          className="grow"
          label={words.erase}
          disabled={isBusy}
          onPress={handleAskToErase}
        />
        <TextButton
          testID="removed-restore"
          className="grow"
          label={words.bringBack}
          disabled={isBusy}
          onPress={handleBringBack}
        />
      </ButtonBar>
      {isAskingToErase && (
        <Overlay label={words.eraseTitle} onClose={() => handleAnswer(false)}>
          <Prompt title={words.eraseTitle}>
            <AppText>{words.eraseNote}</AppText>
            <TextButton
              testID="removed-erase-confirm"
              kind="danger"
              label={words.erase}
              onPress={() => handleAnswer(true)}
            />
            <TextButton
              testID="removed-keep"
              label={words.keep}
              onPress={() => handleAnswer(false)}
            />
          </Prompt>
        </Overlay>
      )}
    </>
  );
};

export default RemovedItem;
