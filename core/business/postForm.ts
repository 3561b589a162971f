import type { Schemas } from '../api/types';
import { DAY_MS, getIstDate, parseIstDate } from '../time';
import { findLengthError, type FieldErrorCode } from '../validation';
import type { Business } from './profileForm';

export type ManagedPost = Schemas['ManagedPost'];
export type PostStatus = Schemas['PostStatus'];

/** Dates are IST days, as YYYY-MM-DD. */
export interface PostValues extends Omit<Schemas['PostInput'], 'imageId'> {
  /** False once the owner removes or replaces the image that the post already has. */
  keepsImage: boolean;
}

export const POST_LIMITS = {
  title: { min: 5, max: 80 },
  description: { min: 0, max: 500 },
  address: { min: 1, max: 160 },
};
export const RADIUS_OPTIONS_KM = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
/** Counts the first and the last day. */
const MAX_DAY_COUNT = 90;
const MAX_DAYS_UNTIL_START = 365;
const DEFAULT_DAY_COUNT = 7;
const DEFAULT_RADIUS_KM = 3;

/** A week-long offer. It reuses the address and radius of the owner's `latestPost`. */
export function createNewPostValues(
  business: Business,
  latestPost: ManagedPost | undefined,
  now: number,
): PostValues {
  return {
    kind: 'offer',
    category: business.category,
    title: '',
    description: '',
    address: latestPost?.address ?? business.locationLabel,
    startDate: getIstDate(now),
    endDate: getIstDate(now + (DEFAULT_DAY_COUNT - 1) * DAY_MS),
    radiusKm: latestPost?.radiusKm ?? DEFAULT_RADIUS_KM,
    keepsImage: false,
  };
}

export function toPostValues(post: ManagedPost): PostValues {
  const { kind, category, title, description, address, radiusKm } = post;
  return {
    kind,
    category,
    title,
    description,
    address,
    startDate: getIstDate(post.startsAt),
    endDate: getIstDate(post.endsAt),
    radiusKm,
    keepsImage: post.image !== null,
  };
}

/** Every set of values derives from the two functions above, so their keys have the same order. */
export function areValuesEqual(first: PostValues, second: PostValues): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Whether `post` has the content that sending `values` creates, the photo aside. */
export function matchesPost(values: PostValues, post: ManagedPost): boolean {
  const postValues = toPostValues(post);
  return areValuesEqual(postValues, {
    ...values,
    title: values.title.trim(),
    description: values.description.trim(),
    address: values.address.trim(),
    keepsImage: postValues.keepsImage,
  });
}

function countDaysBetween(firstDate: string, secondDate: string): number {
  return (parseIstDate(secondDate) - parseIstDate(firstDate)) / DAY_MS;
}

function findEndDateError(
  { startDate, endDate }: PostValues,
  today: string,
): FieldErrorCode | undefined {
  if (endDate < startDate) return 'end_before_start';
  if (endDate < today) return 'date_in_past';
  return countDaysBetween(startDate, endDate) >= MAX_DAY_COUNT ? 'date_range_too_long' : undefined;
}

/** The server repeats each rule with the same code. A running post starts in the past. */
export function validatePost(
  values: PostValues,
  now: number,
): Partial<Record<keyof PostValues, FieldErrorCode>> {
  const today = getIstDate(now);
  const startsTooLate = countDaysBetween(today, values.startDate) > MAX_DAYS_UNTIL_START;
  return {
    title: findLengthError(values.title, POST_LIMITS.title),
    description: findLengthError(values.description, POST_LIMITS.description),
    address: findLengthError(values.address, POST_LIMITS.address),
    startDate: startsTooLate ? 'out_of_range' : undefined,
    endDate: findEndDateError(values, today),
  };
}

/** Whether an edit of the post, or of its business, takes it away from residents until a review. */
export function isApproved({ status }: ManagedPost): boolean {
  return status === 'live' || status === 'paused';
}
