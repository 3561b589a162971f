import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayNames } from '../../core/area';
import type { BusinessLocation } from '../../core/business/profileForm';
import type { Point } from '../../core/geo';
import type { Place } from '../../core/places';
import { useLanguage } from '../../state/language';
import { useCurrentPlaceLookup } from '../../state/places';
import { LocationNotice } from '../area/LocationNotice';
import { PlaceSearch } from '../area/PlaceSearch';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';

interface LocationSheetProps {
  onSelect: (location: BusinessLocation) => void;
  onDismiss: () => void;
}

function LocationSheet({ onSelect, onDismiss }: LocationSheetProps) {
  const { t } = useTranslation('business');
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');

  function selectPlace(place: Place, { lat, lon }: Point) {
    onSelect({ locationLabel: getDisplayNames(place, language).full, lat, lon });
    onDismiss();
  }

  const lookup = useCurrentPlaceLookup(selectPlace);
  return (
    <Sheet visible title={t('profile.location')} onDismiss={onDismiss}>
      <PlaceSearch
        searchText={searchText}
        onChangeSearchText={setSearchText}
        onSelect={(place) => selectPlace(place, place)}
        missingPlaceHint={t('profile.missingPlaceHint')}
      />
      <Button
        variant="outlined"
        icon="crosshair"
        label={t('profile.useCurrentLocation')}
        loading={lookup.isPending}
        onPress={lookup.startLookup}
      />
      {lookup.failure && <LocationNotice failure={lookup.failure} />}
      <Notice tone="accent" icon="eye" message={t('profile.publicLocation')} />
    </Sheet>
  );
}

/** Bound to `location` in the enclosing Formik form. */
export function LocationField() {
  const { t } = useTranslation('business');
  const [{ value }, meta, helpers] = useField<BusinessLocation | null>('location');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('profile.location')}
        text={value?.locationLabel ?? t('profile.chooseLocation')}
        isEmpty={!value}
        icon={value ? 'mapPin' : undefined}
        hint={t('profile.publicLocation')}
        error={meta.touched ? meta.error : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LocationSheet
          onSelect={(location) => void helpers.setValue(location)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
