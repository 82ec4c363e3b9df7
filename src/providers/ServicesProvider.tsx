import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';

import type { IServices } from '@/operations/services';

interface IServicesProviderProps {
  services: IServices;
  queryClient: QueryClient;
  children: ReactNode;
}

const ServicesContext = createContext<IServices | null>(null);

export const useServices = (): IServices => {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
};

const ServicesProvider = ({
  services,
  queryClient,
  children
}: IServicesProviderProps): ReactElement => {
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
};

export default ServicesProvider;
