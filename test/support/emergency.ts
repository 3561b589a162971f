import { randomUUID } from 'node:crypto';

import { respondWith } from './fakeHttp';
import { gomtiNagar } from './fixtures';

export const papa = { id: randomUUID(), type: 'family', name: 'Papa', phone: '0000000123' };
export const guard = { id: randomUUID(), type: 'police', name: 'Guard', phone: '0000000456' };

export function buildEntry(name, values = {}) {
  const { lat, lon } = gomtiNagar;
  return {
    id: randomUUID(),
    type: 'police',
    name,
    phone: '+915220000101',
    lat,
    lon,
    source: 'sheet',
    ...values,
  };
}

/** Handlers for the contact routes that keep their state in `contactsById`. */
export function createContactHandlers(contacts = []) {
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  const handlers = {
    list_contacts: () => [...contactsById.values()],
    save_contact: ({ body }) => {
      contactsById.set(body.id, body);
      return body;
    },
    delete_contact: ({ url }) => {
      contactsById.delete(url.split('/').pop());
      return respondWith(204);
    },
  };
  return { contactsById, handlers };
}
