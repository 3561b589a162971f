import { openURL } from 'expo-linking';
import { screen, waitFor, within } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { respondWithProblem } from '../support/fakeHttp';
import { buildPost, buildPostSummary, getPointNorthOfArea } from '../support/nearbyPosts';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screen';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const buildPage = (posts, nextCursor = null) => ({ posts, nextCursor });

describe('the tab', () => {
  test('an offer shows its business, distance and the Promoted tag', async () => {
    await renderApp('/events', {
      handlers: { list_nearby_posts: buildPage([buildPostSummary()]) },
    });

    expect(await screen.findByTestId('post-card')).toHaveTextContent(
      /Promoted.*Kulhad Adda.*0\.9 km/,
    );
  });

  test('an event has no Promoted tag', async () => {
    const page = buildPage([buildPostSummary({ kind: 'event' })]);
    await renderApp('/events', { handlers: { list_nearby_posts: page } });

    expect(await screen.findByTestId('post-card')).not.toHaveTextContent(/Promoted/);
  });

  test('the filters are sent with the rounded point', async () => {
    const { user, getRequests } = await renderApp('/events', {
      handlers: { list_nearby_posts: buildPage([]) },
    });

    await user.press(screen.getByRole('radio', { name: 'Deals' }));
    await user.press(screen.getByRole('checkbox', { name: 'Today' }));
    await user.press(getButton('Category'));
    await user.press(screen.getByRole('radio', { name: 'Grocery' }));

    expect(getRequests('list_nearby_posts').at(-1).query).toEqual({
      lat: 26.85,
      lon: 81,
      kind: 'offer',
      period: 'today',
      category: 'grocery',
    });
  });

  test('a page that lies wholly outside the exact radius leads to the next page', async () => {
    const outOfReach = buildPostSummary({
      id: 'outside',
      radiusKm: 1,
      ...getPointNorthOfArea(1.3),
    });
    const inReach = buildPostSummary({ title: 'On the second page' });
    await renderApp('/events', {
      handlers: {
        list_nearby_posts: ({ query }) =>
          query.cursor ? buildPage([inReach]) : buildPage([outOfReach], 'next'),
      },
    });

    expect(await screen.findByText('On the second page')).toBeOnTheScreen();
  });

  test('no posts shows the empty state', async () => {
    await renderApp('/events', { handlers: { list_nearby_posts: buildPage([]) } });

    expect(await screen.findByText('Nothing listed near you yet')).toBeOnTheScreen();
  });
});

test('Home shows the three nearest posts', async () => {
  const posts = [1, 2, 3, 4].map((km) =>
    buildPostSummary({ id: `${km}`, ...getPointNorthOfArea(km) }),
  );
  await renderApp('/', { handlers: { list_nearby_posts: buildPage(posts) } });

  expect(await within(screen.getByTestId('near-you')).findAllByTestId('post-card')).toHaveLength(3);
});

test('Home reads on when the first page holds fewer than three posts in reach', async () => {
  const [first, ...others] = ['1', '2', '3'].map((id) => buildPostSummary({ id }));
  await renderApp('/', {
    handlers: {
      list_nearby_posts: ({ query }) =>
        query.cursor ? buildPage(others) : buildPage([first], 'next'),
    },
  });

  await waitFor(() =>
    expect(within(screen.getByTestId('near-you')).getAllByTestId('post-card')).toHaveLength(3),
  );
});

test('a blocked business leaves the list even if the reload fails', async () => {
  const { user, handlers } = await renderApp('/events', {
    handlers: {
      list_nearby_posts: buildPage([buildPostSummary()]),
      get_post: buildPost(),
      record_post_view: '',
      block_business: '',
    },
  });
  await user.press(await screen.findByTestId('post-card'));
  await user.press(await screen.findByRole('button', { name: 'Report or block' }));
  handlers.list_nearby_posts = respondWithProblem(503, 'service_unavailable');

  await user.press(getButton('Block this business'));

  await screen.findByTestId('events-screen');
  expect(screen.queryByTestId('post-card')).toBeNull();
});

describe('the detail', () => {
  async function renderPost(overrides = {}, handlers = {}) {
    const app = await renderApp('/posts/post-1', {
      handlers: { get_post: buildPost(overrides), record_post_view: '', ...handlers },
    });
    await screen.findByTestId('post-screen');
    return app;
  }

  test('opening it records one view', async () => {
    const { getRequests } = await renderPost();

    await waitFor(() => expect(getRequests('record_post_view')).toHaveLength(1));
  });

  test('Call opens the dialler with the business’s number', async () => {
    const { user } = await renderPost();

    await user.press(getButton('Call Kulhad Adda'));

    expect(openURL).toHaveBeenLastCalledWith('tel:05220000000');
  });

  test('Directions opens the maps app at the business', async () => {
    const { user } = await renderPost({ lat: 26.86, lon: 81.01 });

    await user.press(getButton('Directions'));

    expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^(geo|maps):.*26\.86,81\.01/));
  });

  test('Share passes the title and address as typed', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { user } = await renderPost({ title: 'Tea & {{snacks}} $t(common:back)' });

    await user.press(getButton('Share'));

    expect(share.mock.lastCall[0].message).toMatch(
      /^Tea & \{\{snacks\}\} \$t\(common:back\)\n.*\n4 Patrakarpuram Crossing/,
    );
  });

  test('an owner cannot report their own post', async () => {
    await renderPost({ isOwn: true });

    expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull();
  });

  test('a refused report is explained inside the sheet', async () => {
    const report_post = respondWithProblem(429, 'report_limit_reached');
    const { user } = await renderPost({}, { report_post });

    await user.press(getButton('Report or block'));
    await user.press(screen.getByRole('radio', { name: 'Spam' }));
    await user.press(getButton('Send report'));

    expect(await screen.findByText(/today’s limit of reports/)).toBeOnTheScreen();
  });

  test.each([
    [410, 'post_expired', 'This has ended'],
    [410, 'post_hidden', 'This post was taken down'],
    [410, 'post_paused', 'This post is paused'],
    [404, 'not_found', 'This post isn’t available'],
  ])('status %d with %s explains itself', async (status, code, expectedTitle) => {
    await renderApp('/posts/post-1', { handlers: { get_post: respondWithProblem(status, code) } });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
