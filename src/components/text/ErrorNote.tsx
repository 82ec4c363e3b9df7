import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import Glyph from '@/components/icons/Glyph';

import AppText from './AppText';

interface IErrorNoteProps {
  /** Nothing is drawn without one. */
  message: string | null | undefined;
  className?: string;
}

const ErrorNote = ({ message, className = '' }: IErrorNoteProps): ReactElement | null => {
  // On a phone the role alone is not spoken.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View className={`flex-row gap-2 ${className}`}>
      <Glyph name="warning" color="danger" size={18} />
      <AppText role="alert" variant="subtitle" color="danger" className="min-w-0 flex-1">
        {message}
      </AppText>
    </View>
  );
};

export default ErrorNote;
