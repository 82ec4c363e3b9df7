import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { createId } from '@/device/crypto';
import { spareRoom } from '@/device/spareRoom/spareRoom';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import { getBackupState, getExportHolding, saveEntryExported } from '@/storage/backupStorage';
import type { TSql } from '@/storage/database';
import { deleteDraftRow, getDraft, saveDrafts } from '@/storage/draftsStorage';
import { deleteEntryRow, getEntry, getWeekBalls, saveNewEntries } from '@/storage/entriesStorage';
import { saveEntryPhotos } from '@/storage/photosStorage';
import {
  deleteDelivery,
  getDeliveriesBetween,
  type IDelivery,
  saveDeliveries
} from '@/storage/weeksStorage';
import { getWeekId } from '@/utils/dateUtils';
import { getKeptAs, joinWritings, type TKeptAs } from '@/utils/writingUtils';

import { eraseWithJournal, writeWithJournal } from './autosave';
import { deleteLooseCopies, tidyUp, withRoom } from './housekeeping';
import { createFileHold, type IFileHold } from './photoStore';
import { rescoreWeeks } from './rescoreWeeks';
import type { IServices } from './services';

/** All that Undo needs. It is only in memory, so a kill completes the deletion. */
export interface IDeletedDay {
  entry: IEntryWithPhotos;
  unsavedEdit: IDraft | null;
  /** The week's envelope, and the seven balls that it was delivered for. */
  envelope?: { delivery: IDelivery; balls: (number | null)[] };
  /** The time of the export that holds it, if one does. */
  exportedAt: string | null;
  files: IFileHold;
}

const getEnvelope = async (sql: TSql, weekId: string): Promise<IDeletedDay['envelope']> => {
  const [delivery] = await getDeliveriesBetween(sql, weekId, weekId);
  return delivery && { delivery, balls: await getWeekBalls(sql, weekId) };
};

/**
 * Removes a day with its ball and withdraws its week's line. The result and purchase stay, and so
 * do its files until `forgetDay`. `undoable` are the days whose Undo is still on offer.
 */
export const deleteEntry = async (
  services: IServices,
  date: string,
  undoable: IDeletedDay[] = []
): Promise<IDeletedDay | null> => {
  const files = createFileHold(services);
  const weekId = getWeekId(date);
  // An earlier deletion may have taken the envelope. Whichever is undone last must bring it back.
  const withdrawn = undoable.find(({ envelope }) => envelope?.delivery.id === weekId)?.envelope;

  const remove = async (sql: TSql): Promise<IDeletedDay | null> => {
    const entry = await getEntry(sql, date);
    if (!entry) return null;
    const unsavedEdit = await getDraft(sql, date);
    const envelope = (await getEnvelope(sql, weekId)) ?? withdrawn;
    const exportedAt = await getExportHolding(sql, entry.id);
    files.add([...entry.photos, ...(unsavedEdit?.photos ?? [])]);
    await deleteEntryRow(sql, entry.id);
    await deleteDraftRow(sql, date);
    await deleteDelivery(sql, weekId);
    return { entry, unsavedEdit, envelope, exportedAt, files };
  };

  const day = await withRoom(
    services,
    () => eraseWithJournal(services, (other) => other === date, remove),
    spareRoom.release
  ).catch(async (error): Promise<never> => {
    await files.release();
    throw error;
  });
  // Now, because by the end of the offer another card or pick may be in use.
  await deleteLooseCopies(services);
  return day;
};

/** Ends a day's Undo, and deletes its unused photos with every cached copy of them. */
export const forgetDay = async ({ files }: IDeletedDay): Promise<void> => {
  await files.release();
  await tidyUp(spareRoom.setAside);
};

const restoreEntry = async (
  sql: TSql,
  { entry, envelope, exportedAt }: IDeletedDay
): Promise<void> => {
  await saveNewEntries(sql, [entry]);
  await saveEntryPhotos(sql, entry.id, entry.photos);
  await rescoreWeeks(sql, entry.weekId);
  if (envelope && isEqual(envelope.balls, await getWeekBalls(sql, entry.weekId))) {
    await saveDeliveries(sql, [envelope.delivery]);
  }
  const { lastExport } = await getBackupState(sql);
  if (lastExport?.exportedAt === exportedAt) await saveEntryExported(sql, entry.id);
};

/** Brings a day back, locked or not. If its date or its ball has been taken, it becomes a draft. */
export const restoreDay = async (services: IServices, day: IDeletedDay): Promise<TKeptAs> => {
  const { entry, unsavedEdit } = day;
  const restore = async (sql: TSql): Promise<TKeptAs> => {
    const keptAs = getKeptAs(entry, await getWeekBalls(sql, entry.weekId));
    if (keptAs === 'entry') await restoreEntry(sql, day);
    const begunSince = await getDraft(sql, entry.date);
    const loose = compact([keptAs !== 'entry' && entry, unsavedEdit, begunSince]);
    if (loose.length > 0) await saveDrafts(sql, [joinWritings(entry.date, loose, { createId })]);
    return keptAs;
  };
  const keptAs = await withRoom(services, () => writeWithJournal(services, restore));
  await forgetDay(day);
  return keptAs;
};
