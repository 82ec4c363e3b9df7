import type { ReactElement } from 'react';

import BarHeader from '@/components/headers/BarHeader';
import EmptyLine from '@/components/views/EmptyLine';
import Screen from '@/components/views/Screen';
import useRouter from '@/hooks/useRouter';
import { useToday } from '@/providers/ClockProvider';
import { formatDayFrom } from '@/utils/formatUtils';

interface IUnwrittenDayProps {
  date: string;
  message: string;
}

/** Where an address leads that has nothing to read. */
const UnwrittenDay = ({ date, message }: IUnwrittenDayProps): ReactElement => (
  <Screen>
    <BarHeader title={formatDayFrom(date, useToday())} onLeave={useRouter().goBack} />
    <EmptyLine message={message} />
  </Screen>
);

export default UnwrittenDay;
