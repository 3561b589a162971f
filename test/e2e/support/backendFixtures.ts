import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base } from '@playwright/test';

import { startBackend, type Account, type Backend } from '../../../dev/backend/backend';
import {
  dropDatabase,
  ensureDatabase,
  replaceDatabaseName,
  runSql,
} from '../../../dev/backend/database';
import { getDatabaseUrl } from '../../../dev/backend/environment';
import { checkFreePort } from '../../../dev/backend/ports';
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
      const databaseName = `aaspaas_e2e_${randomUUID().slice(0, 8)}`;
      const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
      const dataDirectory = await mkdtemp(path.join(tmpdir(), 'aaspaas-e2e-'));
      await ensureDatabase(databaseUrl);
      let backend: Backend | undefined;
      try {
        backend = await startBackend({
          databaseUrl,
          serverPort: await checkFreePort(0),
          standIns: {
            port: await checkFreePort(0),
            // Every run sees the same stories at the same ages.
            storyCycleEpoch: Date.now(),
            previewDirectory: PREVIEW_DIRECTORY,
          },
          dataDirectory,
          cityNames: Object.values(areas).map(({ city }) => city),
          environment: {},
          onLogLine: (line) => serverLog.push(line),
        });
        if (hasSampleData) await seedSampleData(backend);
        await provide(backend);
      } catch (error) {
        console.error(serverLog.join('\n'));
        throw error;
      } finally {
        await backend?.stop();
        await dropDatabase(databaseUrl);
        await rm(dataDirectory, { recursive: true });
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
