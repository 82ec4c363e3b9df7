import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import { MAIN_COUNT } from '@/lib/constants/lottery';
import { checkResult } from '@/operations/checkResult';
import { dealPaste, dealText, type TDeal } from '@/utils/boxTextUtils';
import { getErrorMessage } from '@/utils/errorUtils';
import {
  createResultFormSchema,
  getResultTexts,
  type IResultTexts,
  type TWinningLine
} from '@/utils/resultForm';

import useBoxFocus, { type IBoxFocus } from './useBoxFocus';

/** "제 1,258회". Anything longer in the draw's box is taken for a pasted line. */
const LONGEST_DRAW_TEXT = 8;

interface IResultForm {
  control: Control<IResultTexts, unknown, TWinningLine>;
  focus: IBoxFocus;
  isDirty: boolean;
  isSaving: boolean;
  /** The box that a digit was carried into. */
  carriedTo: number | null;
  /** Why the last text was not taken, or else the first fault among the six winning numbers. */
  winningError: string | undefined;
  saveError: string | null;
  handleTypeDraw: (text: string) => void;
  handleTypeNumber: (index: number, text: string) => void;
  /** Moves to a number's box. The bonus is the last. */
  handleFocusNumber: (index: number) => void;
  handleSave: () => void;
}

const useResultForm = (
  weekId: string,
  stored: TWinningLine | null,
  onSaved: () => void
): IResultForm => {
  const { control, getValues, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(createResultFormSchema(weekId)),
    defaultValues: getResultTexts(weekId, stored),
    // On a small phone the keyboard would hide what is wrong.
    shouldFocusError: false
  });
  const { errors, isDirty, isSubmitted } = useFormState({ control });
  const focus = useBoxFocus();
  const { mutate, error, isPending } = useDiaryMutation((services, line: TWinningLine) =>
    checkResult(services, weekId, line)
  );
  const [refusal, setRefusal] = useState<string>();
  const [carriedTo, setCarriedTo] = useState<number | null>(null);

  const handleFocusNumber = (index: number): void => focus.moveTo(`numbers.${index}`);

  const takeDeal = (deal: TDeal): void => {
    if ('refusal' in deal) {
      Keyboard.dismiss();
      return setRefusal(deal.refusal);
    }
    setRefusal(undefined);
    deal.texts.forEach((text, step) =>
      setValue(`numbers.${deal.from + step}`, text, { shouldDirty: true })
    );
    // Mending one box of a repeated pair clears the other's message too.
    if (isSubmitted) void trigger('numbers');
    setCarriedTo(deal.isCarried ? deal.next : null);
    if (!deal.isCarried) handleFocusNumber(deal.next);
  };

  const handleTypeDraw = (text: string): void => {
    if (text.length > LONGEST_DRAW_TEXT) takeDeal(dealPaste(text, getValues('drawNo'), weekId));
    else setValue('drawNo', text, { shouldDirty: true, shouldValidate: isSubmitted });
  };

  const handleSave = (): void => {
    setRefusal(undefined);
    Keyboard.dismiss();
    void handleSubmit((line) => mutate(line, { onSuccess: onSaved }))();
  };

  const faults = Array.from({ length: MAIN_COUNT }, (_, index) => errors.numbers?.[index]?.message);

  return {
    control,
    focus,
    isDirty,
    isSaving: isPending,
    carriedTo,
    winningError: refusal ?? faults.find(Boolean),
    saveError: error && getErrorMessage(error),
    handleTypeDraw,
    handleTypeNumber: (index, text) =>
      takeDeal(dealText(text, index, getValues('numbers'), weekId)),
    handleFocusNumber,
    handleSave
  };
};

export default useResultForm;
