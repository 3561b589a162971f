// `npm run test:server`: runs `cargo test` with the DATABASE_URL that `npm run dev` uses.
import { ensureDatabase } from '../dev/backend/database';
import { getDatabaseUrl } from '../dev/backend/environment';
import { runCargo } from '../dev/backend/server';
import { runCommand } from '../dev/backend/setupError';

runCommand(async () => {
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  runCargo(['test', '--locked', ...process.argv.slice(2)], { DATABASE_URL: databaseUrl });
});
