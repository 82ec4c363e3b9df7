import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import { saveDrawResults } from '@/storage/resultsStorage';
import { getUtcStamp } from '@/utils/dateUtils';
import { getDrawNumber, getDrawScore } from '@/utils/drawUtils';
import type { TWinningLine } from '@/utils/resultForm';

import type { IServices } from './services';
import { settleWeek } from './settleWeek';

/** Scores a delivered week against a draw, in place of any earlier result. */
export const checkResult = (
  { database, device }: IServices,
  weekId: string,
  { winning, winningBonus }: TWinningLine
): Promise<void> =>
  database.write(async (sql) => {
    const moment = device.clock.getMoment();
    const { status, mainNumbers } = await settleWeek(sql, weekId, moment);
    if (status !== 'delivered') throw new DiaryError(WORDING.result.whyNot[status]);
    await saveDrawResults(sql, [
      {
        weekId,
        drawNo: getDrawNumber(weekId),
        winning,
        winningBonus,
        ...getDrawScore(mainNumbers, winning, winningBonus),
        checkedAt: getUtcStamp(moment.instant)
      }
    ]);
  });
