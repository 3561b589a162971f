import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createGpsDraft, createManualDraft, type AreaDraft } from '../../core/places';
import { useCurrentPlaceLookup } from '../../state/places';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { AreaConfirmation } from './AreaConfirmation';
import { FinderHeading } from './FinderHeading';
import { LocationNotice } from './LocationNotice';
import { PlaceSearch } from './PlaceSearch';

const SEARCH_TIPS = [
  { name: 'name', icon: 'mapPin' },
  { name: 'pin', icon: 'envelopeSimple' },
  { name: 'city', icon: 'buildings' },
] as const;

function SearchTips() {
  const { t } = useTranslation('area');
  return (
    <>
      <RowGroup>
        {SEARCH_TIPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            label={t(`tips.${name}.title`)}
            hint={t(`tips.${name}.hint`)}
          />
        ))}
      </RowGroup>
      <View style={styles.privacyNote}>
        <Icon name="lockSimple" size={15} color="muted" />
        <Text variant="caption" style={styles.privacyText}>
          {t('privacyNote')}
        </Text>
      </View>
    </>
  );
}

interface AreaFinderProps {
  /** Shown above the two choices until the resident searches. */
  introduction: ReactNode;
  onConfirm: (draft: AreaDraft) => void;
}

/** Finds a place by GPS or by search, then asks the resident to confirm it. */
export function AreaFinder({ introduction, onConfirm }: AreaFinderProps) {
  const { t } = useTranslation('area');
  const [searchText, setSearchText] = useState('');
  const [draft, setDraft] = useState<AreaDraft | null>(null);
  // A slow fix must not replace a place that the resident has picked in the meantime.
  const lookup = useCurrentPlaceLookup((place, position) =>
    setDraft((current) => current ?? createGpsDraft(place, position)),
  );

  if (draft) {
    return (
      <AreaConfirmation
        draft={draft}
        cancelLabel={t('confirm.chooseAnother')}
        onConfirm={onConfirm}
        onCancel={() => setDraft(null)}
      />
    );
  }

  return (
    <>
      {/* The introduction makes way so that results stay above the keyboard. */}
      {searchText === '' && introduction}
      <Button
        icon="crosshair"
        label={t('useGps')}
        loading={lookup.isPending}
        onPress={lookup.startLookup}
      />
      {lookup.failure && <LocationNotice failure={lookup.failure} />}
      <FinderHeading title={t('setManually')} />
      <PlaceSearch
        searchText={searchText}
        onChangeSearchText={setSearchText}
        onSelect={(place) => setDraft(createManualDraft(place))}
        missingPlaceHint={t('search.missingHint')}
        idleContent={<SearchTips />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', justifyContent: 'center', alignItems: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
