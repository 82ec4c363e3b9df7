import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import type { IServices } from '@/operations/services';

interface IServicesProviderProps {
  services: IServices;
  children: ReactNode;
}

const ServicesContext = createContext<IServices | null>(null);

// The data is local: it needs no network, and is stale only after one of the app's own writes.
const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  });

export const useServices = (): IServices => {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
};

const ServicesProvider = ({ services, children }: IServicesProviderProps): ReactElement => {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
};

export default ServicesProvider;
