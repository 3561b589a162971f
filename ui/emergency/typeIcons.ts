import type { ContactType } from '../../core/emergency/contacts';
import type { IconName } from '../Icon';

export const typeIcons: Record<ContactType, IconName> = {
  family: 'usersThree',
  police: 'policeCar',
  hospital: 'hospital',
  fire: 'fireTruck',
  ambulance: 'ambulance',
};
