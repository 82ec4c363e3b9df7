import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import PurchaseForm from '@/components/results/PurchaseForm';
import EmptyLine from '@/components/views/EmptyLine';
import Sheet from '@/components/views/Sheet';
import SheetHeader from '@/components/views/SheetHeader';
import useWeekRecords from '@/hooks/results/useWeekRecords';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useToday } from '@/providers/ClockProvider';
import { formatFullWeekRange } from '@/utils/formatUtils';

const words = WORDING.purchase;

const PurchaseModal = ({
  route,
  navigation
}: StackScreenProps<TRoutes, 'Purchase'>): ReactElement => {
  const { weekId } = route.params;
  const records = useWeekRecords(weekId);
  const hasStarted = weekId <= useToday();
  return (
    <Sheet size="full" label={words.title} onClose={navigation.goBack}>
      {hasStarted && records ? (
        <PurchaseForm
          weekId={weekId}
          stored={records.purchase}
          rank={records.result?.rank ?? null}
        />
      ) : (
        <SheetHeader title={words.title} subtitle={formatFullWeekRange(weekId)} />
      )}
      {!hasStarted && <EmptyLine message={words.notStarted} />}
    </Sheet>
  );
};

export default PurchaseModal;
