import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { withdrawOfferAtom } from '@/atoms/undoOffersAtom';
import useDiaryMutation from '@/hooks/useDiaryMutation';
import useDiaryQuery from '@/hooks/useDiaryQuery';
import useRouter from '@/hooks/useRouter';
import { bringBack, getPlannedReturn, type IPlannedReturn } from '@/operations/bringBack';
import { eraseRemoved } from '@/operations/eraseRemoved';
import { getErrorMessage } from '@/utils/errorUtils';

interface IRemovedItem {
  /** Undefined while it loads, and null if it is no longer there. */
  plan: IPlannedReturn | null | undefined;
  isBusy: boolean;
  problem: string | null;
  isAskingToErase: boolean;
  handleBringBack: () => void;
  handleAskToErase: () => void;
  handleAnswer: (isAgreed: boolean) => void;
}

const useRemovedItem = (id: number): IRemovedItem => {
  const router = useRouter();
  const withdrawOffer = useSetAtom(withdrawOfferAtom);
  const stored = useDiaryQuery(['removed', id], (sql) => getPlannedReturn(sql, id), { gcTime: 0 });

  const [isAskingToErase, setIsAskingToErase] = useState(false);

  const { mutate, variables, error, isPending, isSuccess } = useDiaryMutation(
    async (services, { isErasing }: { plan: IPlannedReturn; isErasing: boolean }) => {
      const as = await (isErasing ? eraseRemoved(services, [id]) : bringBack(services, id));
      withdrawOffer(id);
      return as;
    }
  );

  const isBusy = isPending || isSuccess;

  const end = (isErasing: boolean): void => {
    if (!stored) return;
    const { date } = stored.item;
    mutate(
      { plan: stored, isErasing },
      {
        onSuccess: (as) =>
          as ? router.replace(as === 'entry' ? 'Reader' : 'Editor', { date }) : router.goBack()
      }
    );
  };

  return {
    // The page goes on showing it as it leaves.
    plan: isBusy ? variables.plan : stored,
    isBusy,
    problem: error && getErrorMessage(error),
    isAskingToErase,
    handleBringBack: () => end(false),
    handleAskToErase: () => setIsAskingToErase(true),
    handleAnswer: (isAgreed) => {
      setIsAskingToErase(false);
      if (isAgreed) end(true);
    }
  };
};

export default useRemovedItem;
