import type { ReactElement } from 'react';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import type { TEditorQuestion } from '@/hooks/editor/useEditor';
import { WORDING } from '@/lib/constants/wording';

interface IEditorQuestionProps {
  question: TEditorQuestion;
  onAnswer: (isAgreed: boolean) => void;
}

/** Asked before anything that would lose writing. */
const EditorQuestion = ({ question, onAnswer }: IEditorQuestionProps): ReactElement => {
  const words = WORDING.editor[question];
  return (
    <Overlay label={words.question} onClose={() => onAnswer(false)}>
      <Prompt title={words.question}>
        <AppText>{words.note}</AppText>
        <TextButton
          testID="editor-keep"
          label={question === 'leaveUnsaved' ? WORDING.common.stay : WORDING.editor.keep}
          onPress={() => onAnswer(false)}
        />
        <TextButton
          testID="editor-agree"
          kind="danger"
          label={words.action}
          onPress={() => onAnswer(true)}
        />
      </Prompt>
    </Overlay>
  );
};

export default EditorQuestion;
