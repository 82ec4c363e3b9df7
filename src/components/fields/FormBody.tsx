import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useRouter from '@/hooks/useRouter';

import DiscardQuestion from './DiscardQuestion';

interface IFormBodyProps {
  /** Leaving the screen then asks first. */
  isUnsaved: boolean;
  /** A row of buttons at the screen's foot, which rides on the keyboard. */
  buttons?: ReactNode;
  children: ReactNode;
}

// Room between a field and the keyboard, for its error or the buttons.
const ROOM_BELOW_FIELD = 96;

/** A form's scrolling content, which keeps the focused field above the keyboard. */
const FormBody = ({ isUnsaved, buttons, children }: IFormBodyProps): ReactElement => {
  const router = useRouter();
  const { bottom } = useSafeAreaInsets();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(isUnsaved, ({ data }) => {
    Keyboard.dismiss();
    setLeaving(data.action);
  });

  const handleDiscard = (action: NavigationAction): void => {
    setLeaving(null);
    router.dispatch(action);
  };

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView bottomOffset={ROOM_BELOW_FIELD} keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-4 pb-4 pt-3">{children}</View>
      </KeyboardAwareScrollView>
      {buttons && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className="flex-row gap-2 bg-ground px-4 py-2">{buttons}</View>
        </KeyboardStickyView>
      )}
      {leaving && (
        <DiscardQuestion onStay={() => setLeaving(null)} onDiscard={() => handleDiscard(leaving)} />
      )}
    </View>
  );
};

export default FormBody;
