import { useTranslation } from 'react-i18next';

import type { PostStatus } from '../../core/business/postForm';
import type { Tone } from '../../theme';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';

const statusStyles: Record<PostStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'notice', icon: 'clock' },
  live: { tone: 'success', icon: 'checkCircle' },
  paused: { tone: 'neutral', icon: 'pause' },
  rejected: { tone: 'danger', icon: 'warningCircle' },
  hidden: { tone: 'danger', icon: 'eyeSlash' },
  expired: { tone: 'neutral', icon: 'calendarBlank' },
};

export function StatusChip({ status }: { status: PostStatus }) {
  const { t } = useTranslation('business');
  return <Chip testID="post-status" label={t(`statuses.${status}`)} {...statusStyles[status]} />;
}
