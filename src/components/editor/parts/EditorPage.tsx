import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef
} from 'react-native-keyboard-controller';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import TopFade from '@/components/views/TopFade';
import { COVERED_PROPS } from '@/device/views/views';
import type { IEditor } from '@/hooks/editor/useEditor';
import { GUTTER } from '@/lib/constants/layout';
import { MAX_BODY_LENGTH } from '@/lib/constants/limits';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';

import MoveWriting from './MoveWriting';
import NoPhotoNote from './NoPhotoNote';
import PhotoStrip from './PhotoStrip';
import WritingField from './WritingField';

interface IEditorPageProps {
  editor: IEditor;
  /** The caret is kept above the footer, which rides on the keyboard. */
  footerHeight: number;
  /** The photo sheet lies over it. */
  isCovered: boolean;
  onAddPhotos: () => void;
}

const CONTENT = { gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER, paddingTop: 12 };
const PAGE = { minHeight: 220, paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 14 };

const words = WORDING.editor;

/** The writing, and below it the photos. */
const EditorPage = ({
  editor,
  footerHeight,
  isCovered,
  onAddPhotos
}: IEditorPageProps): ReactElement => {
  const today = useToday();
  const { outline, lockReason, hasPage } = editor;

  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const [startsBlank] = useState(editor.status === 'fresh');
  // A day that ends under the diarist's hands must not put up a question for access.
  const [isEarlierDay] = useState(outline.date < today);

  const isNew = editor.keptBall === undefined;
  const isLocked = lockReason !== null;
  const needsPhoto = outline.photos.length === 0 && !isLocked;
  const canMove = isNew && outline.hasBody;

  return (
    <View className="flex-1" {...(isCovered && COVERED_PROPS)}>
      <KeyboardAwareScrollView
        ref={scroller}
        tabIndex={isLocked ? 0 : undefined}
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={CONTENT}
      >
        {isLocked && (
          <View className="gap-2 rounded-xl border border-line bg-surface p-4">
            <ErrorNote message={lockReason} />
            {hasPage && <AppText variant="subtitle">{words.lockedDraft}</AppText>}
          </View>
        )}
        {isNew && isEarlierDay && needsPhoto && (
          <NoPhotoNote date={outline.date} onPress={onAddPhotos} />
        )}
        {hasPage && (
          <View className="rounded-xl border border-line bg-surface">
            <WritingField
              testID="editor-body"
              variant="prose"
              label={words.body}
              hint={words.bodyHint}
              text={editor.firstBody}
              limit={MAX_BODY_LENGTH}
              frame={PAGE}
              autoFocus={startsBlank}
              readOnly={isLocked}
              onChange={editor.handleBody}
            />
          </View>
        )}
        <PhotoStrip
          photos={outline.photos}
          actions={editor.photos}
          isLocked={isLocked}
          isCovered={isCovered}
          onGain={() => scroller.current?.scrollToEnd({ animated: false })}
        />
        {needsPhoto && (
          <Tappable
            className="items-center gap-2 rounded-xl border border-dashed border-soft px-6 py-10"
            onPress={onAddPhotos}
          >
            <Glyph name="photos" color="soft" size={28} />
            <AppText variant="subtitle" className="text-center">
              {words.photosHint}
            </AppText>
          </Tappable>
        )}
        {canMove && (
          <MoveWriting
            date={outline.date}
            hasPhotos={outline.photos.length > 0}
            onMove={editor.handleMove}
          />
        )}
      </KeyboardAwareScrollView>
      <TopFade />
    </View>
  );
};

export default EditorPage;
