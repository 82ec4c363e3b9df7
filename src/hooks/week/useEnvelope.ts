import { useState } from 'react';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import useWeek from '@/hooks/useWeek';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { saveEnvelopeOpened } from '@/storage/weeksStorage';

interface IEnvelope {
  week: IWeekWithBalls | undefined;
  isSealed: boolean;
  handleOpen: () => void;
}

const useEnvelope = (weekId: string): IEnvelope => {
  const week = useWeek(weekId);
  const { mutate } = useDiaryMutation(({ database }) =>
    database.write((sql) => saveEnvelopeOpened(sql, weekId))
  );
  // It opens at the tap, even if the disk is too full to remember that.
  const [wasTapped, setWasTapped] = useState(false);

  const handleOpen = (): void => {
    setWasTapped(true);
    mutate();
  };

  return { week, isSealed: !wasTapped && !week?.isOpened, handleOpen };
};

export default useEnvelope;
