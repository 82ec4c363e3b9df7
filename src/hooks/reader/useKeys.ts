import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { watchKeys } from '@/device/views/views';

/** Acts on keys by name, such as ArrowLeft, while this screen is in front. */
const useKeys = (actions: Record<string, (() => void) | undefined>): void => {
  const navigation = useNavigation();

  const handleKey = useEffectEvent((key: string): boolean => {
    const action = navigation.isFocused() ? actions[key] : undefined;
    action?.();
    return action !== undefined;
  });

  useEffect(() => watchKeys((key) => handleKey(key)), []);
};

export default useKeys;
