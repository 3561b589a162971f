import { createContext } from 'react';

import type { Services } from '../core/services';
import { useRequiredContext } from './context';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
