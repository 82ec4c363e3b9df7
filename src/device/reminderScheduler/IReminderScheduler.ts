import type { INotice, IWordedNotice } from '@/lib/types/IReminder';

export type TNoticePermission = 'granted' | 'denied';

export type TNoticeTap = Pick<INotice, 'kind' | 'date'>;

export interface IReminderScheduler {
  isSupported: boolean;
  /** Denied, too, while the diarist has not been asked. */
  getPermission: () => Promise<TNoticePermission>;
  requestPermission: () => Promise<TNoticePermission>;
  /**
   * Makes these the only pending notifications. They are dated one by one because no code runs when
   * one fires, so a repeating one could not skip a written day.
   */
  scheduleDaily: (notices: IWordedNotice[]) => Promise<void>;
  cancel: () => Promise<void>;
  /** Reports each tap once, including one that started the app. Returns the function that stops. */
  watchTaps: (onTap: (tap: TNoticeTap) => void) => () => void;
}
