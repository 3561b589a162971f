import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startBackend, type Backend, type BackendOptions } from './backend';
import { dropDatabase, ensureDatabase, replaceDatabaseName } from './database';
import { getDatabaseUrl } from './environment';
import { checkFreePort } from './ports';

interface TemporaryBackendOptions extends Pick<BackendOptions, 'cityNames' | 'onLogLine'> {
  previewDirectory?: string;
}

/** Calls `run` with a backend on free ports, then deletes its database and files. */
export async function runWithTemporaryBackend(
  { previewDirectory, ...options }: TemporaryBackendOptions,
  run: (backend: Backend) => Promise<void>,
): Promise<void> {
  const databaseName = `aaspaas_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'aaspaas-test-'));
  await ensureDatabase(databaseUrl);
  let backend: Backend | undefined;
  try {
    backend = await startBackend({
      ...options,
      databaseUrl,
      serverPort: await checkFreePort(0),
      standIns: {
        port: await checkFreePort(0),
        // Every run sees the same stories at the same ages.
        storyCycleEpoch: Date.now(),
        previewDirectory,
      },
      dataDirectory,
      environment: {},
    });
    await run(backend);
  } finally {
    await backend?.stop();
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true });
  }
}
