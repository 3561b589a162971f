import { array, object, string, type InferType } from 'yup';

import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { hasStatus } from '../http';
import { defineStoredValue, type DeviceStorage } from '../storage';
import { SERVICE_TYPES } from './directory';

export type PersonalContact = Schemas['PersonalContact'];
export type ContactType = Schemas['ContactType'];

export const CONTACT_TYPES = ['family', ...SERVICE_TYPES] as const satisfies ContactType[];
export const MAX_CONTACT_COUNT = 50;

const contactSchema = object({
  id: string().required(),
  type: string().oneOf(CONTACT_TYPES).required(),
  name: string().required(),
  phone: string().required(),
});

const changeSchema = object({
  id: string().required(),
  /** Null deletes the contact. */
  contact: contactSchema.nullable().defined(),
});

const contactBookSchema = object({
  /** The contacts as the server last confirmed them. */
  synced: array(contactSchema).required(),
  /** Unsent changes, oldest first, at most one per contact. */
  pending: array(changeSchema).required(),
});

export type ContactChange = InferType<typeof changeSchema>;
export type ContactBook = InferType<typeof contactBookSchema>;

/** One value holds both lists, so that moving a change between them is a single write. */
export const contactBookValue = defineStoredValue('account/contactBook', contactBookSchema, {
  synced: [],
  pending: [],
});

function applyChange(contacts: PersonalContact[], { id, contact }: ContactChange) {
  const others = contacts.filter((other) => other.id !== id);
  return contact ? [...others, contact] : others;
}

/** The contacts as the resident left them, by name. */
export function listContacts({ synced, pending }: ContactBook): PersonalContact[] {
  const contacts = [...pending.reduce(applyChange, synced)];
  return contacts.sort((first, second) => first.name.localeCompare(second.name));
}

export function enqueueChange(book: ContactBook, change: ContactChange): ContactBook {
  return { ...book, pending: [...book.pending.filter(({ id }) => id !== change.id), change] };
}

/** A newer change to the same contact, made while `change` was being sent, stays pending. */
function confirmChange({ synced, pending }: ContactBook, change: ContactChange): ContactBook {
  return {
    synced: applyChange(synced, change),
    pending: pending.filter((other) => other !== change),
  };
}

/** Resolves to false when the server refuses this change in particular. */
async function sendChange(api: ApiClient, { id, contact }: ContactChange, signal: AbortSignal) {
  try {
    if (contact) await api.call('save_contact', { path: { id }, body: contact }, { signal });
    else await api.call('delete_contact', { path: { id } }, { signal });
    return true;
  } catch (error) {
    if (hasStatus(error, 409) || hasStatus(error, 422)) return false;
    throw error;
  }
}

/**
 * Sends the pending changes, including those made meanwhile, and then stores the server's list.
 * A refused change stays on the device and is sent again by the next call.
 */
export async function syncContacts(api: ApiClient, storage: DeviceStorage, signal: AbortSignal) {
  const attemptedChanges = new Set<ContactChange>();
  const findNextChange = () =>
    storage.read(contactBookValue).pending.find((change) => !attemptedChanges.has(change));

  async function updateBook(update: (book: ContactBook) => ContactBook) {
    // Signing out aborts the sync; a late response must not refill the cleared storage.
    if (signal.aborted) return;
    await storage.write(contactBookValue, update(storage.read(contactBookValue)));
  }

  do {
    for (let change = findNextChange(); change; change = findNextChange()) {
      attemptedChanges.add(change);
      const isAccepted = await sendChange(api, change, signal);
      if (isAccepted) await updateBook((book) => confirmChange(book, change));
    }
    const synced = await api.call('list_contacts', {}, { signal });
    await updateBook((book) => ({ ...book, synced }));
  } while (findNextChange());
}
