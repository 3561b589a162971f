import { randomUUID } from 'node:crypto';

import type { Account } from '../../../dev/backend/backend';

export const NOTICE_TEXTS = {
  textEn:
    'No water supply in Gomti Nagar and Indira Nagar from 10 am to 4 pm for pipeline repairs.',
  textHi: 'पाइपलाइन की मरम्मत के कारण गोमती नगर और इंदिरा नगर में सुबह 10 से शाम 4 बजे तक पानी नहीं आएगा।',
};

export function sendNotice(moderator: Account) {
  const body = { id: randomUUID(), city: 'Lucknow', state: 'Uttar Pradesh', durationHours: 6 };
  return moderator.api.call('create_notice', { body: { ...body, ...NOTICE_TEXTS } });
}
