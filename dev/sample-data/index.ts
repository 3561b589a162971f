import type { Account, Backend } from '../backend/backend';
import { testLogins } from '../testLogins';
import { seedDirectory } from './directory';
import { seedPosts } from './posts';

export interface SampleDataContext {
  backend: Backend;
  /** The `test-owner` login. */
  owner: Account;
  /** The `test-moderator` login, which has the moderator role. */
  moderator: Account;
}

/** Each seeder goes through the real API, and adds nothing when its data is already there. */
const seeders: ((context: SampleDataContext) => Promise<void>)[] = [seedPosts, seedDirectory];

/** Creates the owner and moderator test logins and every feature's sample data. */
export async function seedSampleData(backend: Backend): Promise<SampleDataContext> {
  const context = {
    backend,
    owner: await backend.signIn(testLogins.owner),
    moderator: await backend.signInAsModerator(testLogins.moderator),
  };
  for (const seed of seeders) await seed(context);
  return context;
}
