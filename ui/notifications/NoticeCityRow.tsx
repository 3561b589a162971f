import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayNames, type PlaceNames } from '../../core/area';
import { useLanguage } from '../../state/language';
import { PlaceSearch } from '../area/PlaceSearch';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

interface NoticeCityRowProps {
  /** Any place in the city. */
  place: PlaceNames;
  onChange: (place: PlaceNames) => void;
}

export function NoticeCityRow({ place, onChange }: NoticeCityRowProps) {
  const { t } = useTranslation('notices');
  const { city, state } = getDisplayNames(place, useLanguage());
  const [isChoosing, setIsChoosing] = useState(false);
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <RowGroup>
        <Row
          icon="buildings"
          label={city}
          hint={state}
          value={t('changeCity')}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <Sheet visible={isChoosing} title={t('chooseCity')} onDismiss={() => setIsChoosing(false)}>
        <PlaceSearch
          searchText={searchText}
          onChangeSearchText={setSearchText}
          missingPlaceHint={t('cityHint')}
          onSelect={(selected) => {
            setIsChoosing(false);
            onChange(selected);
          }}
        />
      </Sheet>
    </>
  );
}
