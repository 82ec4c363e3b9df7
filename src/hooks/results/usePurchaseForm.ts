import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type Control, useForm, useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import useRouter from '@/hooks/useRouter';
import { TICKET_PRICE } from '@/lib/constants/purchases';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import { logPurchase } from '@/operations/logPurchase';
import { getErrorMessage } from '@/utils/errorUtils';
import { parseWon } from '@/utils/numberUtils';
import {
  getPurchaseTexts,
  getTicketCost,
  hasFigures,
  purchaseFormSchema,
  type TPurchaseTexts,
  type TPurchaseValues
} from '@/utils/purchaseForm';

import useBoxFocus, { type IBoxFocus } from './useBoxFocus';

type TBoxName = Exclude<keyof TPurchaseTexts, 'bought'>;

interface IPurchaseForm {
  control: Control<TPurchaseTexts, unknown, TPurchaseValues>;
  focus: IBoxFocus;
  isBought: boolean;
  hasWinnings: boolean;
  isUnsaved: boolean;
  isSaving: boolean;
  /** Saving "not bought" would erase what is logged, and waits for an answer. */
  isAskingToErase: boolean;
  saveError: string | null;
  handleToggleBought: () => void;
  handleType: (name: TBoxName, text: string) => void;
  handleSave: () => void;
  handleKeep: () => void;
  handleErase: () => void;
}

const usePurchaseForm = (weekId: string, stored: IPurchase | null): IPurchaseForm => {
  const router = useRouter();
  const { control, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(purchaseFormSchema),
    defaultValues: getPurchaseTexts(stored)
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const [isBought, won] = useWatch({ control, name: ['bought', 'won'] });
  const focus = useBoxFocus();
  const { mutate, error, isPending, isSuccess } = useDiaryMutation(logPurchase);
  const [isSpentEdited, setIsSpentEdited] = useState(
    stored !== null && stored.spent !== stored.tickets * TICKET_PRICE
  );
  const [isAskingToErase, setIsAskingToErase] = useState(false);

  // Only once the form is drawn as saved, or leaving would ask about unsaved typing.
  useEffect(() => {
    if (isSuccess && router.isFocused()) router.goBack();
  }, [isSuccess, router]);

  const change = (name: keyof TPurchaseTexts, value: string | boolean): void => {
    setValue(name, value, { shouldDirty: true });
    if (isSubmitted) void trigger();
  };

  const handleType = (name: TBoxName, text: string): void => {
    change('bought', true);
    change(name, text);
    if (name === 'spent') setIsSpentEdited(true);
    const cost = name === 'tickets' && !isSpentEdited ? getTicketCost(text) : null;
    if (cost !== null) change('spent', String(cost));
  };

  const save = (values: TPurchaseValues): void => mutate({ weekId, ...values });

  const handleSave = (): void =>
    void handleSubmit((values) => {
      Keyboard.dismiss();
      if (!values.bought && hasFigures(stored)) setIsAskingToErase(true);
      else save(values);
    })();

  const handleKeep = (): void => {
    setIsAskingToErase(false);
    change('bought', true);
  };

  const handleErase = (): void => {
    setIsAskingToErase(false);
    void handleSubmit(save)();
  };

  return {
    control,
    focus,
    isBought,
    hasWinnings: parseWon(won) > 0,
    isUnsaved: isDirty && !isSuccess,
    isSaving: isPending || isSuccess,
    isAskingToErase,
    saveError: error && getErrorMessage(error),
    handleToggleBought: () => change('bought', !isBought),
    handleType,
    handleSave,
    handleKeep,
    handleErase
  };
};

export default usePurchaseForm;
