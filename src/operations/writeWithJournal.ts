import type { IRemoved } from '@/lib/types/diary/IRemoved';
import type { TSql } from '@/storage/database';
import {
  deleteChangesUpTo,
  getJournalChanges,
  getStoredRevision,
  saveStoredRevision
} from '@/storage/draftJournal';
import { deleteDraftRow, saveDrafts } from '@/storage/draftsStorage';
import { deleteWipedText, getWipedText, saveRemoved } from '@/storage/removedStorage';
import { getAllText } from '@/utils/draftUtils';

import type { IServices } from './services';

const keepLongestWiped = async (sql: TSql, wiped: IRemoved): Promise<void> => {
  const earlier = await getWipedText(sql, wiped.date);
  if (earlier && getAllText(earlier).length > getAllText(wiped).length) return;
  await deleteWipedText(sql, wiped.date);
  await saveRemoved(sql, [wiped]);
};

/**
 * A transaction for any write that touches drafts. It first takes in the journal as it stands now,
 * so that none of that can come back over what `work` does.
 */
export const writeWithJournal = async <TResult>(
  { database }: IServices,
  work: (sql: TSql) => Promise<TResult>
): Promise<TResult> => {
  const changes = getJournalChanges();
  const newest = changes.at(-1)?.revision;
  if (newest === undefined) return database.write(work);
  const result = await database.write(async (sql) => {
    // A write that was ahead in the queue may have taken some in.
    const storedRevision = await getStoredRevision(sql);
    for (const { revision, date, draft, wiped } of changes) {
      if (revision <= storedRevision) continue;
      await (draft ? saveDrafts(sql, [draft]) : deleteDraftRow(sql, date));
      if (wiped) await keepLongestWiped(sql, wiped);
    }
    await saveStoredRevision(sql, newest);
    return work(sql);
  });
  deleteChangesUpTo(newest);
  return result;
};
