import type { Category } from '../../core/posts';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

export const categoryStyles: Record<Category, { icon: IconName; tone: Tone }> = {
  food: { icon: 'bowlSteam', tone: 'notice' },
  grocery: { icon: 'basket', tone: 'success' },
  shopping: { icon: 'tShirt', tone: 'violet' },
  health: { icon: 'firstAidKit', tone: 'danger' },
  beauty: { icon: 'scissors', tone: 'violet' },
  fitness: { icon: 'barbell', tone: 'success' },
  education: { icon: 'graduationCap', tone: 'accent' },
  services: { icon: 'wrench', tone: 'accent' },
  culture: { icon: 'musicNotes', tone: 'violet' },
  community: { icon: 'usersThree', tone: 'accent' },
  other: { icon: 'storefront', tone: 'notice' },
};
