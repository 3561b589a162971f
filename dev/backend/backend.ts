import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { create as createHttpClient } from 'axios';

import { ApiClient } from '../../core/api/client';
import type { OperationResult } from '../../core/api/types';
import { GOOGLE_CLIENT_ID, GOOGLE_KEY_SET_PATH } from '../stand-ins/google';
import { renderCatalog } from '../stand-ins/publishers/catalog';
import {
  LOOPBACK_HOST,
  startStandInService,
  type StandInOptions,
  type StandInService,
} from '../stand-ins/service';
import type { TestLogin } from '../testLogins';
import type { Environment } from './environment';
import { runServerCommand, startServer, type BuildProfile } from './server';

export interface BackendOptions {
  databaseUrl: string;
  serverPort: number;
  /** The build of the server to run; `debug` when absent. */
  profile?: BuildProfile;
  standIns: Omit<StandInOptions, 'serverUrl'>;
  /** Receives the feed catalog and uploaded images. */
  dataDirectory: string;
  /** The cities in the feed catalog; all of the stand-in publishers' cities when absent. */
  cityNames?: string[];
  /** Server variables that replace the defaults, which point at the stand-ins. */
  environment: Environment;
  onLogLine: (line: string) => void;
}

export type Account = TestLogin & OperationResult<'create_session'> & { api: ApiClient };

/** The real server, configured against the stand-in service. */
export interface Backend {
  serverUrl: string;
  databaseUrl: string;
  serverPid: number;
  standIns: StandInService;
  /** Signs in through the real API, which creates the account on first use. */
  signIn(login: TestLogin): Promise<Account>;
  signInAsModerator(login: TestLogin): Promise<Account>;
  /** Runs a subcommand of `aaspaas-server`, such as `poll-feeds`, and resolves to its output. */
  runCommand(...commandArguments: string[]): Promise<string>;
  stop(): Promise<void>;
}

const http = createHttpClient({ proxy: false });

async function prepareEnvironment(options: BackendOptions, standInUrl: string) {
  const imageDirectory = path.join(options.dataDirectory, 'images');
  const catalogPath = path.join(options.dataDirectory, 'feeds.csv');
  await mkdir(imageDirectory, { recursive: true });
  await writeFile(catalogPath, renderCatalog(standInUrl, options.cityNames));
  return {
    GOOGLE_CLIENT_IDS: GOOGLE_CLIENT_ID,
    GOOGLE_JWKS_URL: `${standInUrl}/google${GOOGLE_KEY_SET_PATH}`,
    OPERATOR_NAME: 'Example Operator',
    OPERATOR_EMAIL: 'privacy@example.test',
    GEMINI_API_KEY: 'stand-in',
    GEMINI_BASE_URL: `${standInUrl}/gemini`,
    FEED_CATALOG_PATH: catalogPath,
    FEED_ALLOW_PRIVATE_ADDRESSES: String(!options.environment.FEED_CATALOG_PATH),
    IMAGE_STORE_URL: pathToFileURL(imageDirectory).href,
    // Every request comes from one address, and sample data arrives in a burst.
    RATE_LIMIT_PER_MINUTE: '100000',
    ...options.environment,
    DATABASE_URL: options.databaseUrl,
    BIND_ADDRESS: `${LOOPBACK_HOST}:${options.serverPort}`,
  };
}

/** Starts the stand-in service and the built server. Headlines are stored when it resolves. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const serverUrl = `http://${LOOPBACK_HOST}:${options.serverPort}`;
  const standIns = await startStandInService({ ...options.standIns, serverUrl });
  const environment = await prepareEnvironment(options, standIns.loopbackUrl);
  const runCommand = (...commandArguments: string[]) =>
    runServerCommand(commandArguments, environment, options.profile);

  await runCommand('poll-feeds');
  const server = await startServer(serverUrl, environment, options.onLogLine, options.profile);

  const createApi = (token: string | null) => new ApiClient({ http, baseUrl: serverUrl, token });

  async function signIn(login: TestLogin): Promise<Account> {
    const issuerUrl = `${standIns.loopbackUrl}/google/id-tokens`;
    const { data } = await http.post<{ idToken: string }>(issuerUrl, login);
    const session = await createApi(null).call('create_session', { body: data });
    return { ...login, ...session, api: createApi(session.token) };
  }

  return {
    serverUrl,
    databaseUrl: options.databaseUrl,
    serverPid: server.pid,
    standIns,
    signIn,
    async signInAsModerator(login) {
      await runCommand('grant-moderator', login.subject);
      return signIn(login);
    },
    runCommand,
    async stop() {
      await standIns.stop();
      await server.stop();
    },
  };
}
