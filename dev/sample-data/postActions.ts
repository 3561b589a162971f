import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Schemas } from '../../core/api/types';
import { DAY_MS, getIstDate } from '../../core/time';
import type { Account } from '../backend/backend';
import { ROOT_DIRECTORY } from '../backend/paths';

export const SAMPLE_IMAGE_PATH = path.join(ROOT_DIRECTORY, 'dev/sample-data/kite-festival.jpg');

/** No Indian number starts with these digits, so calling it reaches nobody. */
export const SAMPLE_PHONE = '00000 12345';

/** Returns the IST date `dayCount` days from today, as YYYY-MM-DD. */
export function getDateFromToday(dayCount: number): string {
  return getIstDate(Date.now() + dayCount * DAY_MS);
}

/** Saves `owner`'s business profile and accepts the posting rules. */
export async function registerBusiness(owner: Account, body: Schemas['BusinessInput']) {
  const business = await owner.api.call('save_business', { body });
  await owner.api.call('accept_posting_rules', {});
  return business;
}

export async function uploadSampleImage(owner: Account): Promise<string> {
  const body = new Uint8Array(await readFile(SAMPLE_IMAGE_PATH)).buffer;
  const headers = { 'Content-Type': 'image/jpeg' };
  return (await owner.api.call('upload_image', { body }, { headers })).id;
}

export async function decidePost(
  moderator: Account,
  { id, revision }: Schemas['ManagedPost'],
  action: Schemas['DecisionAction'],
  reason?: string,
) {
  await moderator.api.call('decide_post', { path: { id }, body: { action, revision, reason } });
}
