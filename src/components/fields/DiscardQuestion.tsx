import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import { WORDING } from '@/lib/constants/wording';

interface IDiscardQuestionProps {
  onStay: () => void;
  onDiscard: () => void;
}

const words = WORDING.common;

/** Asked before a form's unsaved typing is dropped. */
const DiscardQuestion = ({ onStay, onDiscard }: IDiscardQuestionProps): ReactElement => (
  <Overlay label={words.leaveTitle} onClose={onStay}>
    <Prompt title={words.leaveTitle}>
      <AppText>{words.leaveNote}</AppText>
      <TextButton testID="form-stay" label={words.stay} onPress={onStay} />
      <TextButton testID="form-discard" kind="danger" label={words.discard} onPress={onDiscard} />
    </Prompt>
  </Overlay>
);

export default DiscardQuestion;
