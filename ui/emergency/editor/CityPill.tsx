import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayNames, type PlaceNames } from '../../../core/area';
import { useLanguage } from '../../../state/language';
import { PlaceSearch } from '../../area/PlaceSearch';
import { Pill } from '../../Pill';
import { Sheet } from '../../Sheet';

interface CityPillProps {
  /** A place in the chosen city. */
  place: PlaceNames;
  onChange: (place: PlaceNames) => void;
}

export function CityPill({ place, onChange }: CityPillProps) {
  const { t } = useTranslation('directoryEditor');
  const { city } = getDisplayNames(place, useLanguage());
  // Null while the sheet is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  return (
    <>
      <Pill role="button" icon="buildings" label={city} onPress={() => setSearchText('')} />
      <Sheet
        visible={searchText !== null}
        title={t('chooseCity')}
        onDismiss={() => setSearchText(null)}
      >
        <PlaceSearch
          searchText={searchText ?? ''}
          onChangeSearchText={setSearchText}
          missingPlaceHint={t('cityHint')}
          onSelect={(selectedPlace) => {
            onChange(selectedPlace);
            setSearchText(null);
          }}
        />
      </Sheet>
    </>
  );
}
