import type { OperationParameters, Schemas } from './api/types';
import { getDistanceKm, type Point } from './geo';
import { toEpochMs } from './time';

export type Post = Schemas['Post'];
export type PostSummary = Schemas['PostSummary'];
export type PostKind = Schemas['PostKind'];
export type Category = Schemas['Category'];
export type ReportReason = Schemas['ReportReason'];

export type PostFilter = Pick<
  OperationParameters<'list_nearby_posts'>['query'],
  'kind' | 'category' | 'period'
>;

export const CATEGORIES = [
  'food',
  'grocery',
  'shopping',
  'health',
  'beauty',
  'fitness',
  'education',
  'services',
  'culture',
  'community',
  'other',
] as const satisfies Category[];

export const REPORT_REASONS = [
  'spam',
  'misleading',
  'offensive',
  'other',
] as const satisfies ReportReason[];

export interface NearbyPost extends PostSummary {
  distanceKm: number;
}

/**
 * Applies the exact rule to the candidates that the server found for a rounded point: a post
 * shows only within its own radius and until it ends. Nearest first, each post once.
 */
export function selectNearbyPosts(
  candidates: PostSummary[],
  origin: Point,
  now: number,
): NearbyPost[] {
  return [...new Map(candidates.map((post) => [post.id, post])).values()]
    .map((post) => ({ ...post, distanceKm: getDistanceKm(origin, post) }))
    .filter((post) => post.distanceKm <= post.radiusKm && toEpochMs(post.endsAt) >= now)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}
