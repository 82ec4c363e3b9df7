// Every screen but This Week, which alone is loaded at launch.
import { createLateScreen } from './createLateScreen';

export const CalendarTab = createLateScreen(() => import('./tabs/CalendarTab'));
export const StatsTab = createLateScreen(() => import('./tabs/StatsTab'));
export const SettingsTab = createLateScreen(() => import('./tabs/SettingsTab'));
export const WelcomePage = createLateScreen(() => import('./pages/WelcomePage'));
export const OpeningStage = createLateScreen(
  () => import('@/components/reader/opening/OpeningStage')
);
export const ReaderPage = createLateScreen(() => import('./pages/ReaderPage'));
export const DayMapPage = createLateScreen(() => import('./pages/DayMapPage'));
export const EnvelopePage = createLateScreen(() => import('./pages/EnvelopePage'));
export const RemovedPage = createLateScreen(() => import('./pages/RemovedPage'));
export const ResultPage = createLateScreen(() => import('./pages/ResultPage'));
export const ShareDayPage = createLateScreen(() => import('./pages/ShareDayPage'));
export const ShareWeekPage = createLateScreen(() => import('./pages/ShareWeekPage'));
export const EditorModal = createLateScreen(() => import('./modals/EditorModal'));
export const PhotoModal = createLateScreen(() => import('./modals/PhotoModal'));
export const FindModal = createLateScreen(() => import('./modals/FindModal'));
export const NumbersModal = createLateScreen(() => import('./modals/NumbersModal'));
export const PurchaseModal = createLateScreen(() => import('./modals/PurchaseModal'));
