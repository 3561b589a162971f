import { decidePost } from '../../dev/sample-data/postActions';
import { getSubmitButton, getTitleInput, pickPhoto } from './support/business';
import { expect, test } from './support/fixtures';
import { addExifRotation, drawPhoto, inspectImage } from './support/photos';
import { createOwner } from './support/posts';

async function submitPhoto({ app, createAccount, page, t }, file) {
  const owner = await createOwner(createAccount);
  await app.open('/business/posts/new', { account: owner });
  await getTitleInput(page, t).fill('Two kachoris for the price of one');
  await pickPhoto(page, t, file);
  const uploadRequest = page.waitForRequest('**/api/images');
  await getSubmitButton(page, t).click();
  await expect(page.getByTestId('post-status')).toBeVisible();
  const [post] = (await owner.api.call('get_my_business', {})).posts;
  return { owner, post, upload: (await uploadRequest).postDataBuffer() };
}

test('a 12-megapixel photo is uploaded upright at 1280 pixels', async ({
  app,
  createAccount,
  page,
  t,
}) => {
  const photo = await drawPhoto(page, { width: 4000, height: 3000, mimeType: 'image/jpeg' });

  const { upload } = await submitPhoto({ app, createAccount, page, t }, addExifRotation(photo));

  expect(await inspectImage(page, upload)).toMatchObject({ width: 960, height: 1280 });
});

test('the transparent part of a PNG is stored as white', async ({
  app,
  createAccount,
  page,
  t,
}) => {
  const logo = await drawPhoto(page, { width: 400, height: 400, mimeType: 'image/png' });

  const { owner, post } = await submitPhoto({ app, createAccount, page, t }, logo);

  const { uri, headers } = owner.api.getImageSource(post.image.url);
  const response = await page.request.get(uri, { headers });
  const { cornerPixel } = await inspectImage(page, await response.body());
  expect(cornerPixel).toEqual([255, 255, 255, 255]);
});

test('a neighbour sees a portrait poster uncropped', async ({
  account,
  app,
  createAccount,
  page,
  t,
}) => {
  const poster = await drawPhoto(page, { width: 600, height: 800, mimeType: 'image/jpeg' });
  const { post } = await submitPhoto({ app, createAccount, page, t }, poster);
  await decidePost(await createAccount({ role: 'moderator' }), post, 'approve');

  await app.open(`/posts/${post.id}`, { account });

  const image = page.getByTestId('post-screen').locator('img').first();
  await expect
    .poll(() => image.evaluate((element) => element.clientWidth / element.clientHeight))
    .toBeCloseTo(600 / 800, 1);
});

test('a file that is no image is refused in the form', async ({ app, createAccount, page, t }) => {
  await app.open('/business/posts/new', { account: await createOwner(createAccount) });

  await pickPhoto(page, t, {
    name: 'menu.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByText(t('business:photo.failed'))).toBeVisible();
});
