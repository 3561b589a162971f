import { areas, defineScenario, expect } from './support/scenario';

const CONTACTS = [
  { type: 'family', name: 'पापा', phone: '+910000000123' },
  { type: 'hospital', name: 'Dr Raghavendra Subramaniam’s evening clinic', phone: '05220000456' },
] as const;

async function addContacts(account) {
  for (const body of CONTACTS) {
    await account.api.call('save_contact', { path: { id: crypto.randomUUID() }, body });
  }
}

const getEntryButtons = (page) => page.getByRole('button', { name: /, .*(km|किमी)/ });

defineScenario('emergency', async ({ app, page }) => {
  await app.open('/emergency');
  await expect(page.getByTestId('emergency-police')).toBeVisible();
});

defineScenario('emergency-offline-contacts', async ({ app, page, account, t }) => {
  await addContacts(account);
  await app.open('/emergency');
  await expect(page.getByTestId('emergency-police')).toBeVisible();
  await expect(page.getByTestId('personal-contacts')).toBeVisible();
  await app.goOffline();
  await page.getByRole('button', { name: t('emergency:contacts.add') }).click();
  await page.getByLabel(t('emergency:fields.name')).fill('Society guard');
  await page.getByLabel(t('emergency:fields.phone')).fill('00000 00789');
  await page.getByRole('button', { name: t('save') }).click();
  await expect(page.getByText(t('emergency:contacts.unsent'))).toBeVisible();
});

defineScenario('emergency-no-directory', async ({ app, page, t }) => {
  await app.open('/emergency', { area: areas.laitumkhrah });
  await expect(page.getByText(t('emergency:missing.emptyHint'))).toBeVisible();
});

defineScenario('emergency-error', async ({ app, page, overrides, t }) => {
  overrides.add({ path: '/api/directory', response: { status: 500 } });
  await app.open('/emergency');
  await expect(page.getByText(t('emergency:missing.failedHint'))).toBeVisible();
});

defineScenario('emergency-signed-out', async ({ app, page, t }) => {
  await app.open('/emergency-numbers', { account: null });
  await expect(page.getByText(t('emergency:helplines.title'), { exact: true })).toBeVisible();
});

defineScenario('emergency-list', async ({ app, page, t }) => {
  await app.open('/emergency');
  await page.getByRole('button', { name: t('emergency:list.seeAll', { total: 5 }) }).click();
  await expect(getEntryButtons(page)).toHaveCount(5);
});

defineScenario('emergency-entry', async ({ app, page }) => {
  await app.open('/emergency');
  await getEntryButtons(page).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScenario('emergency-contact-form', async ({ app, page, account, t }) => {
  await addContacts(account);
  await app.open('/emergency');
  await page.getByRole('button', { name: /^पापा, / }).click();
  await page.getByLabel(t('emergency:fields.phone')).fill('12');
  await page.getByRole('button', { name: t('save') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScenario('directory-editor', async ({ app, page, createAccount, t }) => {
  await app.open('/moderation/directory', { account: await createAccount({ role: 'moderator' }) });
  await expect(page.getByText(t('emergency:entry.unchecked')).first()).toBeVisible();
});

defineScenario('directory-editor-form', async ({ app, page, createAccount }) => {
  await app.open('/moderation/directory', { account: await createAccount({ role: 'moderator' }) });
  await page.getByRole('button', { name: /\+91/ }).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
});
