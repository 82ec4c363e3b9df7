/** A day's reminder, or a Saturday's envelope. */
export type TNoticeKind = 'reminder' | 'envelope';

/** One notification. */
export interface INotice {
  kind: TNoticeKind;
  /** The day that it is about. */
  date: string;
  /** When it is due, in epoch milliseconds. */
  instant: number;
}

/** What a notification says. Friday's and Saturday's reminders name what is at stake. */
export type TNoticeTopic = TNoticeKind | 'friday' | 'saturday' | 'saturdayWithoutLine';

export interface IWordedNotice extends INotice {
  topic: TNoticeTopic;
}

/** A phone does not say what it has shown, so the app remembers what it asked for. */
export interface INoticeLedger {
  pending: INotice[];
  shown: INotice[];
}

/** Why a reminder that is wanted will not come. */
export type TReminderFault = 'denied' | 'failed';
