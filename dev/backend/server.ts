import assert from 'node:assert/strict';
import { execFile, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import type { Environment } from './environment';
import { SERVER_DIRECTORY } from './paths';
import { SetupError } from './setupError';

const TARGET_DIRECTORY = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');

const START_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export type BuildProfile = 'debug' | 'release';

export interface ServerProcess {
  pid: number;
  stop(): Promise<void>;
}

const getBinaryPath = (profile: BuildProfile) =>
  path.join(TARGET_DIRECTORY, profile, 'aaspaas-server');

/** Runs cargo in server/. Queries are checked against `.sqlx/`, so no database is needed. */
export function runCargo(cargoArguments: string[], environment: Environment = {}): void {
  const { error, status } = spawnSync('cargo', cargoArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, SQLX_OFFLINE: 'true', ...environment },
    stdio: 'inherit',
  });
  if (error) {
    throw new SetupError(
      `Cannot run cargo (${error.message}).\nInstall Rust 1.95 or later from https://rustup.rs`,
    );
  }
  if (status !== 0) throw new SetupError(`cargo ${cargoArguments.join(' ')} failed; see above.`);
}

export function buildServer(profile: BuildProfile = 'debug'): void {
  const profileArguments = profile === 'release' ? ['--release'] : [];
  runCargo(['build', '--locked', '--bin', 'aaspaas-server', ...profileArguments]);
}

/** Runs a subcommand of the built server and resolves to its standard output. */
export async function runServerCommand(
  commandArguments: string[],
  environment: Environment,
  profile: BuildProfile = 'debug',
): Promise<string> {
  const env = { ...process.env, ...environment };
  return (await promisify(execFile)(getBinaryPath(profile), commandArguments, { env })).stdout;
}

function isHealthy(serverUrl: string): Promise<boolean> {
  return fetch(`${serverUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Waits until `child` answers `GET /health` at `serverUrl`. It is killed when this process exits. */
export async function waitUntilHealthy(
  child: ChildProcess,
  serverUrl: string,
): Promise<ServerProcess> {
  await once(child, 'spawn');
  assert(child.pid !== undefined, 'A spawned process has a pid');
  const closed = once(child, 'close');
  const killChild = () => child.kill();
  process.once('exit', killChild);

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(serverUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      killChild();
      throw new SetupError(`The server did not become healthy at ${serverUrl}; see its log.`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    pid: child.pid,
    async stop() {
      process.off('exit', killChild);
      killChild();
      await closed;
    },
  };
}

/** Starts `serve` and waits until `serverUrl` is healthy. */
export function startServer(
  serverUrl: string,
  environment: Environment,
  onLogLine: (line: string) => void,
  profile: BuildProfile = 'debug',
): Promise<ServerProcess> {
  const env = { ...process.env, ...environment };
  const child = spawn(getBinaryPath(profile), ['serve'], { env });
  for (const input of [child.stdout, child.stderr])
    createInterface({ input }).on('line', onLogLine);
  return waitUntilHealthy(child, serverUrl);
}
