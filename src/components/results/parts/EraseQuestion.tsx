import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import { WORDING } from '@/lib/constants/wording';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import { formatPurchase } from '@/utils/outcomeUtils';

interface IEraseQuestionProps {
  logged: IPurchase;
  onKeep: () => void;
  onErase: () => void;
}

const words = WORDING.purchase;

const EraseQuestion = ({ logged, onKeep, onErase }: IEraseQuestionProps): ReactElement => (
  <Overlay label={words.eraseTitle} onClose={onKeep}>
    <Prompt title={words.eraseTitle}>
      <AppText>{words.eraseNote(formatPurchase({ ...logged, bought: true }))}</AppText>
      <TextButton testID="purchase-keep" label={words.keep} onPress={onKeep} />
      <TextButton testID="purchase-erase" kind="danger" label={words.erase} onPress={onErase} />
    </Prompt>
  </Overlay>
);

export default EraseQuestion;
