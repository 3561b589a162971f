import { useTranslation } from 'react-i18next';

import {
  contactBookValue,
  listContacts,
  type PersonalContact,
} from '../../core/emergency/contacts';
import { formatPhone } from '../../core/phone';
import { useStoredValue } from '../../state/storedValue';
import { Chip } from '../Chip';
import { RowGroup } from '../RowGroup';
import { CallButton, joinCaption, ListRow } from './ListRow';

/** The personal contacts, if there are any. Without `onSelect` they can only be called. */
export function ContactGroup({ onSelect }: { onSelect?: (contact: PersonalContact) => void }) {
  const { t } = useTranslation('emergency');
  const book = useStoredValue(contactBookValue);
  const contacts = listContacts(book);
  if (contacts.length === 0) return null;
  return (
    <RowGroup testID="personal-contacts" title={t('contacts.title')} icon="user">
      {contacts.map((contact) => (
        <ListRow
          key={contact.id}
          title={contact.name}
          caption={joinCaption(t(`types.${contact.type}`), formatPhone(contact.phone))}
          chip={
            book.pending.some(({ id }) => id === contact.id) && (
              <Chip icon="cloudSlash" label={t('contacts.unsent')} />
            )
          }
          onPress={onSelect && (() => onSelect(contact))}
        >
          <CallButton phone={contact.phone} label={t('call', { name: contact.name })} />
        </ListRow>
      ))}
    </RowGroup>
  );
}
