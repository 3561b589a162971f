import { randomUUID } from 'node:crypto';

import type { SampleDataContext } from '../../dev/sample-data';
import {
  decidePost,
  getDateFromToday,
  SAMPLE_PHONE,
  uploadSampleImage,
} from '../../dev/sample-data/postActions';
import { createPendingPost } from '../e2e/support/posts';

const city = { city: 'Lucknow', state: 'Uttar Pradesh' };
const point = { lat: 26.85, lon: 81 };
const buildIdParameters = (id: string) => ({ path_parameters: { id } });

async function buildPostRequests({ owner, moderator }: SampleDataContext) {
  const imageId = await uploadSampleImage(owner);
  const live = await createPendingPost(owner, { imageId });
  await decidePost(moderator, live, 'approve');
  const pending = await createPendingPost(owner);
  const edited = await createPendingPost(owner);
  const { kind, category, title, description, address, radiusKm } = live;
  const dates = { startDate: getDateFromToday(0), endDate: getDateFromToday(2) };
  const post = { kind, category, title, description, address, radiusKm, ...dates };
  const business = { name: 'Kulhad Adda', category, phone: SAMPLE_PHONE, ...point };
  return {
    save_business: { body: { ...business, locationLabel: 'Gomti Nagar' } },
    block_business: buildIdParameters(live.businessId),
    unblock_business: buildIdParameters(live.businessId),
    get_image: buildIdParameters(imageId),
    get_image_thumbnail: buildIdParameters(imageId),
    list_nearby_posts: { query: point },
    create_post: { body: { post } },
    update_post: { ...buildIdParameters(edited.id), body: post },
    delete_post: buildIdParameters((await createPendingPost(owner)).id),
    get_post: buildIdParameters(live.id),
    pause_post: buildIdParameters(live.id),
    resume_post: buildIdParameters(live.id),
    record_post_view: buildIdParameters(live.id),
    report_post: buildIdParameters(live.id),
    decide_post: { ...buildIdParameters(pending.id), body: { action: 'approve', revision: 1 } },
  };
}

async function buildNewsRequests({ owner }: SampleDataContext) {
  const query = { ...city, neighbourhood: 'Gomti Nagar', language: 'en' } as const;
  const { headlines } = await owner.api.call('list_headlines', { query });
  const body = {
    headlineIds: headlines.slice(0, 3).map(({ id }) => id),
    eventIds: [],
    language: 'en' as const,
    regenerationIndex: 0,
    temperatureUnit: 'celsius' as const,
  };
  const brief = await owner.api.call('create_brief', { body });
  return {
    list_headlines: { query },
    create_brief: { body },
    rate_brief: { ...buildIdParameters(brief.id), body: { isHelpful: false } },
  };
}

async function buildDirectoryRequests({ moderator }: SampleDataContext) {
  const body = { ...city, type: 'police' as const, name: 'Outpost', phone: SAMPLE_PHONE, point };
  const [keptId, deletedId] = [randomUUID(), randomUUID()];
  for (const id of [keptId, deletedId]) {
    await moderator.api.call('save_directory_entry', { path: { id }, body });
  }
  return {
    get_directory: { query: city },
    search_directory: { query: city },
    save_directory_entry: { ...buildIdParameters(keptId), body },
    check_directory_entry: buildIdParameters(keptId),
    delete_directory_entry: buildIdParameters(deletedId),
    save_contact: { body: { type: 'family', name: 'Papa', phone: SAMPLE_PHONE } },
  };
}

async function buildNotificationRequests({ moderator }: SampleDataContext) {
  const notice = { ...city, textEn: 'No water until 4 pm', durationHours: 6 };
  const id = randomUUID();
  await moderator.api.call('create_notice', { body: { ...notice, id } });
  return {
    create_notice: { body: notice },
    withdraw_notice: buildIdParameters(id),
    list_city_notices: { query: city },
    register_installation: { body: city },
    set_notification_preferences: { body: { briefTime: '07:30' } },
  };
}

/**
 * Creates rows to operate on. Returns, by operation id, the values that a generator cannot derive
 * from the schema; `hooks.py` mixes them into the generated requests.
 */
export async function buildValidRequests(context: SampleDataContext) {
  return {
    list_nearby_places: { query: point },
    ...(await buildPostRequests(context)),
    ...(await buildNewsRequests(context)),
    ...(await buildDirectoryRequests(context)),
    ...(await buildNotificationRequests(context)),
  };
}
