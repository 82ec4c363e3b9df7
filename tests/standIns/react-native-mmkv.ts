import { onPhoneReset } from '../support/phone';

const values = new Map();
const listeners = new Set();
onPhoneReset(() => values.clear());

export const createMMKV = () => ({
  getString: (key) => values.get(key),
  set: (key, value) => {
    values.set(key, value);
    listeners.forEach((listener) => listener(key));
  },
  addOnValueChangedListener: (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
});
