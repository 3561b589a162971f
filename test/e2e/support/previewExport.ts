import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { LOCAL_DIRECTORY, ROOT_DIRECTORY } from '../../../dev/backend/paths';

export const PREVIEW_DIRECTORY = path.join(LOCAL_DIRECTORY, 'preview');

const INPUT_HASH_PATH = path.join(PREVIEW_DIRECTORY, 'input-hash');
const INPUT_DIRECTORIES = ['app', 'assets', 'core', 'dev', 'device', 'state', 'theme', 'ui'];
const INPUT_FILES = ['app.json', 'package-lock.json', 'registerApp.tsx'];
const NON_INPUT_PATTERN = /^dev\/(backend|sample-data|stand-ins)\/|\/\.expo\/|\/node_modules\//;

function hashInputs(): string {
  const nestedPaths = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).map(
      (name) => `${directory}/${name}`,
    ),
  );
  const hash = createHash('sha256');
  for (const inputPath of [...INPUT_FILES, ...nestedPaths].sort()) {
    const absolutePath = path.join(ROOT_DIRECTORY, inputPath);
    if (NON_INPUT_PATTERN.test(inputPath) || !statSync(absolutePath).isFile()) continue;
    hash.update(inputPath).update(readFileSync(absolutePath));
  }
  return hash.digest('hex');
}

/** Exports the browser preview as static files, unless the last export has the same inputs. */
export function exportPreview(): void {
  const inputHash = hashInputs();
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;

  // Without EXPO_PUBLIC_* addresses the preview calls its own origin, whatever the port is.
  const variables = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC'));
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
      env: {
        ...Object.fromEntries(variables),
        NODE_ENV: 'production',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  writeFileSync(INPUT_HASH_PATH, inputHash);
}
