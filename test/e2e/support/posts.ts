import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../../core/api/types';
import type { Account } from '../../../dev/backend/backend';
import {
  decidePost,
  getDateFromToday,
  registerBusiness,
  SAMPLE_PHONE,
} from '../../../dev/sample-data/postActions';
import { areas } from './areas';

type CreateAccount = (options?: { role?: 'moderator' }) => Promise<Account>;

/** Creates an account whose business is at the default area and has accepted the posting rules. */
export async function createOwner(
  createAccount: CreateAccount,
  overrides: Partial<Schemas['BusinessInput']> = {},
) {
  const owner = await createAccount();
  await registerBusiness(owner, {
    name: 'Sharma Kirana Store',
    category: 'grocery',
    phone: SAMPLE_PHONE,
    locationLabel: 'Gomti Nagar, Lucknow',
    lat: areas.gomtiNagar.lat,
    lon: areas.gomtiNagar.lon,
    ...overrides,
  });
  return owner;
}

/** Submits an offer for today and the next two days, with a radius of 5 km. */
export function createPendingPost(owner: Account, overrides: Partial<Schemas['PostInput']> = {}) {
  const post: Schemas['PostInput'] = {
    kind: 'offer',
    category: 'grocery',
    title: 'Basmati rice at ₹89 a kilo',
    description: 'Up to 5 kg for each family.',
    address: '12 Vipul Khand, Gomti Nagar',
    startDate: getDateFromToday(0),
    endDate: getDateFromToday(2),
    radiusKm: 5,
    ...overrides,
  };
  return owner.api.call('create_post', { body: { idempotencyKey: randomUUID(), post } });
}

/** Publishes `createPendingPost`'s offer. `business` applies when no `owner` is given. */
export async function createLivePost(
  createAccount: CreateAccount,
  options: {
    post?: Partial<Schemas['PostInput']>;
    business?: Partial<Schemas['BusinessInput']>;
    owner?: Account;
  } = {},
) {
  const owner = options.owner ?? (await createOwner(createAccount, options.business));
  const moderator = await createAccount({ role: 'moderator' });
  const post = await createPendingPost(owner, options.post);
  await decidePost(moderator, post, 'approve');
  return { post, owner, moderator };
}

/** Reports the post as spam from `count` new accounts. */
export async function addReports(createAccount: CreateAccount, id: string, count: number) {
  for (let index = 0; index < count; index += 1) {
    const { api } = await createAccount();
    await api.call('report_post', { path: { id }, body: { reason: 'spam' } });
  }
}
