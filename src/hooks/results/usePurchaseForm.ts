import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type Control, useForm, useFormState, useWatch } from 'react-hook-form';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import useRouter from '@/hooks/useRouter';
import { TICKET_PRICE } from '@/lib/constants/purchases';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import { logPurchase } from '@/operations/logPurchase';
import { getErrorMessage } from '@/utils/errorUtils';
import {
  getPurchaseTexts,
  getTicketCost,
  purchaseFormSchema,
  type TPurchaseTexts,
  type TPurchaseValues
} from '@/utils/purchaseForm';

import useBoxFocus, { type IBoxFocus } from './useBoxFocus';

interface IPurchaseForm {
  control: Control<TPurchaseTexts, unknown, TPurchaseValues>;
  focus: IBoxFocus;
  isBought: boolean;
  isUnsaved: boolean;
  isSaving: boolean;
  saveError: string | null;
  handleToggleBought: () => void;
  handleTypeTickets: (text: string) => void;
  handleTypeSpent: (text: string) => void;
  handleSave: () => void;
}

const usePurchaseForm = (weekId: string, stored: IPurchase | null): IPurchaseForm => {
  const router = useRouter();
  const { control, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(purchaseFormSchema),
    defaultValues: getPurchaseTexts(stored)
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const isBought = useWatch({ control, name: 'bought' });
  const focus = useBoxFocus();
  const { mutate, error, isPending, isSuccess } = useDiaryMutation(logPurchase);
  const [isSpentEdited, setIsSpentEdited] = useState(
    stored !== null && stored.spent !== stored.tickets * TICKET_PRICE
  );

  // Only once the form is drawn as saved, or leaving would ask about unsaved typing.
  useEffect(() => {
    if (isSuccess && router.isFocused()) router.goBack();
  }, [isSuccess, router]);

  const change = (name: keyof TPurchaseTexts, value: string | boolean): void => {
    setValue(name, value, { shouldDirty: true });
    if (isSubmitted) void trigger();
  };

  const handleTypeTickets = (text: string): void => {
    change('tickets', text);
    const cost = getTicketCost(text);
    if (!isSpentEdited && cost !== null) change('spent', String(cost));
  };

  const handleTypeSpent = (text: string): void => {
    setIsSpentEdited(true);
    change('spent', text);
  };

  return {
    control,
    focus,
    isBought,
    isUnsaved: isDirty && !isSuccess,
    isSaving: isPending || isSuccess,
    saveError: error && getErrorMessage(error),
    handleToggleBought: () => change('bought', !isBought),
    handleTypeTickets,
    handleTypeSpent,
    handleSave: () => void handleSubmit((values) => mutate({ weekId, ...values }))()
  };
};

export default usePurchaseForm;
