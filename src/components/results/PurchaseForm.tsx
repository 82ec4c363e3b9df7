import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import CheckRow from '@/components/fields/CheckRow';
import FormBody from '@/components/fields/FormBody';
import NumberRow from '@/components/fields/NumberRow';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import RowGroup from '@/components/views/RowGroup';
import SheetHeader from '@/components/views/SheetHeader';
import usePurchaseForm from '@/hooks/results/usePurchaseForm';
import useRouter from '@/hooks/useRouter';
import { MAX_AMOUNT } from '@/lib/constants/purchases';
import { WORDING } from '@/lib/constants/wording';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import { formatFullWeekRange } from '@/utils/formatUtils';
import { formatWon, parseWon } from '@/utils/numberUtils';
import { hasOtherWinnings } from '@/utils/outcomeUtils';

import EraseQuestion from './parts/EraseQuestion';
import FirstFocus from './parts/FirstFocus';
import PrizeSuggestion from './parts/PrizeSuggestion';

interface IPurchaseFormProps {
  weekId: string;
  stored: IPurchase | null;
  /** What the week's result came to, if it has been checked. */
  rank: number | null;
}

const words = WORDING.purchase;

const getAmountNote = (text: string): string | null =>
  parseWon(text) <= MAX_AMOUNT ? formatWon(parseWon(text)) : null;

/** The content of the purchase sheet. Save stands at its top, clear of the keyboard. */
const PurchaseForm = ({ weekId, stored, rank }: IPurchaseFormProps): ReactElement => {
  const router = useRouter();
  const form = usePurchaseForm(weekId, stored);
  const shared = { control: form.control, focus: form.focus, isOff: !form.isBought };
  return (
    <>
      <SheetHeader
        title={words.title}
        subtitle={formatFullWeekRange(weekId)}
        // The sheet stays up behind the question about unsaved typing.
        onClose={form.isUnsaved ? router.goBack : undefined}
      >
        <TextButton
          testID="purchase-save"
          kind="plain"
          label={WORDING.common.save}
          disabled={form.isSaving}
          onPress={form.handleSave}
        />
      </SheetHeader>
      <FormBody isUnsaved={form.isUnsaved}>
        <ErrorNote message={form.saveError} />
        <RowGroup>
          <CheckRow
            testID="purchase-bought"
            label={words.bought}
            isChecked={form.isBought}
            onToggle={form.handleToggleBought}
          />
          <NumberRow
            {...shared}
            name="tickets"
            testID="purchase-tickets"
            label={words.tickets}
            onType={(text) => form.handleType('tickets', text)}
            onReturn={() => form.focus.moveTo('spent')}
          />
          <NumberRow
            {...shared}
            isLast={!form.canLogWinnings}
            name="spent"
            testID="purchase-spent"
            label={words.spent}
            getNote={getAmountNote}
            onType={(text) => form.handleType('spent', text)}
            onReturn={form.canLogWinnings ? () => form.focus.moveTo('won') : form.handleSave}
          />
          {form.canLogWinnings && (
            <NumberRow
              {...shared}
              isLast
              name="won"
              testID="purchase-won"
              label={words.won}
              getNote={getAmountNote}
              onType={(text) => form.handleType('won', text)}
              onReturn={form.handleSave}
            />
          )}
        </RowGroup>
        {!form.canLogWinnings && <AppText variant="note">{words.afterDraw}</AppText>}
        {(!form.hasWinnings || hasOtherWinnings(stored, rank)) && (
          <PrizeSuggestion rank={rank} onAccept={(won) => form.handleType('won', `${won}`)} />
        )}
      </FormBody>
      {form.isNewPurchase && <FirstFocus onRisen={() => form.focus.startAt('tickets')} />}
      {form.isAskingToErase && stored && (
        <EraseQuestion logged={stored} onKeep={form.handleKeep} onErase={form.handleErase} />
      )}
    </>
  );
};

export default PurchaseForm;
