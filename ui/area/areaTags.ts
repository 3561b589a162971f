import type { AreaTag } from '../../core/area';
import type { IconName } from '../Icon';

export const areaTagIcons: Record<AreaTag, IconName> = {
  home: 'house',
  work: 'briefcase',
  parents: 'usersThree',
  other: 'mapPin',
};
