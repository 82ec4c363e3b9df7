import { useEffect } from 'react';

import { recoverShot } from '@/operations/recoverShot';
import type { IServices } from '@/operations/services';
import { useServices } from '@/providers/ServicesProvider';

import useRouter from './useRouter';

// If only the activity was recreated, the camera still answers whoever opened it.
const recovered = new WeakSet<IServices>();

/** Returns to the editor after a kill behind the camera. */
const useShotRecovery = (): void => {
  const services = useServices();
  const router = useRouter();

  useEffect(() => {
    if (recovered.has(services)) return;
    recovered.add(services);
    void recoverShot(services).then((date) => date && router.navigate('Editor', { date }));
  }, [services, router]);
};

export default useShotRecovery;
