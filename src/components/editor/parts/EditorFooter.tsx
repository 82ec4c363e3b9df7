import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  onHeight: (height: number) => void;
}

const words = WORDING.editor;

/** The editor's buttons and what there is to say about them. It rides on top of the keyboard. */
const EditorFooter = ({
  editor,
  onAddPhotos,
  onHeight
}: IEditorFooterProps): ReactElement | null => {
  const { bottom } = useSafeAreaInsets();
  const { outcome, handleCopy } = useCopy();

  const isLocked = editor.lockReason !== null;
  const { hasBody, photos } = editor.outline;
  const canCopy = isLocked && (hasBody || photos.some(({ caption }) => !isBlank(caption)));

  if (isLocked && !editor.problem && !canCopy) return null;
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className="gap-2 bg-ground px-4 py-2"
        onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      >
        <FooterError message={compact([editor.problem, editor.warning]).join('\n')} />
        {editor.photos.canUndo && !isLocked && (
          <Tappable
            testID="editor-undo"
            className="min-h-11 flex-row items-center justify-between gap-2 rounded-xl border border-line bg-surface px-4"
            onPress={editor.photos.handleUndo}
          >
            <AppText variant="subtitle" maxScale={1.4} className="shrink">
              {words.removed}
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
              className="min-w-32 flex-row items-center justify-center gap-2 rounded-xl border border-ink px-3"
              onPress={onAddPhotos}
            >
              <Glyph name="camera" size={22} />
              <AppText variant="strong" maxScale={1.4}>
                {words.photos}
              </AppText>
            </Tappable>
            <TextButton
              testID="editor-complete"
              className="flex-1"
              label={editor.keptBall ? WORDING.common.save : words.complete}
              onPress={editor.handleFinish}
            />
          </View>
        )}
      </View>
    </KeyboardStickyView>
  );
};

export default EditorFooter;
