import type { StackScreenProps } from '@react-navigation/stack';
import { useStore } from 'jotai';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';

import Reader from '@/components/reader/Reader';
import UnwrittenDay from '@/components/reader/UnwrittenDay';
import Paper from '@/components/views/Paper';
import { openingAtom } from '@/hooks/reader/opening/opening';
import useKeys from '@/hooks/reader/useKeys';
import useStart, { type IStart } from '@/hooks/reader/useStart';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { MarksContext } from '@/providers/ReaderContext';

const ReaderPage = ({
  route: { params },
  navigation
}: StackScreenProps<TRoutes, 'Reader'>): ReactElement | null => {
  const store = useStore();
  const [opening] = useState(() => {
    const latest = store.get(openingAtom);
    return latest?.openReader && latest;
  });
  // The route follows the reading, so only its first answer says where to start.
  const [start, setStart] = useState<IStart | null>();
  const answer = useStart(start ? undefined : params);
  if (!start && answer !== undefined && answer !== start) setStart(answer);
  // Behind a picture it is drawn in slices, between which the stage goes on following the finger.
  const isDrawn = useDeferredValue(true, !opening?.day?.fileUri) && start !== undefined;
  useKeys({ Escape: navigation.goBack });

  useEffect(() => opening?.isReaderDrawn.set(isDrawn), [opening, isDrawn]);

  if (!isDrawn) return opening ? null : <Paper />;
  if (!start) return <UnwrittenDay date={params.date} message={WORDING.reader.unwritten} />;
  return (
    <MarksContext value={start.marks}>
      <Reader start={start} opening={opening} />
    </MarksContext>
  );
};

export default ReaderPage;
