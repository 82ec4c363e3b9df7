import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import GlyphButton from '@/components/buttons/GlyphButton';
import NumbersToPlay from '@/components/numbers/NumbersToPlay';
import EmptyLine from '@/components/views/EmptyLine';
import Sheet from '@/components/views/Sheet';
import SheetHeader from '@/components/views/SheetHeader';
import useCopy from '@/hooks/useCopy';
import useWeek from '@/hooks/useWeek';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useToday } from '@/providers/ClockProvider';
import { formatDraw } from '@/utils/drawUtils';
import { getLineStatus } from '@/utils/outcomeUtils';
import { getSixNumbers } from '@/utils/weekUtils';

const words = WORDING.envelope.numbers;

const NumbersModal = ({
  route,
  navigation
}: StackScreenProps<TRoutes, 'Numbers'>): ReactElement => {
  const { weekId } = route.params;
  const week = useWeek(weekId);
  const today = useToday();
  const { outcome, handleCopy } = useCopy();

  const numbers = getSixNumbers(week?.balls ?? []);
  const status = week && getLineStatus(week, today);

  return (
    <Sheet size="full" label={words.title} onClose={navigation.goBack}>
      <SheetHeader title={words.title} subtitle={outcome?.message ?? formatDraw(weekId)}>
        {numbers.length > 0 && (
          <GlyphButton
            testID="numbers-copy"
            icon={outcome?.isCopied ? 'check' : 'copy'}
            label={WORDING.editor.copy}
            onPress={() => handleCopy(numbers.join(', '))}
          />
        )}
      </SheetHeader>
      {status && numbers.length === 0 && (
        <EmptyLine message={status === 'incomplete' ? words.none : words.notYet} />
      )}
      {status && numbers.length > 0 && (
        <NumbersToPlay weekId={weekId} numbers={numbers} status={status} />
      )}
    </Sheet>
  );
};

export default NumbersModal;
