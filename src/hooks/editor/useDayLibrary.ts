import { useQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

import type { ILibraryPhoto, TLibraryAccess } from '@/device/photoLibrary/IPhotoLibrary';
import { useServices } from '@/providers/ServicesProvider';

// A library that is syncing reports each photo by itself.
const SETTLE_MS = 200;

interface IDayLibrary {
  /** Undefined until the diarist has answered and the photos are listed. */
  access: TLibraryAccess | undefined;
  photos: ILibraryPhoto[] | undefined;
  error: unknown;
  refresh: () => void;
}

/** A day's photos in the device's library, kept current. Each opening asks for access, if need be. */
const useDayLibrary = (date: string, zone: string): IDayLibrary => {
  const { photoLibrary } = useServices().device;
  const opening = useId();

  const request = useQuery({
    queryKey: ['library', opening, 'request'],
    queryFn: () => photoLibrary.requestAccess().then(() => true),
    gcTime: 0
  });
  const { data, error, refetch } = useQuery({
    queryKey: ['library', opening, date, zone],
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
    if (request.isPending) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch, request.isPending]);

  useEffect(() => {
    if (!canRead) return;
    const onChange = debounce(() => void refetch(), SETTLE_MS);
    const stop = photoLibrary.watch(onChange);
    return () => {
      stop();
      onChange.cancel();
    };
  }, [canRead, photoLibrary, refetch]);

  return {
    access: data?.access,
    photos: data?.photos,
    error: error ?? request.error,
    refresh: () => void refetch()
  };
};

export default useDayLibrary;
