import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import { COVERED_PROPS } from '@/device/views/views';
import type { IEditor } from '@/hooks/editor/useEditor';
import { GUTTER } from '@/lib/constants/layout';
import { MAX_BODY_LENGTH } from '@/lib/constants/limits';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';

import Foldable from './Foldable';
import MoveWriting from './MoveWriting';
import NoPhotoNote from './NoPhotoNote';
import PhotoStrip from './PhotoStrip';
import WritingField from './WritingField';

interface IEditorPageProps {
  editor: IEditor;
  /** The keyboard is up, so all but the field in use folds away. */
  isTyping: boolean;
  /** The photo sheet lies over it. */
  isCovered: boolean;
  onAddPhotos: () => void;
}

const BODY_PADDING = { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 12 };

const words = WORDING.editor;

/** The writing, and below it the photos. They share the screen, however long the writing is. */
const EditorPage = ({
  editor,
  isTyping,
  isCovered,
  onAddPhotos
}: IEditorPageProps): ReactElement => {
  const today = useToday();
  const { outline, lockReason, hasPage } = editor;

  const scroller = useRef<ScrollView>(null);
  const [startsBlank] = useState(editor.status === 'fresh');
  // A day that ends under the diarist's hands must not put up a question for access.
  const [isEarlierDay] = useState(outline.date < today);

  const [field, setField] = useState<'body' | 'caption'>('body');

  const isNew = editor.keptBall === undefined;
  const isLocked = lockReason !== null;
  const hasPhotos = outline.photos.length > 0;
  const needsPhoto = !hasPhotos && !isLocked;
  const isCaptioning = isTyping && hasPhotos && field === 'caption';
  const canMove = isNew && outline.hasBody;

  return (
    <View className="min-h-24 flex-1" {...(isCovered && COVERED_PROPS)}>
      <ScrollView
        ref={scroller}
        tabIndex={isLocked ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="grow gap-3 px-4 pb-1"
      >
        <Foldable isFolded={isTyping}>
          {isLocked && (
            <View className="gap-2 rounded-xl border border-line bg-surface p-4">
              <ErrorNote message={lockReason} />
              {hasPage && <AppText variant="subtitle">{words.lockedDraft}</AppText>}
            </View>
          )}
          {isNew && isEarlierDay && needsPhoto && (
            <NoPhotoNote date={outline.date} onPress={onAddPhotos} />
          )}
        </Foldable>
        {hasPage && (
          <Foldable
            isFolded={isCaptioning}
            className="grow overflow-hidden rounded-xl border border-line bg-surface"
          >
            <WritingField
              key={editor.revision}
              testID="editor-body"
              variant="prose"
              label={words.body}
              hint={words.bodyHint}
              getText={() => editor.getDraft().body}
              limit={MAX_BODY_LENGTH}
              frame={{ flexGrow: 1, minHeight: isTyping ? 0 : 128 }}
              padding={BODY_PADDING}
              autoFocus={startsBlank}
              readOnly={isLocked}
              onFocus={() => setField('body')}
              onChange={editor.handleBody}
            />
          </Foldable>
        )}
        <Foldable isFolded={!hasPhotos || (isTyping && !isCaptioning)} className="grow">
          <PhotoStrip
            editor={editor}
            isTyping={isCaptioning}
            isCovered={isCovered}
            onGain={() => scroller.current?.scrollToEnd({ animated: false })}
            onCaptionFocus={() => setField('caption')}
          />
        </Foldable>
        {needsPhoto && !isTyping && (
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
        {canMove && !isTyping && (
          <MoveWriting date={outline.date} hasPhotos={hasPhotos} onMove={editor.handleMove} />
        )}
      </ScrollView>
    </View>
  );
};

export default EditorPage;
