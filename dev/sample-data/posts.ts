import { randomUUID } from 'node:crypto';

import type { SampleDataContext } from '.';
import type { Schemas } from '../../core/api/types';
import type { Account } from '../backend/backend';
import {
  decidePost,
  getDateFromToday,
  registerBusiness,
  SAMPLE_PHONE,
  uploadSampleImage,
} from './postActions';
import {
  sampleBusinesses,
  sampleNeighbourhoods,
  type SampleBusiness,
  type SamplePost,
} from './postCatalog';

const KILOMETRES_PER_DEGREE = 111.2;
const REPORT_REASONS = ['misleading', 'spam', 'misleading'] as const;

interface SeedContext extends SampleDataContext {
  /** Accounts that view and report posts, one for each of `REPORT_REASONS`. */
  neighbours: Account[];
}

async function applyState(
  { moderator, neighbours }: SeedContext,
  owner: Account,
  post: Schemas['ManagedPost'],
  state: SamplePost['state'],
) {
  if (state === 'pending') return;
  if (state === 'rejected') {
    return decidePost(moderator, post, 'reject', 'Please say what is on sale, and at what price.');
  }
  await decidePost(moderator, post, 'approve');
  const path = { id: post.id };
  for (const [index, { api }] of neighbours.entries()) {
    await api.call('record_post_view', { path });
    if (state === 'hiddenByReports' || (state === 'reported' && index === 0)) {
      await api.call('report_post', { path, body: { reason: REPORT_REASONS[index] ?? 'other' } });
    }
  }
  if (state === 'paused') await owner.api.call('pause_post', { path });
}

/** Adds the sample posts that the business lacks, so those that have expired come back. */
async function seedBusiness(
  context: SeedContext,
  owner: Account,
  { name, category, street, offsetKm: [northKm, eastKm], posts }: SampleBusiness,
  { label, lat, lon }: (typeof sampleNeighbourhoods)[number],
) {
  const existing = await owner.api.call('get_my_business', {});
  if (!existing.business) {
    await registerBusiness(owner, {
      name,
      category,
      phone: SAMPLE_PHONE,
      locationLabel: label,
      lat: lat + northKm / KILOMETRES_PER_DEGREE,
      lon: lon + eastKm / (KILOMETRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
    });
  }
  for (const { days, hasImage, state, ...content } of posts.toReversed()) {
    const previous = existing.posts.find(({ title }) => title === content.title);
    if (previous && previous.status !== 'expired') continue;
    if (previous) await owner.api.call('delete_post', { path: { id: previous.id } });
    const post = {
      ...content,
      category,
      address: `${street}, ${label}`,
      startDate: getDateFromToday(days[0]),
      endDate: getDateFromToday(days[1]),
      radiusKm: 8,
      imageId: hasImage ? await uploadSampleImage(owner) : null,
    };
    const body = { idempotencyKey: randomUUID(), post };
    await applyState(context, owner, await owner.api.call('create_post', { body }), state);
  }
}

/** The `test-owner` login owns the first business of the first neighbourhood. */
export async function seedPosts(context: SampleDataContext) {
  const signIn = (subject: string) => context.backend.signIn({ subject, name: subject });
  const neighbours = await Promise.all(
    REPORT_REASONS.map((_, index) => signIn(`sample-neighbour-${index}`)),
  );
  for (const [areaIndex, neighbourhood] of sampleNeighbourhoods.entries()) {
    for (const [index, business] of sampleBusinesses.entries()) {
      const isFirst = areaIndex === 0 && index === 0;
      const owner = isFirst ? context.owner : await signIn(`sample-owner-${areaIndex}-${index}`);
      // Copies in other neighbourhoods would fill the review queues with duplicates.
      const posts = business.posts.filter(({ state }) => areaIndex === 0 || !state);
      await seedBusiness({ ...context, neighbours }, owner, { ...business, posts }, neighbourhood);
    }
  }
}
