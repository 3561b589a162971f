import { getDateFromToday, SAMPLE_IMAGE_PATH } from '../../../dev/sample-data/postActions';

/** Sets the post form's `startDate` or `endDate` to `dayCount` days from today. */
export async function pickDate(page, t, field, dayCount) {
  await page.getByRole('button', { name: t(`business:post.${field}`) }).click();
  await page.getByTestId('date-time-input').fill(getDateFromToday(dayCount));
  await page.getByRole('button', { name: t('done'), exact: true }).click();
}

export async function pickPhoto(page, t, file = SAMPLE_IMAGE_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('business:photo.add') }).click();
  await (await fileChooser).setFiles(file);
}

export function getTitleInput(page, t) {
  return page.getByRole('textbox', { name: t('business:post.title') });
}

export function getSubmitButton(page, t) {
  return page.getByRole('button', { name: t('business:post.submit') });
}
