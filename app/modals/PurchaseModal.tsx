import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import PurchaseForm from '@/components/results/PurchaseForm';
import PurchaseHeader from '@/components/results/PurchaseHeader';
import EmptyLine from '@/components/views/EmptyLine';
import Screen from '@/components/views/Screen';
import useWeekRecords from '@/hooks/results/useWeekRecords';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useToday } from '@/providers/ClockProvider';

const PurchaseModal = ({ route }: StackScreenProps<TRoutes, 'Purchase'>): ReactElement => {
  const { weekId } = route.params;
  const records = useWeekRecords(weekId);
  const hasStarted = weekId <= useToday();
  return (
    <Screen>
      {hasStarted && records ? (
        <PurchaseForm weekId={weekId} stored={records.purchase} />
      ) : (
        <PurchaseHeader weekId={weekId} />
      )}
      {!hasStarted && <EmptyLine message={WORDING.purchase.notStarted} />}
    </Screen>
  );
};

export default PurchaseModal;
