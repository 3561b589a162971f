import type { Schemas } from '../api/types';
import type { Point } from '../geo';
import { formatPhone, normalizePhone } from '../phone';
import type { PersonalContact } from './contacts';
import { getEntryPoint, type CityName, type DirectoryEntry, type ServiceType } from './directory';

export const MAX_CONTACT_NAME_LENGTH = 60;
export const MAX_ENTRY_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 200;

/** Keys of `emergency:errors`. */
export type FieldError =
  'nameRequired' | 'tooLong' | 'invalidPhone' | 'phoneOrPointRequired' | 'invalidPoint';
export type FieldErrors<Values> = Partial<Record<keyof Values, FieldError>>;

export type ContactValues = Omit<PersonalContact, 'id'>;

export interface EntryValues {
  type: ServiceType;
  name: string;
  nameHi: string;
  phone: string;
  address: string;
  point: string;
}

/** Pasted text can hold control characters, which the server refuses. */
function cleanText(text: string): string {
  return text.replace(/[^\x21-\x7e\xa0-\uffff]+/g, ' ').trim();
}

function findLengthError(text: string, maxLength: number): FieldError | undefined {
  return [...cleanText(text)].length > maxLength ? 'tooLong' : undefined;
}

function findNameError(name: string, maxLength: number): FieldError | undefined {
  return cleanText(name) === '' ? 'nameRequired' : findLengthError(name, maxLength);
}

function findPhoneError(phone: string): FieldError | undefined {
  return normalizePhone(phone) === null ? 'invalidPhone' : undefined;
}

/** Parses "26.8571, 81.0012", as a maps app copies it. */
export function parsePoint(text: string): Point | null {
  const match = /^\(?(\d{1,2}(?:\.\d+)?)[\s,]+(\d{1,3}(?:\.\d+)?)\)?$/.exec(text.trim());
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}

export function validateContact({ name, phone }: ContactValues): FieldErrors<ContactValues> {
  return { name: findNameError(name, MAX_CONTACT_NAME_LENGTH), phone: findPhoneError(phone) };
}

export function validateEntry(values: EntryValues): FieldErrors<EntryValues> {
  const hasPoint = values.point.trim() !== '';
  const missingPhoneError = hasPoint ? undefined : 'phoneOrPointRequired';
  return {
    name: findNameError(values.name, MAX_ENTRY_NAME_LENGTH),
    nameHi: findLengthError(values.nameHi, MAX_ENTRY_NAME_LENGTH),
    phone: values.phone.trim() === '' ? missingPhoneError : findPhoneError(values.phone),
    address: findLengthError(values.address, MAX_ADDRESS_LENGTH),
    point: hasPoint && parsePoint(values.point) === null ? 'invalidPoint' : undefined,
  };
}

export function buildContactValues(contact?: PersonalContact): ContactValues {
  const { type = 'family', name = '', phone = '' } = contact ?? {};
  return { type, name, phone: formatPhone(phone) };
}

export function buildEntryValues(
  entry: DirectoryEntry | undefined,
  newType: ServiceType,
): EntryValues {
  const { type = newType, name = '', nameHi = '', phone = '', address = '' } = entry ?? {};
  const point = entry && getEntryPoint(entry);
  const pointText = point ? `${point.lat}, ${point.lon}` : '';
  return { type, name, nameHi, phone: formatPhone(phone), address, point: pointText };
}

/** `values` must have passed `validateContact`. */
export function buildContact(id: string, { type, name, phone }: ContactValues): PersonalContact {
  return { id, type, name: cleanText(name), phone: normalizePhone(phone) ?? phone };
}

/** `values` must have passed `validateEntry`. The server treats blank text as absent. */
export function buildEntryInput(
  values: EntryValues,
  { city, state }: CityName,
): Schemas['DirectoryEntryInput'] {
  return {
    type: values.type,
    name: cleanText(values.name),
    nameHi: cleanText(values.nameHi),
    phone: values.phone,
    address: cleanText(values.address),
    point: parsePoint(values.point),
    city,
    state,
  };
}
