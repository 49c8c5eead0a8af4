import { useRuntime } from '@/contexts/ServicesContext';
import type { Services } from '@/services/Services';

export function useServices(): Services {
  return useRuntime().services;
}
