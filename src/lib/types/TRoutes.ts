import type { NavigatorScreenParams } from '@react-navigation/native';

export type TTabRoutes = {
  ThisWeek: undefined;
  Calendar: { date: string } | undefined;
  Stats: undefined;
  Settings: undefined;
};

export type TRoutes = {
  Tabs: NavigatorScreenParams<TTabRoutes> | undefined;
  Editor: { date: string };
  /** Opens at a photo, or at a character of the writing, with the words of `marks` marked. */
  Reader: { date: string; photoId?: string; offset?: number; marks?: string };
  /** From the calendar, choosing a month turns the calendar instead of opening the reader. */
  Find: { from?: 'calendar' } | undefined;
  /** `at` is how far along its longer side the picture was tapped, from 0 to 1. */
  Photo: { date: string; photoId: string; at?: number };
  DayMap: { date: string; photoId?: string };
  Envelope: { weekId: string };
  Numbers: { weekId: string };
  Result: { weekId: string };
  Purchase: { weekId: string };
  ShareDay: { date: string };
  ShareWeek: { weekId: string };
  /** The list, or one thing in it. */
  Removed: { id: string } | undefined;
};
