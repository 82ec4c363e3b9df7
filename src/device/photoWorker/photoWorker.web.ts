import { wrap } from 'comlink';

import type { TPhotoTasks } from './photoTasks.web';

export const photoWorker = wrap<TPhotoTasks>(
  new Worker(new URL('./photoTasks.web', window.location.href))
);
