// `npm run screenshots`: validates the arguments and hands them to the Playwright workers.
import { spawnSync } from 'node:child_process';

import { runCommand } from '../../../dev/backend/setupError';
import { parseOptions } from './options';

runCommand(async () => {
  const args = process.argv.slice(2);
  parseOptions(args);
  const { status } = spawnSync('npx', ['playwright', 'test', '--config', __dirname], {
    env: { ...process.env, SCREENSHOT_ARGUMENTS: JSON.stringify(args) },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
