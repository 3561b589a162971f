import { useTranslation } from 'react-i18next';

import type { Area } from '../../core/area';
import { useAreaList } from '../../state/area';
import { useStoredDirectory } from '../../state/emergency/directory';
import { Screen } from '../Screen';
import { BackTopBar } from '../TopBar';
import { ContactGroup } from './ContactGroup';
import { EmergencyHero, Helplines, PinnedNumbers } from './NationalNumbers';
import { NearbyServices } from './NearbyServices';
import { OfflineCaption } from './OfflineCaption';

function StoredDirectory({ area }: { area: Area }) {
  const entries = useStoredDirectory(area)?.data.entries;
  return entries?.length ? <NearbyServices area={area} entries={entries} /> : null;
}

/** Needs no session. After a session expired, it also shows what the device still holds. */
export function PublicEmergencyScreen() {
  const { t } = useTranslation();
  const area = useAreaList().current;
  return (
    <Screen header={<BackTopBar title={t('tabs.emergency')} caption={<OfflineCaption />} />}>
      <EmergencyHero />
      <PinnedNumbers />
      <ContactGroup />
      {area && <StoredDirectory area={area} />}
      <Helplines />
    </Screen>
  );
}
