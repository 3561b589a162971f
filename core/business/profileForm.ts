import type { Schemas } from '../api/types';
import { formatPhone, normalizePhone } from '../phone';
import type { Category } from '../posts';
import { findLengthError, type FieldErrorCode } from '../validation';

export type Business = Schemas['Business'];
export type BusinessLocation = Pick<Business, 'locationLabel' | 'lat' | 'lon'>;

export interface ProfileValues {
  name: string;
  category: Category | null;
  phone: string;
  location: BusinessLocation | null;
}

export const PROFILE_LIMITS = { name: { min: 2, max: 60 } };

export function createProfileValues(business: Business | null): ProfileValues {
  if (!business) return { name: '', category: null, phone: '', location: null };
  const { name, category, phone, locationLabel, lat, lon } = business;
  return { name, category, phone: formatPhone(phone), location: { locationLabel, lat, lon } };
}

export function validateProfile(
  values: ProfileValues,
): Record<keyof ProfileValues, FieldErrorCode | undefined> {
  return {
    name: findLengthError(values.name, PROFILE_LIMITS.name),
    category: values.category ? undefined : 'required',
    phone: normalizePhone(values.phone) ? undefined : 'invalid_phone',
    location: values.location ? undefined : 'required',
  };
}

/** `values` must have passed `validateProfile`. */
export function toBusinessInput({
  name,
  category,
  phone,
  location,
}: ProfileValues): Schemas['BusinessInput'] {
  if (!category || !location) throw new TypeError('Profile values lack a category or a location');
  return { name, category, phone, ...location };
}
