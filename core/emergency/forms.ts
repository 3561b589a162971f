import type { Schemas } from '../api/types';
import type { Point } from '../geo';
import { formatPhone, normalizePhone } from '../phone';
import { findLengthError } from '../validation';
import type { PersonalContact } from './contacts';
import { getEntryPoint, type CityName, type DirectoryEntry, type ServiceType } from './directory';

export const MAX_CONTACT_NAME_LENGTH = 60;
export const MAX_ENTRY_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 200;

/** Keys of `emergency:errors`. */
export type FieldError =
  'required' | 'too_long' | 'invalid_phone' | 'phone_or_point_required' | 'invalid_point';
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

function findTextError(text: string, min: 0 | 1, max: number): FieldError | undefined {
  const code = findLengthError(cleanText(text), { min, max });
  return code && (code === 'too_long' ? code : 'required');
}

function findPhoneError(phone: string): FieldError | undefined {
  return normalizePhone(phone) === null ? 'invalid_phone' : undefined;
}

/** Parses "26.8571, 81.0012", as a maps app copies it. */
export function parsePoint(text: string): Point | null {
  const match = /^\(?(\d{1,2}(?:\.\d+)?)[\s,]+(\d{1,3}(?:\.\d+)?)\)?$/.exec(text.trim());
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}

export function validateContact({ name, phone }: ContactValues): FieldErrors<ContactValues> {
  return { name: findTextError(name, 1, MAX_CONTACT_NAME_LENGTH), phone: findPhoneError(phone) };
}

export function validateEntry(values: EntryValues): FieldErrors<EntryValues> {
  const hasPoint = values.point.trim() !== '';
  const missingPhoneError = hasPoint ? undefined : 'phone_or_point_required';
  return {
    name: findTextError(values.name, 1, MAX_ENTRY_NAME_LENGTH),
    nameHi: findTextError(values.nameHi, 0, MAX_ENTRY_NAME_LENGTH),
    phone: values.phone.trim() === '' ? missingPhoneError : findPhoneError(values.phone),
    address: findTextError(values.address, 0, MAX_ADDRESS_LENGTH),
    point: hasPoint && parsePoint(values.point) === null ? 'invalid_point' : undefined,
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
