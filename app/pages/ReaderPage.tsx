import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import Reader from '@/components/reader/Reader';
import UnwrittenDay from '@/components/reader/UnwrittenDay';
import Paper from '@/components/views/Paper';
import useKeys from '@/hooks/reader/useKeys';
import useOpening from '@/hooks/reader/useOpening';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';

const ReaderPage = ({
  route: { params },
  navigation
}: StackScreenProps<TRoutes, 'Reader'>): ReactElement => {
  const opening = useOpening(params.date);
  useKeys({ Escape: navigation.goBack });

  if (opening === undefined) return <Paper />;
  if (opening === null)
    return <UnwrittenDay date={params.date} message={WORDING.reader.unwritten} />;
  return <Reader firstDay={opening.day} firstMode={opening.mode} />;
};

export default ReaderPage;
