import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useDeferredValue, useState } from 'react';

import Reader from '@/components/reader/Reader';
import UnwrittenDay from '@/components/reader/UnwrittenDay';
import Paper from '@/components/views/Paper';
import useArrival from '@/hooks/reader/opening/useArrival';
import useKeys from '@/hooks/reader/useKeys';
import useStart, { type IStart } from '@/hooks/reader/useStart';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { MarksContext } from '@/providers/ReaderContext';

const ReaderPage = ({
  route: { params },
  navigation
}: StackScreenProps<TRoutes, 'Reader'>): ReactElement | null => {
  // The route follows the reading, so it is asked only until it has found its day.
  const [start, setStart] = useState<IStart | null>();
  const answer = useStart(start ? undefined : params);
  if (!start && answer !== undefined && answer !== start) setStart(answer);
  // Drawn in slices, between which the stage goes on answering the finger.
  const isDrawn = useDeferredValue(start !== undefined, false);
  const opening = useArrival(isDrawn);
  useKeys({ Escape: navigation.goBack });

  if (!isDrawn) return opening ? null : <Paper />;
  if (!start) return <UnwrittenDay date={params.date} message={WORDING.reader.unwritten} />;
  return (
    <MarksContext value={start.marks}>
      <Reader start={start} opening={opening} />
    </MarksContext>
  );
};

export default ReaderPage;
