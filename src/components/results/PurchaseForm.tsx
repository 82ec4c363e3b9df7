import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import CheckRow from '@/components/fields/CheckRow';
import FormBody from '@/components/fields/FormBody';
import NumberRow from '@/components/fields/NumberRow';
import ErrorNote from '@/components/text/ErrorNote';
import RowGroup from '@/components/views/RowGroup';
import usePurchaseForm from '@/hooks/results/usePurchaseForm';
import { MAX_AMOUNT } from '@/lib/constants/purchases';
import { WORDING } from '@/lib/constants/wording';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import { formatWon, parseWon } from '@/utils/numberUtils';

import PurchaseHeader from './PurchaseHeader';

interface IPurchaseFormProps {
  weekId: string;
  stored: IPurchase | null;
}

const words = WORDING.purchase;

const getAmountNote = (text: string): string | null =>
  parseWon(text) <= MAX_AMOUNT ? formatWon(parseWon(text)) : null;

const PurchaseForm = ({ weekId, stored }: IPurchaseFormProps): ReactElement => {
  const form = usePurchaseForm(weekId, stored);
  const shared = { control: form.control, focus: form.focus, isOff: !form.isBought };
  return (
    <>
      <PurchaseHeader weekId={weekId}>
        <TextButton
          testID="purchase-save"
          kind="plain"
          label={WORDING.common.save}
          disabled={form.isSaving}
          onPress={form.handleSave}
        />
      </PurchaseHeader>
      <FormBody isUnsaved={form.isUnsaved}>
        <ErrorNote message={form.saveError} />
        <RowGroup>
          <CheckRow
            testID="purchase-bought"
            label={words.bought}
            isChecked={form.isBought}
            onToggle={form.handleToggleBought}
          />
        </RowGroup>
        <RowGroup>
          <NumberRow
            {...shared}
            name="tickets"
            testID="purchase-tickets"
            label={words.tickets}
            onType={form.handleTypeTickets}
            onReturn={() => form.focus.moveTo('spent')}
          />
          <NumberRow
            {...shared}
            name="spent"
            testID="purchase-spent"
            label={words.spent}
            getNote={getAmountNote}
            onType={form.handleTypeSpent}
            onReturn={() => form.focus.moveTo('won')}
          />
          <NumberRow
            {...shared}
            isLast
            name="won"
            testID="purchase-won"
            label={words.won}
            getNote={getAmountNote}
            onReturn={form.handleSave}
          />
        </RowGroup>
      </FormBody>
    </>
  );
};

export default PurchaseForm;
