import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../core/language';
import { APPEARANCES, appearanceValue } from '../../core/preferences';
import { useAreaNames } from '../../state/area';
import { useLanguage, useSetLanguage } from '../../state/language';
import { useStoredValue, useStoredValueUpdater } from '../../state/storedValue';
import { Row } from '../Row';
import { ChoiceRow } from './ChoiceRow';

export function LanguageRow() {
  const { t } = useTranslation('settings');
  return (
    <ChoiceRow
      icon="translate"
      label={t('language')}
      options={LANGUAGES.map((value) => ({ value, label: t(`languageNames.${value}`) }))}
      value={useLanguage()}
      onChange={useSetLanguage()}
    />
  );
}

export function AreaRow() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const { title } = useAreaNames();
  return <Row icon="mapPin" label={t('area')} value={title} onPress={() => router.push('/area')} />;
}

export function AppearanceRow() {
  const { t } = useTranslation('settings');
  const updateAppearance = useStoredValueUpdater(appearanceValue);
  return (
    <ChoiceRow
      icon="circleHalf"
      label={t('appearance')}
      options={APPEARANCES.map((value) => ({ value, label: t(`appearances.${value}`) }))}
      value={useStoredValue(appearanceValue)}
      onChange={(appearance) => updateAppearance(() => appearance)}
    />
  );
}
