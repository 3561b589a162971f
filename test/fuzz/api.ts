// `npm run fuzz:api`: runs Schemathesis against a temporary server, once for each role.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Account, Backend } from '../../dev/backend/backend';
import { LOCAL_DIRECTORY, SERVER_DIRECTORY } from '../../dev/backend/paths';
import { buildServer } from '../../dev/backend/server';
import { runCommand, SetupError } from '../../dev/backend/setupError';
import { runWithTemporaryBackend } from '../../dev/backend/temporaryBackend';
import { seedSampleData } from '../../dev/sample-data';
import { testLogins } from '../../dev/testLogins';
import { buildValidRequests } from './validRequests';

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'schemathesis');
const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_schema_conformance',
];
/** These revoke the token, after which every other operation would only answer 401. */
const EXCLUDED_OPERATIONS = ['delete_me', 'delete_session'];

/** Resolves to whether every check passed. */
async function runSchemathesis(backend: Backend, account: Account, validRequests: object) {
  const commandArguments = [
    'run',
    path.join(SERVER_DIRECTORY, 'openapi.json'),
    `--url=${backend.serverUrl}`,
    `--header=Authorization: Bearer ${account.token}`,
    `--checks=${CHECKS.join(',')}`,
    '--phases=coverage,fuzzing',
    ...EXCLUDED_OPERATIONS.map((id) => `--exclude-operation-id=${id}`),
    ...process.argv.slice(2),
  ];
  const child = spawn('schemathesis', commandArguments, {
    cwd: OUTPUT_DIRECTORY,
    env: {
      ...process.env,
      PYTHONDONTWRITEBYTECODE: '1',
      SCHEMATHESIS_HOOKS: path.join(__dirname, 'hooks.py'),
      VALID_REQUESTS: JSON.stringify(validRequests),
    },
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit').catch((error) => {
    throw new SetupError(`Cannot run schemathesis (${error.message}); see docs/reliability.md.`);
  });
  return exitCode === 0;
}

runCommand(async () => {
  buildServer();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const options = { cityNames: ['Lucknow'], onLogLine: console.error };
  await runWithTemporaryBackend(options, async (backend) => {
    const context = await seedSampleData(backend);
    const resident = await backend.signIn(testLogins.resident);
    for (const account of [resident, context.owner, context.moderator]) {
      console.log(`\nFuzzing as ${account.subject}`);
      const validRequests = await buildValidRequests(context);
      if (!(await runSchemathesis(backend, account, validRequests))) process.exitCode = 1;
    }
  });
});
