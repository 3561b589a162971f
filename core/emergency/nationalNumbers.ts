import type { ServiceType } from './directory';

/** Reaches the police, fire and ambulance control rooms from anywhere in India. */
export const EMERGENCY_NUMBER = '112';

export const PINNED_NUMBERS = [
  { id: 'police', phone: '100' },
  { id: 'fire', phone: '101' },
  { id: 'maternity', phone: '102' },
  { id: 'ambulance', phone: '108' },
] as const;

export const HELPLINES = [
  { id: 'women', phone: '181' },
  { id: 'children', phone: '1098' },
  { id: 'gasLeak', phone: '1906' },
] as const;

/** What to dial when the directory has no entry of a type. */
export const FALLBACK_NUMBERS: Record<ServiceType, string> = {
  police: '100',
  hospital: '108',
  fire: '101',
  ambulance: '108',
};
