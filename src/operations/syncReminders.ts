import pLimit from 'p-limit';

import { logFailure } from '@/device/log';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import type { IWordedNotice, TReminderFault } from '@/lib/types/IReminder';
import type { TSql } from '@/storage/database';
import { getEntrySummaries } from '@/storage/entriesStorage';
import { getSetting, saveSetting } from '@/storage/settingsStorage';
import { getDeliveriesBetween } from '@/storage/weeksStorage';
import { addDays, getLocalDate, getSaturday, getWeekId } from '@/utils/dateUtils';
import {
  createNotices,
  getNoticeTopic,
  getReminderDates,
  getShownNotices,
  REMINDER_DAYS
} from '@/utils/reminderUtils';

import type { IServices } from './services';

interface IReminderFacts {
  /** From this week's Sunday on. Travel can leave a written day in the future. */
  writtenDates: string[];
  isEnvelopeAwaited: boolean;
}

const enqueue = pLimit(1);

/** All that the notifications need from the diary. */
export const getReminderFacts = async (sql: TSql, today: string): Promise<IReminderFacts> => {
  const weekId = getWeekId(today);
  const entries = await getEntrySummaries(sql, weekId, addDays(today, REMINDER_DAYS));
  const deliveries = await getDeliveriesBetween(sql, weekId, weekId);
  const writtenDates = entries.map(({ date }) => date);
  const isWhole = writtenDates[DAYS_IN_WEEK - 1] === getSaturday(weekId);
  return { writtenDates, isEnvelopeAwaited: isWhole && deliveries.length === 0 };
};

const planNotices = async ({ database, device }: IServices): Promise<IWordedNotice[]> => {
  const today = getLocalDate(device.clock.getMoment());
  const facts = await database.read((sql) => getReminderFacts(sql, today));
  // Read again, since the database may have kept this waiting, and iOS rejects a time that is past.
  const moment = device.clock.getMoment();
  const shown = getShownNotices(getSetting('noticeLedger'), moment.instant);
  const envelopeDates = facts.isEnvelopeAwaited ? [getSaturday(getWeekId(today))] : [];
  const reminderDates = getSetting('reminderOn') ? getReminderDates(today, facts.writtenDates) : [];
  return [
    ...createNotices('envelope', envelopeDates, shown, moment),
    ...createNotices('reminder', reminderDates, shown, moment)
  ].map((notice) => ({ ...notice, topic: getNoticeTopic(notice, facts.writtenDates) }));
};

const schedule = ({ device }: IServices, pending: IWordedNotice[]): Promise<void> => {
  const shown = getShownNotices(getSetting('noticeLedger'), device.clock.getMoment().instant);
  // Noted first: a kill in between may then cost a reminder, but never repeats one.
  saveSetting('noticeLedger', { pending, shown });
  const { scheduleDaily, cancel } = device.reminderScheduler;
  return pending.length > 0 ? scheduleDaily(pending) : cancel();
};

const sync = async (services: IServices, mayAsk: boolean): Promise<TReminderFault | null> => {
  const { isSupported, getPermission, requestPermission } = services.device.reminderScheduler;
  if (!isSupported) return null;
  try {
    const isAllowed = (await (mayAsk ? requestPermission() : getPermission())) === 'granted';
    await schedule(services, isAllowed ? await planNotices(services) : []);
    return isAllowed ? null : 'denied';
  } catch (error) {
    logFailure('Scheduling the reminder', error);
    // The toggle will show off, so none of what was half scheduled may come.
    try {
      await schedule(services, []);
    } catch (cancelError) {
      logFailure('Cancelling the reminder', cancelError);
    }
    return 'failed';
  }
};

/** Brings the phone's notifications in line with the diary, the clock and the setting. Never fails. */
export const syncReminders = (
  services: IServices,
  mayAsk: boolean = false
): Promise<TReminderFault | null> => enqueue(sync, services, mayAsk);
