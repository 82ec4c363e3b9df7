import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';

export interface ILateScreen<TProps> {
  (props: TProps): ReactNode;
  preload: (queryClient: QueryClient) => Promise<void>;
}

let screenCount = 0;

/**
 * A screen whose code is loaded on first use, or by `preload`. Unlike React's `lazy`, it draws in
 * its first render once loaded, and a load that failed can be tried again.
 */
export const createLateScreen = <TProps extends object>(
  load: () => Promise<{ default: ComponentType<TProps> }>
): ILateScreen<TProps> => {
  const code = queryOptions({
    queryKey: ['screen', screenCount++],
    queryFn: load,
    gcTime: Infinity,
    structuralSharing: false,
    throwOnError: true
  });

  const LateScreen = (props: TProps): ReactNode => {
    const Screen = useQuery(code).data?.default;
    return Screen && <Screen {...props} />;
  };

  return Object.assign(LateScreen, {
    preload: (queryClient: QueryClient) => queryClient.prefetchQuery(code)
  });
};
