import { screen } from 'expo-router/testing-library';

import { defineSavedBrief } from '../../core/brief/storage';
import { defineDraftValues } from '../../core/business/postDraft';
import { toPostValues } from '../../core/business/postForm';
import { contactBookValue } from '../../core/emergency/contacts';
import { preferencesValue } from '../../core/notifications/preferences';
import { createOutboxGateway } from '../../core/notifications/pushGateway';
import { buildBrief } from './brief';
import { buildManagedPost, business, postImage } from './business';
import { buildEntry, papa } from './emergency';
import { FakeNotifier } from './fakeNotifications';
import { gomtiNagar, gomtiNagarPlace, moderator, resident } from './fixtures';
import { buildPost, buildPostSummary } from './nearbyPosts';
import { buildHeadlineList, buildHeadlines } from './news';
import { allOn, buildBatch, buildCityNotice } from './notifications';
import { buildWeatherHandlers } from './weather';

const pressControl = (role, name) => async (user) =>
  user.press((await screen.findAllByRole(role, { name })).at(-1));
const pressButton = (name) => pressControl('button', name);
const pasteText = (label, text) => async (user) =>
  user.paste(await screen.findByLabelText(label), text);

const post = buildManagedPost();
const entry = buildEntry('Riverside Outpost');
const reviewPage = {
  items: [{ post: { ...post, status: 'pending' }, reports: [], decisions: [] }],
  counts: { pending: 1, reported: 0, hidden: 0 },
  nextOffset: null,
};

/** Successful responses, by operation id. */
export const successHandlers = {
  ...buildWeatherHandlers(),
  accept_posting_rules: '',
  block_business: '',
  check_directory_entry: '',
  create_brief: buildBrief(),
  create_notice: '',
  create_post: post,
  create_session: { token: 'new-token', user: resident },
  decide_post: '',
  delete_contact: '',
  delete_directory_entry: '',
  delete_me: { deletionRequestedAt: '2027-01-01T00:00:00Z' },
  delete_post: '',
  get_me: resident,
  get_my_business: { business, posts: [post] },
  get_notification_preferences: allOn,
  get_operator: { name: 'Operator', email: 'help@example.test' },
  get_post: buildPost(),
  list_active_notices: [{ notice: buildCityNotice(), cityHi: 'लखनऊ', stateHi: 'उत्तर प्रदेश' }],
  list_blocked_businesses: [{ id: business.id, name: business.name }],
  list_city_notices: [],
  list_contacts: [],
  list_headlines: buildHeadlineList(buildHeadlines(1)),
  list_nearby_places: [gomtiNagarPlace],
  list_nearby_posts: { posts: [buildPostSummary()], nextCursor: null },
  list_notifications: buildBatch(),
  list_review_queue: reviewPage,
  pause_post: { ...post, status: 'paused' },
  rate_brief: '',
  record_post_view: '',
  register_installation: '',
  report_post: '',
  resume_post: post,
  save_business: business,
  save_contact: papa,
  save_directory_entry: '',
  search_directory: { entries: [entry], hasMore: false },
  search_places: [gomtiNagarPlace],
  set_notification_preferences: allOn,
  unblock_business: '',
  update_me: { ...resident, language: 'hi' },
  update_post: post,
  upload_image: postImage,
  withdraw_notice: '',
};

const asModerator = { user: moderator, handlers: { get_me: moderator } };
const draft = { idempotencyKey: 'stored-key', values: toPostValues(post) };
const withDraft = {
  storedValues: [[defineDraftValues().draftValue, draft]],
  services: { photoPicker: { pickPhoto: async () => 'cGhvdG8=' } },
};
const withBusiness = (overrides) => ({
  get_my_business: { ...successHandlers.get_my_business, ...overrides },
});
const savedBrief = {
  brief: buildBrief(),
  requestedAt: Date.now(),
  hasHeadlines: true,
  temperatureUnit: 'celsius',
};
const foundPosition = { status: 'found', point: gomtiNagar };
const openReportSheet = pressButton('Report or block');
const openEntry = pressButton(/^Riverside Outpost/);
const submitPost = pressButton('Send for review');

/** Operations that load a screen's content: id, path, `renderApp` options and steps. */
export const queryScenarios = [
  ['get_my_business', '/business', {}, []],
  ['get_operator', '/about', {}, []],
  ['get_post', '/posts/post-1', {}, []],
  ['list_active_notices', '/moderation/notices', asModerator, []],
  ['list_blocked_businesses', '/blocked-businesses', {}, []],
  ['list_nearby_posts', '/events', {}, []],
  ['list_review_queue', '/moderation', asModerator, []],
  ['search_directory', '/moderation/directory', asModerator, []],
  ['search_places', '/', { area: null }, [pasteText('Neighbourhood, city or PIN', 'Gomti')]],
] as const;

/** Operations that the last step sends, in the format of `queryScenarios`. */
export const actionScenarios = [
  ['create_session', '/', { user: null, area: null }, [pressButton('Continue with Google')]],
  [
    'delete_me',
    '/delete-account',
    {},
    [pasteText('Type DELETE to confirm', 'DELETE'), pressButton('Delete my account')],
  ],
  [
    'list_nearby_places',
    '/',
    { area: null, services: { location: { getCurrentPosition: async () => foundPosition } } },
    [pressButton('Use GPS')],
  ],
  [
    'rate_brief',
    '/brief',
    { storedValues: [[defineSavedBrief(gomtiNagar, 'en'), savedBrief]] },
    [pressControl('radio', 'Useful')],
  ],
  [
    'report_post',
    '/posts/post-1',
    {},
    [openReportSheet, pressControl('radio', 'Spam'), pressButton('Send report')],
  ],
  ['block_business', '/posts/post-1', {}, [openReportSheet, pressButton('Block this business')]],
  ['unblock_business', '/blocked-businesses', {}, [pressButton(/^Unblock/)]],
  [
    'save_business',
    '/business/profile',
    {},
    [pasteText('Business name', 'Kulhad Adda'), pressButton('Save')],
  ],
  [
    'accept_posting_rules',
    '/business/posts/new',
    {
      ...withDraft,
      handlers: withBusiness({ business: { ...business, hasAcceptedRules: false } }),
    },
    [
      async (user) => {
        await submitPost(user);
        await pressButton('Accept and send')(user);
      },
    ],
  ],
  ['upload_image', '/business/posts/new', withDraft, [pressButton('Add a photo'), submitPost]],
  ['create_post', '/business/posts/new', withDraft, [submitPost]],
  [
    'update_post',
    `/business/posts/${post.id}`,
    {},
    [pasteText('Title', '30% off sweets'), submitPost],
  ],
  ['pause_post', '/business', {}, [pressButton(/^Pause:/)]],
  [
    'resume_post',
    '/business',
    { handlers: withBusiness({ posts: [successHandlers.pause_post] }) },
    [pressButton(/^Resume:/)],
  ],
  ['delete_post', '/business', {}, [pressButton(/^Delete:/), pressButton('Delete')]],
  ['decide_post', '/moderation', asModerator, [pressButton(/^Approve/)]],
  ['check_directory_entry', '/moderation/directory', asModerator, [pressButton(/as checked$/)]],
  ['save_directory_entry', '/moderation/directory', asModerator, [openEntry, pressButton('Save')]],
  [
    'delete_directory_entry',
    '/moderation/directory',
    asModerator,
    [openEntry, pressButton('Delete entry'), pressButton('Delete')],
  ],
  [
    'create_notice',
    '/moderation/new-notice',
    { ...asModerator, services: { createPushGateway: createOutboxGateway } },
    [
      pasteText('Message in English', 'The bridge is closed'),
      pressButton('Send notice'),
      pressButton('Send'),
    ],
  ],
  [
    'withdraw_notice',
    '/moderation/notices',
    asModerator,
    [pressButton('Withdraw'), pressButton('Withdraw')],
  ],
] as const;

const withContactChange = (contact) => ({
  storedValues: [[contactBookValue, { synced: [], pending: [{ id: papa.id, contact }] }]],
});
const asSubscriber = (isUnsent) => ({
  storedValues: [[preferencesValue, { preferences: allOn, isUnsent }]],
  services: {
    createPushGateway: createOutboxGateway,
    notifier: Object.assign(new FakeNotifier(), { isPermitted: true }),
  },
});

/** Operations that the app sends by itself, in the format of `queryScenarios`. */
export const backgroundScenarios = [
  ['get_me', '/settings', {}, []],
  ['update_me', '/settings', { language: 'hi' }, []],
  ['list_city_notices', '/', {}, []],
  ['list_contacts', '/settings', {}, []],
  ['save_contact', '/settings', withContactChange(papa), []],
  ['delete_contact', '/settings', withContactChange(null), []],
  ['get_notification_preferences', '/settings', {}, []],
  ['set_notification_preferences', '/settings', asSubscriber(true), []],
  ['register_installation', '/settings', asSubscriber(false), []],
  ['list_notifications', '/settings', asSubscriber(false), []],
] as const;
