import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import Overlay from '@/components/views/Overlay';
import Prompt from '@/components/views/Prompt';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';

interface IFormBodyProps {
  /** Leaving the screen then asks first. */
  isUnsaved: boolean;
  children: ReactNode;
}

// Room between a field and the keyboard, for its error or the button that follows.
const ROOM_BELOW_FIELD = 96;

const words = WORDING.common;

/** A form's scrolling content, which keeps the focused field above the keyboard. */
const FormBody = ({ isUnsaved, children }: IFormBodyProps): ReactElement => {
  const router = useRouter();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(isUnsaved, ({ data }) => {
    Keyboard.dismiss();
    setLeaving(data.action);
  });

  const handleStay = (): void => setLeaving(null);

  const handleDiscard = (action: NavigationAction): void => {
    setLeaving(null);
    router.dispatch(action);
  };

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView bottomOffset={ROOM_BELOW_FIELD} keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-4 pb-4 pt-3">{children}</View>
      </KeyboardAwareScrollView>
      {leaving && (
        <Overlay label={words.leaveTitle} onClose={handleStay}>
          <Prompt title={words.leaveTitle}>
            <AppText>{words.leaveNote}</AppText>
            <TextButton testID="form-stay" label={words.stay} onPress={handleStay} />
            <TextButton
              testID="form-discard"
              kind="danger"
              label={words.discard}
              onPress={() => handleDiscard(leaving)}
            />
          </Prompt>
        </Overlay>
      )}
    </View>
  );
};

export default FormBody;
