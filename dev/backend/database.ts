import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

import { SetupError } from './setupError';

const MAINTENANCE_DATABASE = 'postgres';
const UNDEFINED_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function runSql(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
    await runSql(maintenanceUrl, `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`);
  }
}

/** Creates the database if it is missing. Throws a `SetupError` when PostgreSQL is unusable. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const reason = error instanceof AggregateError ? error.errors[0] : error;
    throw new SetupError(
      `Cannot use PostgreSQL at ${databaseUrl.replace(/:[^:/@]+@/, ':***@')} (${reason}).\n` +
        'Install and start PostgreSQL 15 or later, or set DATABASE_URL in .env to a role that ' +
        'may create databases, such as postgres://user:password@127.0.0.1:5432/aaspaas',
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
  await runSql(maintenanceUrl, `DROP DATABASE ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`);
}
