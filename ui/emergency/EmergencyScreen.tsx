import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { contactBookValue, listContacts, MAX_CONTACT_COUNT } from '../../core/emergency/contacts';
import { createId } from '../../core/id';
import { useArea } from '../../state/area';
import { useContactRefresh } from '../../state/emergency/contacts';
import { useDirectoryDownload } from '../../state/emergency/directory';
import { useOfflineStatus } from '../../state/queries';
import { useStoredValue } from '../../state/storedValue';
import { useToast } from '../../state/toast';
import { OfflineBanner } from '../OfflineBanner';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';
import { SettingsButton, TopBar } from '../TopBar';
import { CityDirectory } from './CityDirectory';
import { ContactGroup } from './ContactGroup';
import { ContactSheet, type ContactDraft } from './ContactSheet';
import { EmergencyHero, Helplines, PinnedNumbers } from './NationalNumbers';
import { OfflineCaption } from './OfflineCaption';

export function EmergencyScreen() {
  const { t } = useTranslation(['emergency', 'common']);
  const showToast = useToast();
  const directoryQuery = useDirectoryDownload(useArea());
  const offlineStatus = useOfflineStatus([directoryQuery]);
  const refreshContacts = useContactRefresh();
  const contactCount = listContacts(useStoredValue(contactBookValue)).length;
  const [draft, setDraft] = useState<ContactDraft | null>(null);

  function addContact() {
    if (contactCount < MAX_CONTACT_COUNT) setDraft({ id: createId() });
    else showToast(t('contacts.limit', { limit: MAX_CONTACT_COUNT }));
  }

  const actions = (
    <>
      <RoundButton icon="userPlus" label={t('contacts.add')} onPress={addContact} />
      <SettingsButton />
    </>
  );

  return (
    <Screen
      header={
        <TopBar title={t('common:tabs.emergency')} caption={<OfflineCaption />} actions={actions} />
      }
      onRefresh={() => Promise.all([directoryQuery.refetch(), refreshContacts()])}
    >
      <EmergencyHero />
      <PinnedNumbers />
      {/* Below the numbers, so that losing the connection never moves them under a finger. */}
      <OfflineBanner {...offlineStatus} />
      <ContactGroup onSelect={(contact) => setDraft({ id: contact.id, contact })} />
      <CityDirectory />
      {contactCount === 0 && (
        <RowGroup title={t('contacts.title')} icon="user">
          <Row
            icon="userPlus"
            label={t('contacts.add')}
            hint={t('contacts.addHint')}
            onPress={addContact}
          />
        </RowGroup>
      )}
      <Helplines />
      {draft && <ContactSheet {...draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
