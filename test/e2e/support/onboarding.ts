import { randomUUID } from 'node:crypto';

/** Goes through Welcome and the test login picker; a new `subject` creates a new account. */
export async function signInThroughWelcome({ page, t }, subject = `e2e-${randomUUID()}`) {
  await page.getByRole('button', { name: t('welcome:signIn') }).click();
  await page.getByLabel('Other subject').fill(subject);
  await page.getByLabel('Other subject').press('Enter');
}

export async function pickPlace({ page }, searchText) {
  await page.getByRole('searchbox').fill(searchText);
  await page.getByTestId('place-results').getByRole('button').first().click();
}
