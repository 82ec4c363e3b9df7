import { useRef } from 'react';
import type { TextInput } from 'react-native';

export interface IBoxFocus {
  register: (name: string, input: TextInput | null) => void;
  moveTo: (name: string) => void;
  /** The same, unless the diarist has chosen a box already. */
  startAt: (name: string) => void;
}

/** Moves between a form's inputs at once. The form library waits a tick, and a fast key slips in. */
const useBoxFocus = (): IBoxFocus => {
  const inputs = useRef(new Map<string, TextInput | null>());
  const moveTo = (name: string): void => inputs.current.get(name)?.focus();
  return {
    register: (name, input) => inputs.current.set(name, input),
    moveTo,
    startAt: (name) => {
      if (![...inputs.current.values()].some((input) => input?.isFocused())) moveTo(name);
    }
  };
};

export default useBoxFocus;
