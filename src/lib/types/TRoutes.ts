import type { NavigatorScreenParams } from '@react-navigation/native';

export type TTabRoutes = {
  ThisWeek: undefined;
  Calendar: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type TRoutes = {
  Tabs: NavigatorScreenParams<TTabRoutes> | undefined;
  Editor: { date: string };
  Reader: { date: string };
  Photo: { date: string; photoId: string };
  DayMap: { date: string; photoId?: string };
  Envelope: { weekId: string };
  Result: { weekId: string };
  Purchase: { weekId: string };
  ShareDay: { date: string };
  ShareWeek: { weekId: string };
};
