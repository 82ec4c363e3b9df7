import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { type Control, useForm, useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import useRouter from '@/hooks/useRouter';
import { TICKET_PRICE } from '@/lib/constants/purchases';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import { logPurchase } from '@/operations/logPurchase';
import { useMoment } from '@/providers/ClockProvider';
import { getDrawInstant } from '@/utils/drawUtils';
import { getErrorMessage } from '@/utils/errorUtils';
import { parseWon } from '@/utils/numberUtils';
import {
  getFollowingText,
  getPurchaseTexts,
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
  /** It opened ready for the count of tickets. */
  isNewPurchase: boolean;
  isBought: boolean;
  /** From the draw on, or if some are logged already. */
  canLogWinnings: boolean;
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
  const isDrawn = useMoment().instant >= getDrawInstant(weekId);
  const firstTexts = getPurchaseTexts(stored, isDrawn);
  const { control, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(purchaseFormSchema),
    defaultValues: firstTexts
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const [isBought, won] = useWatch({ control, name: ['bought', 'won'] });
  const focus = useBoxFocus();
  const { mutate, error, isPending, isSuccess } = useDiaryMutation(logPurchase);
  // A box that was typed in follows no other. Figures that were logged apart count as typed.
  const isLoggedApart = stored !== null && stored.spent !== stored.tickets * TICKET_PRICE;
  const isTyped = useRef({ tickets: isLoggedApart, spent: isLoggedApart });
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
    if (name === 'won') return;
    isTyped.current[name] = text !== '';
    const other = name === 'tickets' ? 'spent' : 'tickets';
    if (!isTyped.current[other]) change(other, getFollowingText(name, text) ?? firstTexts[other]);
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
    isNewPurchase: !stored && !isDrawn,
    isBought,
    canLogWinnings: isDrawn || firstTexts.won !== '',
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
