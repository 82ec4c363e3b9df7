import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import Ball from '@/components/balls/Ball';
import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import useWeekRecords from '@/hooks/results/useWeekRecords';
import useColumnWidth from '@/hooks/useColumnWidth';
import useRouter from '@/hooks/useRouter';
import { GUTTER } from '@/lib/constants/layout';
import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { TWeekStatus } from '@/lib/types/diary/IWeek';
import { useMoment } from '@/providers/ClockProvider';
import { formatSales } from '@/utils/drawUtils';
import { formatPurchase, getPurchaseAction } from '@/utils/outcomeUtils';

import PlaySlip from './PlaySlip';

interface INumbersToPlayProps {
  weekId: string;
  /** The six, ascending. */
  numbers: number[];
  status: TWeekStatus;
}

const BALL_GAP = 6;

const { envelope } = WORDING;

/** What is needed at the shop: the six numbers, where to mark them, and until when. */
const NumbersToPlay = ({ weekId, numbers, status }: INumbersToPlayProps): ReactElement => {
  const router = useRouter();
  const moment = useMoment();
  const purchase = useWeekRecords(weekId)?.purchase ?? null;
  const size = Math.floor((useColumnWidth() - 2 * GUTTER + BALL_GAP) / MAIN_COUNT) - BALL_GAP;
  // Once the week is over, why it has no rank matters more than its sales.
  const isOver = status === 'incomplete';
  const saturday = (
    <AppText testID="numbers-saturday" variant="subtitle" color="ink">
      {envelope.numbers.saturday[status]}
    </AppText>
  );
  return (
    <>
      <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-3 px-4 py-2">
        <View testID="numbers-line" className="flex-row justify-between">
          {numbers.map((ball) => (
            <Ball key={ball} number={ball} size={size} />
          ))}
        </View>
        {isOver ? (
          saturday
        ) : (
          <AppText variant="subtitle" color="ink" className="text-center">
            {formatSales(weekId, moment)}
          </AppText>
        )}
        <PlaySlip numbers={numbers} />
        <View className="gap-1">
          {!isOver && saturday}
          <AppText variant="note">{envelope.smallPrint}</AppText>
        </View>
      </ScrollView>
      <View className="gap-2 px-4 pb-4 pt-2">
        {purchase && (
          <AppText
            testID="numbers-logged"
            variant="subtitle"
            maxScale={1.3}
            className="text-center"
          >
            {formatPurchase(purchase)}
          </AppText>
        )}
        <TextButton
          testID="numbers-purchase"
          label={getPurchaseAction(purchase, null)}
          onPress={() => router.navigate('Purchase', { weekId })}
        />
      </View>
    </>
  );
};

export default NumbersToPlay;
