import type { IMoment } from '@/lib/types/IMoment';

export interface IClock {
  getMoment: () => IMoment;
}
