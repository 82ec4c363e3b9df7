import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef
} from 'react-native-keyboard-controller';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import TopFade from '@/components/views/TopFade';
import type { IEditor } from '@/hooks/editor/useEditor';
import { GUTTER } from '@/lib/constants/layout';
import { MAX_BODY_LENGTH } from '@/lib/constants/limits';
import { WORDING } from '@/lib/constants/wording';

import PhotoCard from './PhotoCard';
import WritingField from './WritingField';

interface IEditorPageProps {
  editor: IEditor;
  /** The caret is kept above the footer, which rides on the keyboard. */
  footerHeight: number;
  onAddPhotos: () => void;
}

const BLANK_PAGE_HEIGHT = 220;
const CONTENT = { gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER, paddingTop: 12 };

const words = WORDING.editor;

/** The writing, and below it the photos. */
const EditorPage = ({ editor, footerHeight, onAddPhotos }: IEditorPageProps): ReactElement => {
  const { draft, photos, lockReason, hasPage } = editor;

  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const photoCount = useRef(draft.photos.length);
  const [startsBlank] = useState(editor.status === 'fresh');

  // Photos that arrive below a long text would otherwise seem not to have come.
  const handlePhotosLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const hasGained = draft.photos.length > photoCount.current;
    photoCount.current = draft.photos.length;
    if (!hasGained) return;
    const y = Math.max(0, nativeEvent.layout.y - BLANK_PAGE_HEIGHT - 2 * GUTTER);
    scroller.current?.scrollTo({ y, animated: false });
  };

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={CONTENT}
      >
        {lockReason && (
          <View className="gap-2 rounded-xl border border-line bg-surface p-4">
            <ErrorNote message={lockReason} />
            {hasPage && <AppText variant="subtitle">{words.lockedDraft}</AppText>}
          </View>
        )}
        {hasPage && (
          <WritingField
            testID="editor-body"
            variant="prose"
            label={words.body}
            hint={words.bodyHint}
            text={draft.body}
            limit={MAX_BODY_LENGTH}
            minHeight={BLANK_PAGE_HEIGHT}
            autoFocus={startsBlank}
            onChange={editor.handleBody}
          />
        )}
        <View
          role="radiogroup"
          aria-label={words.coverGroup}
          className="gap-3"
          onLayout={handlePhotosLayout}
        >
          {draft.photos.map((photo, index) => (
            <PhotoCard
              key={photo.id}
              photo={photo}
              position={index + 1}
              onCaption={photos.handleCaption}
              onStar={photos.handleStar}
              onRemove={photos.handleRemove}
            />
          ))}
          {draft.photos.length === 0 && !lockReason && (
            <Tappable
              className="items-center gap-2 rounded-xl border border-dashed border-soft p-6"
              onPress={onAddPhotos}
            >
              <Glyph name="photos" color="soft" size={28} />
              <AppText variant="subtitle" className="text-center">
                {words.photosHint}
              </AppText>
            </Tappable>
          )}
        </View>
      </KeyboardAwareScrollView>
      <TopFade />
    </View>
  );
};

export default EditorPage;
