import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { hiddenSourcesValue, mutedWordsValue } from '../../core/news/preferences';
import { useStoredValue } from '../../state/storedValue';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function NewsSettingsGroup() {
  const { t } = useTranslation(['news', 'settings']);
  const router = useRouter();
  const formatCount = ({ length }: string[]) => (length > 0 ? String(length) : t('settings.none'));
  return (
    <RowGroup title={t('settings:groups.news')}>
      <Row
        icon="eyeSlash"
        label={t('sources.title')}
        value={formatCount(useStoredValue(hiddenSourcesValue))}
        onPress={() => router.push('/hidden-sources')}
      />
      <Row
        icon="speakerSlash"
        label={t('muted.title')}
        value={formatCount(useStoredValue(mutedWordsValue))}
        onPress={() => router.push('/muted-words')}
      />
    </RowGroup>
  );
}
