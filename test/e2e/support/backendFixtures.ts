import { randomUUID } from 'node:crypto';

import { test as base } from '@playwright/test';

import type { Account, Backend } from '../../../dev/backend/backend';
import { runSql } from '../../../dev/backend/database';
import { runWithTemporaryBackend } from '../../../dev/backend/temporaryBackend';
import { seedSampleData } from '../../../dev/sample-data';
import type { Overrides } from '../../../dev/stand-ins/overrides';
import { areas } from './areas';
import { PREVIEW_DIRECTORY } from './previewExport';

const BACKEND_TIMEOUT_MS = 300_000;

export interface WorkerFixtures {
  /** Option: adds the sample data of `npm run dev` to the worker's database. */
  hasSampleData: boolean;
  serverLog: string[];
  backend: Backend;
}

interface TestFixtures {
  /** Cleared after each test. */
  overrides: Overrides;
  /** Creates an account, whose rows are deleted after the test. */
  createAccount: (options?: { name?: string; role?: 'moderator' }) => Promise<Account>;
  /** The fresh resident that `app.open` signs in by default. */
  account: Account;
  /** Runs a statement on the worker's database, for states that the API cannot produce. */
  sql: (statement: string, values?: unknown[]) => ReturnType<typeof runSql>;
  serverLogAttachment: void;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  hasSampleData: [false, { scope: 'worker', option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  serverLog: [({}, provide) => provide([]), { scope: 'worker' }],

  backend: [
    async ({ hasSampleData, serverLog }, provide) => {
      const options = {
        previewDirectory: PREVIEW_DIRECTORY,
        cityNames: Object.values(areas).map(({ city }) => city),
        onLogLine: (line: string) => serverLog.push(line),
      };
      try {
        await runWithTemporaryBackend(options, async (backend) => {
          if (hasSampleData) await seedSampleData(backend);
          await provide(backend);
        });
      } catch (error) {
        console.error(serverLog.join('\n'));
        throw error;
      }
    },
    { scope: 'worker', timeout: BACKEND_TIMEOUT_MS },
  ],

  baseURL: ({ backend }, provide) => provide(backend.standIns.url),

  overrides: async ({ backend }, provide) => {
    await provide(backend.standIns.overrides);
    backend.standIns.overrides.clear();
  },

  sql: ({ backend }, provide) =>
    provide((statement, values) => runSql(backend.databaseUrl, statement, values)),

  createAccount: async ({ backend, sql }, provide) => {
    const accountIds: string[] = [];
    await provide(async ({ name = 'Asha Verma', role } = {}) => {
      const login = { subject: `e2e-${randomUUID()}`, name };
      const account = await (role ? backend.signInAsModerator(login) : backend.signIn(login));
      accountIds.push(account.user.id);
      return account;
    });
    await sql('DELETE FROM accounts WHERE id = ANY($1)', [accountIds]);
  },

  account: async ({ createAccount }, provide) => provide(await createAccount()),

  serverLogAttachment: [
    async ({ serverLog }, provide, testInfo) => {
      await provide();
      const body = serverLog.splice(0).join('\n');
      if (body && testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server.log', { body });
      }
    },
    { auto: true },
  ],
});
