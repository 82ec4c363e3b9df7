import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import TextButton from '@/components/buttons/TextButton';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import FooterError from '@/components/text/FooterError';
import type { IEditor } from '@/hooks/editor/useEditor';
import useCopy from '@/hooks/useCopy';
import { WORDING } from '@/lib/constants/wording';
import { getAllText } from '@/utils/draftUtils';
import { isBlank } from '@/utils/textUtils';

interface IEditorFooterProps {
  editor: IEditor;
  onAddPhotos: () => void;
}

const words = WORDING.editor;

/** The editor's buttons and what there is to say about them. */
const EditorFooter = ({ editor, onAddPhotos }: IEditorFooterProps): ReactElement | null => {
  const { outcome, handleCopy } = useCopy();

  const isLocked = editor.lockReason !== null;
  const { hasBody, photos } = editor.outline;
  const canCopy = isLocked && (hasBody || photos.some(({ caption }) => !isBlank(caption)));

  if (isLocked && !editor.problem && !canCopy) return null;
  return (
    <View className="shrink gap-2 px-4 py-2">
      <FooterError message={compact([editor.problem, editor.warning]).join('\n')} />
      {editor.undo && (
        <Tappable
          testID="editor-undo"
          className="min-h-11 flex-row items-center justify-between gap-2 rounded-xl border border-line bg-surface px-4"
          onPress={editor.undo.handleUndo}
        >
          <AppText variant="subtitle" maxScale={1.4} className="shrink">
            {editor.undo.label}
          </AppText>
          <AppText variant="strong" color="accent" maxScale={1.4}>
            {words.undo}
          </AppText>
        </Tappable>
      )}
      {canCopy && (
        <TextButton
          testID="editor-copy"
          label={outcome?.message ?? words.copy}
          onPress={() => handleCopy(getAllText(editor.getDraft()))}
        />
      )}
      {!isLocked && (
        <View className="flex-row gap-2">
          <Tappable
            testID="editor-add-photos"
            aria-label={words.addPhotos}
            className="shrink grow flex-row items-center justify-center gap-2 rounded-xl border border-ink px-3"
            onPress={onAddPhotos}
          >
            <Glyph name="camera" size={22} />
            <AppText variant="strong" maxScale={1.4} numberOfLines={1} className="shrink">
              {words.photos}
            </AppText>
          </Tappable>
          <TextButton
            testID="editor-complete"
            isFinal
            className="grow-[4]"
            label={editor.keptBall ? WORDING.common.save : words.complete}
            onPress={editor.handleFinish}
          />
        </View>
      )}
    </View>
  );
};

export default EditorFooter;
