import { existsSync } from 'node:fs';
import path from 'node:path';

import { loadEnvironment } from '../../../dev/backend/environment';

// The headless shell draws no browser window, so it opens a page with far less work.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = loadEnvironment();
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
  }
  return executablePath;
}
