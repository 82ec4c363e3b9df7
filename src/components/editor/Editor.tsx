import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import Ball from '@/components/balls/Ball';
import GlyphButton from '@/components/buttons/GlyphButton';
import BarHeader from '@/components/headers/BarHeader';
import PhotoPicker from '@/components/photoPicker/PhotoPicker';
import useEditor from '@/hooks/editor/useEditor';
import type { IOpenedDay } from '@/hooks/editor/useOpenedDay';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { formatDayFrom } from '@/utils/formatUtils';

import BallArrival from './arrival/BallArrival';
import EditorFooter from './parts/EditorFooter';
import EditorPage from './parts/EditorPage';
import EditorQuestion from './parts/EditorQuestion';

const FILL = { flex: 1 };

const words = WORDING.editor;

const Editor = ({ day }: { day: IOpenedDay }): ReactElement => {
  const router = useRouter();
  const today = useToday();
  const editor = useEditor(day);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);

  const [isPicking, setIsPicking] = useState(false);

  const { date } = day;
  const { keptBall, issuedBall } = editor;

  const handleAddPhotos = (): void => {
    Keyboard.dismiss();
    setIsPicking(true);
  };

  if (issuedBall !== undefined) {
    return <BallArrival date={date} ball={issuedBall} balls={day.balls} />;
  }
  return (
    <>
      <BarHeader
        title={formatDayFrom(date, today)}
        subtitle={words.status[editor.status]}
        onLeave={router.goBack}
      >
        {isTyping && (
          <GlyphButton
            testID="editor-hide-keyboard"
            icon="keyboardDown"
            label={words.hideKeyboard}
            onPress={() => Keyboard.dismiss()}
          />
        )}
        {editor.canDiscard && !isTyping && (
          <GlyphButton
            testID="editor-discard"
            icon="delete"
            label={(keptBall ? words.discardEdit : words.discardDraft).action}
            onPress={editor.handleAskToDiscard}
          />
        )}
        {keptBall !== undefined && (
          <View className="pr-3">
            <Ball number={keptBall} size={32} />
          </View>
        )}
      </BarHeader>
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <EditorPage
          editor={editor}
          isTyping={isTyping}
          isCovered={isPicking}
          onAddPhotos={handleAddPhotos}
        />
        <EditorFooter editor={editor} onAddPhotos={handleAddPhotos} />
      </KeyboardAvoidingView>
      {isPicking && (
        <PhotoPicker
          date={date}
          held={editor.outline.photos}
          warning={editor.warning}
          lockReason={editor.lockReason}
          onAdd={editor.photos.handleAdd}
          onClose={() => setIsPicking(false)}
        />
      )}
      {editor.question && (
        <EditorQuestion question={editor.question} onAnswer={editor.handleAnswer} />
      )}
    </>
  );
};

export default Editor;
