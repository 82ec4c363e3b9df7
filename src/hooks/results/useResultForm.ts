import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import { MAIN_COUNT } from '@/lib/constants/lottery';
import { checkResult } from '@/operations/checkResult';
import { getErrorMessage } from '@/utils/errorUtils';
import {
  createResultFormSchema,
  dealNumbers,
  getResultTexts,
  type IResultTexts,
  type TWinningLine
} from '@/utils/resultForm';

import useBoxFocus, { type IBoxFocus } from './useBoxFocus';

interface IResultForm {
  control: Control<IResultTexts, unknown, TWinningLine>;
  focus: IBoxFocus;
  isDirty: boolean;
  isSaving: boolean;
  /** The first fault among the six winning numbers. */
  winningError: string | undefined;
  saveError: string | null;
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
    defaultValues: getResultTexts(weekId, stored)
  });
  const { errors, isDirty, isSubmitted } = useFormState({ control });
  const focus = useBoxFocus();
  const { mutate, error, isPending } = useDiaryMutation((services, line: TWinningLine) =>
    checkResult(services, weekId, line)
  );

  const handleFocusNumber = (index: number): void =>
    focus.moveTo(`numbers.${Math.min(index, MAIN_COUNT)}`);

  const handleTypeNumber = (index: number, text: string): void => {
    const { texts, finished } = dealNumbers(text, getValues('numbers').slice(index));
    texts.forEach((dealt, step) =>
      setValue(`numbers.${index + step}`, dealt, { shouldDirty: true })
    );
    // Mending one box of a repeated pair clears the other's message too.
    if (isSubmitted) void trigger('numbers');
    if (finished > 0) handleFocusNumber(index + finished);
  };

  const handleSave = (): void =>
    void handleSubmit((line) => {
      Keyboard.dismiss();
      mutate(line, { onSuccess: onSaved });
    })();

  return {
    control,
    focus,
    isDirty,
    isSaving: isPending,
    winningError: Array.from(
      { length: MAIN_COUNT },
      (_, index) => errors.numbers?.[index]?.message
    ).find(Boolean),
    saveError: error && getErrorMessage(error),
    handleTypeNumber,
    handleFocusNumber,
    handleSave
  };
};

export default useResultForm;
