import type { ReactElement, ReactNode } from 'react';

import BarHeader from '@/components/headers/BarHeader';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import { formatFullWeekRange } from '@/utils/formatUtils';

interface IPurchaseHeaderProps {
  weekId: string;
  children?: ReactNode;
}

const PurchaseHeader = ({ weekId, children }: IPurchaseHeaderProps): ReactElement => (
  <BarHeader
    leave="close"
    title={WORDING.purchase.title}
    subtitle={formatFullWeekRange(weekId)}
    onLeave={useRouter().goBack}
  >
    {children}
  </BarHeader>
);

export default PurchaseHeader;
