import { onPhoneReset, phone } from '../support/phone';

const PAGE_BYTES = 16_384;

const stores = new Map();
onPhoneReset(() => stores.forEach((store) => store.reset()));

/** As in MMKV's core, nothing in the file is ever zeroed: it is only written over or cut off. */
const createStore = () => {
  const listeners = new Set();
  let values, file, end;

  const reset = () => {
    [values, file, end] = [new Map(), Buffer.alloc(PAGE_BYTES), 0];
  };
  const notify = (key) => listeners.forEach((listener) => listener(key));
  reset();

  return {
    getString: (key) => values.get(key),
    set: (key, value) => {
      const bytes = Buffer.from(key + value);
      // An only key is written again from the start. Otherwise the new value is appended.
      const start = values.size === 1 && values.has(key) ? 0 : end;
      if (start + bytes.length > file.length) {
        if (phone.isDiskFull) throw new Error(`Failed to set value for key "${key}"!`);
        file = Buffer.concat([file], 2 * (start + bytes.length));
      }
      end = start + bytes.copy(file, start);
      values.set(key, value);
      notify(key);
    },
    remove: (key) => {
      const wasThere = values.delete(key);
      if (wasThere) notify(key);
      return wasThere;
    },
    clearAll: () => {
      const keys = [...values.keys()];
      [values, file, end] = [new Map(), file.subarray(0, PAGE_BYTES), 0];
      keys.forEach(notify);
    },
    addOnValueChangedListener: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    reset,
    /** For tests: all that the file holds, in use or not. */
    readFile: () => file.toString()
  };
};

export const createMMKV = ({ id }) => {
  if (!stores.has(id)) stores.set(id, createStore());
  return stores.get(id);
};
