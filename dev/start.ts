// `npm run dev`: starts the stand-in service, the server and both Expo dev roots.
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { startBackend } from './backend/backend';
import { ensureDatabase } from './backend/database';
import { getDatabaseUrl, loadEnvironment, type Environment } from './backend/environment';
import { LOCAL_DIRECTORY, ROOT_DIRECTORY } from './backend/paths';
import { checkFreePort } from './backend/ports';
import { buildServer } from './backend/server';
import { runCommand, SetupError } from './backend/setupError';
import { seedSampleData } from './sample-data';

const DEFAULT_PORTS = {
  PREVIEW_PORT: 8081,
  PHONE_PORT: 8082,
  STAND_IN_PORT: 8083,
  SERVER_PORT: 8084,
};

async function resolvePort(name: keyof typeof DEFAULT_PORTS, environment: Environment) {
  const port = environment[name] ?? DEFAULT_PORTS[name];
  return checkFreePort(Number(port)).catch((error: unknown) => {
    throw new SetupError(`Cannot listen on port ${port} (${error}).\nSet ${name} in .env.`);
  });
}

async function main(): Promise<void> {
  const { lan: lanHost } = parseArgs({ options: { lan: { type: 'string' } } }).values;
  const environment = loadEnvironment();
  const previewPort = await resolvePort('PREVIEW_PORT', environment);
  const phonePort = await resolvePort('PHONE_PORT', environment);
  const standInPort = await resolvePort('STAND_IN_PORT', environment);
  const serverPort = await resolvePort('SERVER_PORT', environment);

  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  console.log('Building the server. The first build takes several minutes.');
  buildServer();

  const dataDirectory = path.join(LOCAL_DIRECTORY, 'dev');
  mkdirSync(dataDirectory, { recursive: true });
  // The story cycle begins at the first start and continues over restarts.
  const storyCycleEpoch = Math.floor(statSync(dataDirectory).birthtimeMs);

  console.log('Polling the feeds and starting the server.');
  const backend = await startBackend({
    databaseUrl,
    serverPort,
    standIns: { port: standInPort, lanHost, storyCycleEpoch },
    dataDirectory,
    environment,
    onLogLine: (line) => console.log(`[server] ${line}`),
  });
  // The server accepts test logins only while it trusts the stand-in issuer.
  if (!environment.GOOGLE_JWKS_URL && !environment.GOOGLE_CLIENT_IDS) await seedSampleData(backend);

  console.log(`
Browser preview   http://localhost:${previewPort}
Phone dev server  http://${lanHost ?? 'localhost'}:${phonePort}
Stand-ins         ${backend.standIns.url}
API               ${backend.standIns.url}/api
`);
  if (lanHost) console.warn('--lan: anyone on this network can sign in as the test moderator.\n');

  const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_STAND_IN_URL: backend.standIns.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    ...environment,
  };
  const phoneHostOption = lanHost ? '--lan' : '--localhost';
  const { result } = concurrently(
    [
      { name: 'preview', command: `expo start dev/preview --localhost --port ${previewPort}`, env },
      {
        name: 'phone',
        command: `expo start dev/phone --dev-client ${phoneHostOption} --port ${phonePort}`,
        env,
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'] },
  );
  await result
    .catch(() => {
      throw new SetupError('An Expo dev server stopped; see its output above.');
    })
    .finally(() => backend.stop());
}

runCommand(main);
