import { useTranslation } from 'react-i18next';

import { formatDateWithYear } from '../../core/time';
import { useLanguage } from '../../state/language';
import { Chip } from '../Chip';

/** Says when a moderator last checked a directory entry. */
export function CheckChip({ checkedAt }: { checkedAt: string | undefined }) {
  const { t } = useTranslation('emergency');
  const language = useLanguage();
  if (!checkedAt) return <Chip tone="notice" label={t('entry.unchecked')} />;
  const label = t('entry.checked', { date: formatDateWithYear(checkedAt, language) });
  return <Chip tone="success" icon="checkCircle" label={label} />;
}
