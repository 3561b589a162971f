import { screen } from 'expo-router/testing-library';

import { buildManagedPost } from '../support/business';
import { respondWithProblem } from '../support/fakeHttp';
import { moderator } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screen';

const post = buildManagedPost({ status: 'pending', revision: 2 });
const rejection = {
  revision: 1,
  action: 'reject',
  postTitle: 'Biggest sale ever',
  reason: 'Name the price',
  createdAt: '2027-01-01T00:00:00Z',
};

const getSheetButton = () => screen.getByLabelText('Reject');

async function renderQueue(handlers = {}) {
  const page = {
    items: [{ post, reports: [], decisions: [rejection] }],
    counts: { pending: 1, reported: 0, hidden: 0 },
    nextOffset: null,
  };
  const app = await renderApp('/moderation', {
    user: moderator,
    handlers: { list_review_queue: page, decide_post: '', ...handlers },
  });
  await screen.findByTestId('review-card');
  return app;
}

test('a resident is sent Home', async () => {
  await renderApp('/moderation');

  expect(screen).toHavePathname('/');
});

test('the history shows an earlier rejection with its reason and title', async () => {
  await renderQueue();

  expect(screen.getByText('Name the price')).toBeOnTheScreen();
  expect(screen.getByText('Title then: Biggest sale ever')).toBeOnTheScreen();
});

test('an approval names the revision on screen', async () => {
  const { user, getRequests } = await renderQueue();

  await user.press(getButton(/^Approve/));

  await screen.findByText('Post approved');
  expect(getRequests('decide_post')[0].body).toEqual({ action: 'approve', revision: 2 });
});

test('a rejection needs a reason', async () => {
  const { user, getRequests } = await renderQueue();
  await user.press(getButton(/^Reject:/));

  await user.press(getSheetButton());

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(getRequests('decide_post')).toEqual([]);
});

test('a failed rejection keeps the typed reason for a retry', async () => {
  const { user } = await renderQueue({
    decide_post: respondWithProblem(503, 'service_unavailable'),
  });
  await user.press(getButton(/^Reject:/));
  await user.paste(screen.getByLabelText('Reason'), 'Too vague');

  await user.press(getSheetButton());

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Too vague');
  expect(getSheetButton()).toBeEnabled();
});

test('decisions are disabled offline', async () => {
  const { setOnline } = await renderQueue();

  await setOnline(false);

  expect(getButton(/^Approve/)).toBeDisabled();
});
