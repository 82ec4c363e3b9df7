import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import DiscardQuestion from '@/components/fields/DiscardQuestion';
import FormBody from '@/components/fields/FormBody';
import NumberBox from '@/components/fields/NumberBox';
import NumberRow from '@/components/fields/NumberRow';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import RowGroup from '@/components/views/RowGroup';
import TopFade from '@/components/views/TopFade';
import useResultForm from '@/hooks/results/useResultForm';
import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { TWinningLine } from '@/utils/resultForm';

interface IResultFormProps {
  weekId: string;
  /** The result that is being corrected. */
  stored: TWinningLine | null;
  onDone: () => void;
}

const THIRD = 'w-[31.5%]';

const words = WORDING.result;

const ResultForm = ({ weekId, stored, onDone }: IResultFormProps): ReactElement => {
  const form = useResultForm(weekId, stored, onDone);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  const shared = { control: form.control, focus: form.focus };

  const handleCancel = (): void => {
    Keyboard.dismiss();
    if (form.isDirty) setIsAskingToDiscard(true);
    else onDone();
  };

  const buttons = (
    <>
      {stored && (
        <TextButton
          testID="result-cancel"
          kind="secondary"
          label={WORDING.common.cancel}
          onPress={handleCancel}
        />
      )}
      <TextButton
        testID="result-save"
        className="flex-1"
        label={words.save}
        disabled={form.isSaving}
        onPress={form.handleSave}
      />
    </>
  );

  return (
    <View className="flex-1">
      <FormBody isUnsaved={form.isDirty} buttons={buttons}>
        <ErrorNote message={form.saveError} />
        <RowGroup>
          <NumberRow
            {...shared}
            name="drawNo"
            testID="result-draw"
            label={words.drawNumber}
            onType={form.handleTypeDraw}
            onReturn={() => form.handleFocusNumber(0)}
          />
        </RowGroup>
        <RowGroup>
          <View className="gap-2 px-4 py-3">
            <AppText maxScale={1.6}>{words.winningNumbers}</AppText>
            <View className="flex-row flex-wrap justify-between gap-y-2">
              {Array.from({ length: MAIN_COUNT }, (_, index) => (
                <NumberBox
                  key={index}
                  {...shared}
                  name={`numbers.${index}`}
                  testID={`result-number-${index}`}
                  label={words.winningNumber(index + 1)}
                  className={THIRD}
                  takesFocus={form.carriedTo === index}
                  onType={(text) => form.handleTypeNumber(index, text)}
                  onReturn={() => form.handleFocusNumber(index + 1)}
                />
              ))}
            </View>
            <ErrorNote message={form.winningError} />
          </View>
          <NumberRow
            isLast
            {...shared}
            name={`numbers.${MAIN_COUNT}`}
            testID="result-bonus"
            label={words.bonusNumber}
            className={THIRD}
            takesFocus={form.carriedTo === MAIN_COUNT}
            onType={(text) => form.handleTypeNumber(MAIN_COUNT, text)}
            onReturn={form.handleSave}
          />
        </RowGroup>
        <View className="gap-1">
          <AppText variant="subtitle">{words.intro}</AppText>
          <AppText variant="subtitle">{words.typingHint}</AppText>
        </View>
      </FormBody>
      <TopFade />
      {isAskingToDiscard && (
        <DiscardQuestion onStay={() => setIsAskingToDiscard(false)} onDiscard={onDone} />
      )}
    </View>
  );
};

export default ResultForm;
