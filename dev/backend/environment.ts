import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { ROOT_DIRECTORY } from './paths';
import { SetupError } from './setupError';

export type Environment = Record<string, string | undefined>;

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/aaspaas';

/** The variables of the root `.env` file, overridden by those of this process. */
export function loadEnvironment(): Environment {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  const fileVariables = existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
  return { ...fileVariables, ...process.env };
}

export function getDatabaseUrl(): string {
  const databaseUrl = loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) {
    throw new SetupError(`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}`);
  }
  return databaseUrl;
}
