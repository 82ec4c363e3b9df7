import { createMMKV } from 'react-native-mmkv';

import type { IDraft } from '@/lib/types/diary/IDraft';

/** Changes that the drafts table has yet to get, by date. Null is a draft that has gone. */
export type TJournal = Record<string, IDraft | null>;

const KEY = 'journal';

// SQLite writes later, on another thread. This store has a keystroke before the next one comes.
const store = createMMKV({ id: 'draftJournal' });

const getText = (): string => store.getString(KEY) ?? '{}';

export const getJournal = (): TJournal => JSON.parse(getText());

export const saveToJournal = (changes: TJournal): void =>
  store.set(KEY, JSON.stringify({ ...getJournal(), ...changes }));

/** Empties the journal once `save` has stored it, unless more was added meanwhile. */
export const drainJournal = async (save: (journal: TJournal) => Promise<void>): Promise<void> => {
  const text = getText();
  await save(JSON.parse(text));
  if (text !== '{}' && getText() === text) store.set(KEY, '{}');
};
