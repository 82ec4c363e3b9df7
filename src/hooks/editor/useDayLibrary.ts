import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ILibraryPhoto, TLibraryAccess } from '@/device/photoLibrary/IPhotoLibrary';
import { useServices } from '@/providers/ServicesProvider';

interface IDayLibrary {
  /** Undefined until the diarist has answered and the photos are listed. */
  access: TLibraryAccess | undefined;
  photos: ILibraryPhoto[] | undefined;
  error: unknown;
  refresh: () => void;
}

/** A day's photos in the device's library, kept current. Opening it asks for access, once. */
const useDayLibrary = (date: string, zone: string): IDayLibrary => {
  const { photoLibrary } = useServices().device;

  const request = useQuery({
    queryKey: ['library', 'request'],
    queryFn: () => photoLibrary.requestAccess().then(() => true),
    gcTime: 0
  });
  const { data, error, refetch } = useQuery({
    queryKey: ['library', date, zone],
    queryFn: async () => {
      const access = await photoLibrary.getAccess();
      return { access, photos: access === 'none' ? [] : await photoLibrary.listDay(date, zone) };
    },
    enabled: !request.isPending,
    gcTime: 0
  });

  const canRead = data !== undefined && data.access !== 'none';

  // The diarist may come back from the camera or from the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  useEffect(
    () => (canRead ? photoLibrary.watch(() => void refetch()) : undefined),
    [canRead, photoLibrary, refetch]
  );

  return {
    access: data?.access,
    photos: data?.photos,
    error: error ?? request.error,
    refresh: () => void refetch()
  };
};

export default useDayLibrary;
