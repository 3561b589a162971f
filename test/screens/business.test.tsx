import { screen, within } from 'expo-router/testing-library';

import { defineDraftValues } from '../../core/business/postDraft';
import { toPostValues } from '../../core/business/postForm';
import { buildManagedPost, business, postImage } from '../support/business';
import { respondWithProblem } from '../support/fakeHttp';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screen';

const livePost = buildManagedPost({ image: postImage });
const EDIT_PATH = `/business/posts/${livePost.id}`;
const NEW_PATH = '/business/posts/new';
const { draftValue } = defineDraftValues();
const storedDraft = {
  idempotencyKey: 'stored-key',
  values: { ...toPostValues(buildManagedPost()), title: 'An unsent offer' },
};

const getSubmitButton = () => getButton('Send for review');
const getTitleInput = () => screen.getByLabelText('Title');

async function renderOwner(path, { profile = business, handlers = {}, ...options } = {}) {
  const pendingPost = buildManagedPost({ status: 'pending' });
  const app = await renderApp(path, {
    handlers: {
      get_my_business: { business: profile, posts: [livePost] },
      create_post: pendingPost,
      update_post: pendingPost,
      upload_image: postImage,
      ...handlers,
    },
    services: { photoPicker: { pickPhoto: async () => 'cGhvdG8=' } },
    ...options,
  });
  await screen.findByRole('button', { name: /Send for review|New post|Continue your draft|Save/ });
  return app;
}

const renderDraft = (options = {}) =>
  renderOwner(NEW_PATH, { storedValues: [[draftValue, storedDraft]], ...options });

describe('post form', () => {
  test('a short title is explained and nothing is sent', async () => {
    const { user, getRequests } = await renderOwner(NEW_PATH);

    await user.paste(getTitleInput(), 'Sale');
    await user.press(getSubmitButton());

    expect(await screen.findByText('Use at least 5 characters.')).toBeOnTheScreen();
    expect(getRequests('create_post')).toEqual([]);
  });

  test('a field error from the server appears at its field', async () => {
    const refusal = respondWithProblem(422, 'validation_failed', [
      { field: 'endDate', code: 'date_in_past' },
    ]);
    const { user } = await renderDraft({ handlers: { create_post: refusal } });

    await user.press(getSubmitButton());

    expect(await screen.findByText('The end date has already passed.')).toBeOnTheScreen();
  });

  test('nothing is sent until the posting rules are accepted', async () => {
    const { user, getRequests } = await renderDraft({
      profile: { ...business, hasAcceptedRules: false },
      handlers: { accept_posting_rules: '' },
    });
    await user.press(getSubmitButton());
    expect(getRequests('create_post')).toEqual([]);

    await user.press(await screen.findByRole('button', { name: 'Accept and send' }));

    await screen.findByText('Sent for review');
    expect(getRequests('accept_posting_rules')).toHaveLength(1);
  });

  test('a restored draft is sent with its stored key', async () => {
    const { user, getRequests } = await renderDraft();

    await user.press(getSubmitButton());

    await screen.findByText('Sent for review');
    expect(getRequests('create_post')[0].body).toMatchObject({
      idempotencyKey: 'stored-key',
      post: { title: 'An unsent offer' },
    });
  });

  test('a sent draft is removed from the device', async () => {
    const { user, services } = await renderDraft();

    await user.press(getSubmitButton());

    await screen.findByText('Sent for review');
    expect(services.storage.read(draftValue)).toBeNull();
  });

  test('starting over drafts under a new key', async () => {
    const { user, services } = await renderDraft();

    await user.press(getButton('Start over'));
    await user.paste(getTitleInput(), 'Another offer');

    expect(services.storage.read(draftValue).idempotencyKey).not.toBe('stored-key');
  });

  test('a retry does not upload the photo again', async () => {
    const { user, handlers, getRequests } = await renderDraft({
      handlers: { create_post: respondWithProblem(503, 'service_unavailable') },
    });
    await user.press(getButton('Add a photo'));
    await user.press(getSubmitButton());
    await screen.findByText(/Your draft is saved/);
    handlers.create_post = buildManagedPost();

    await user.press(getSubmitButton());

    await screen.findByText('Sent for review');
    expect(getRequests('upload_image')).toHaveLength(1);
  });

  test('a refused photo gets a specific message', async () => {
    const { user } = await renderDraft({
      handlers: { upload_image: respondWithProblem(413, 'image_too_large') },
    });
    await user.press(getButton('Add a photo'));

    await user.press(getSubmitButton());

    expect(await screen.findByText(/That photo is too large/)).toBeOnTheScreen();
  });

  test('a photo that cannot be read is explained', async () => {
    const photoPicker = { pickPhoto: () => Promise.reject(new Error('unreadable')) };
    const { user } = await renderOwner(NEW_PATH, { services: { photoPicker } });

    await user.press(getButton('Add a photo'));

    expect(await screen.findByText(/Couldn’t open that photo/)).toBeOnTheScreen();
  });

  test('sending is disabled while the photo is being resized', async () => {
    const photoPicker = { pickPhoto: () => new Promise(() => {}) };
    const { user } = await renderDraft({ services: { photoPicker } });

    await user.press(getButton('Add a photo'));

    expect(getSubmitButton()).toBeDisabled();
  });

  test('sending is disabled offline', async () => {
    const { setOnline } = await renderDraft();

    await setOnline(false);

    expect(getSubmitButton()).toBeDisabled();
    expect(screen.getByText(/Connect to post/)).toBeOnTheScreen();
  });
});

describe('editing a live post', () => {
  test('the form warns about the review and sends nothing unchanged', async () => {
    await renderOwner(EDIT_PATH);

    expect(screen.getByText(/sends this post back for review/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('a new title keeps the image', async () => {
    const { user, getRequests } = await renderOwner(EDIT_PATH);

    await user.paste(getTitleInput(), '30% off sweets');
    await user.press(getSubmitButton());

    await screen.findByText('Sent for review');
    expect(getRequests('update_post')[0].body.imageId).toBe(postImage.id);
  });

  test('removing the photo sends no image', async () => {
    const { user, getRequests } = await renderOwner(EDIT_PATH);

    await user.press(getButton(/^Remove/));
    await user.press(getSubmitButton());

    await screen.findByText('Sent for review');
    expect(getRequests('update_post')[0].body).not.toHaveProperty('imageId');
  });
});

describe('My Business', () => {
  test('a draft that arrived although its response was lost is removed', async () => {
    const values = { ...storedDraft.values, title: `${livePost.title} ` };

    await renderOwner('/business', { storedValues: [[draftValue, { ...storedDraft, values }]] });

    expect(await screen.findByRole('button', { name: 'New post' })).toBeOnTheScreen();
  });

  test('a draft that differs from every post is kept', async () => {
    const { services } = await renderOwner('/business', {
      storedValues: [[draftValue, storedDraft]],
    });

    expect(services.storage.read(draftValue)).toEqual(storedDraft);
  });

  test('a failed deletion keeps the post and says why', async () => {
    const { user } = await renderOwner('/business');

    await user.press(await screen.findByRole('button', { name: /^Delete:/ }));
    await user.press(getButton('Delete'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);
  });

  test('a paused post shows as paused even if the reload fails', async () => {
    const { user, handlers } = await renderOwner('/business', {
      handlers: { pause_post: { ...livePost, status: 'paused' } },
    });
    handlers.get_my_business = respondWithProblem(503, 'service_unavailable');

    await user.press(await screen.findByRole('button', { name: /^Pause:/ }));

    expect(await within(screen.getByTestId('owned-post')).findByText('Paused')).toBeOnTheScreen();
  });

  test('the profile form warns that live posts return to review', async () => {
    await renderOwner('/business/profile');

    expect(screen.getByText(/back for review/)).toBeOnTheScreen();
  });
});
