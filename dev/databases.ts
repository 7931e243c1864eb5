import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { describeError } from '../server/src/logger';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/trivet_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function createConnectionError(error: unknown): Error {
  return new Error(
    `Cannot connect to PostgreSQL (${describeError(error)}). ` +
      'Start PostgreSQL, or set DATABASE_URL to a login that can create databases. ' +
      `The default is ${DEFAULT_DATABASE_URL}`,
  );
}

/** Returns the URL of `databaseName` on the same server as `databaseUrl`. */
export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  if (!URL.canParse(databaseUrl)) {
    throw createConnectionError('invalid URL');
  }
  return new URL(`/${databaseName}${new URL(databaseUrl).search}`, databaseUrl)
    .href;
}

/** Returns a unique name and its URL on the server in DATABASE_URL, without creating the database. */
export function generateDatabaseAddress(purpose: string) {
  const name = `trivet_${purpose}_${randomBytes(8).toString('hex')}`;
  return { name, url: replaceDatabaseName(getDatabaseUrl(), name) };
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Connects to the `postgres` database, because the one in `databaseUrl` may not exist. */
async function runMaintenanceQuery(databaseUrl: string, text: string) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw createConnectionError(error);
  }
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const { rows } = await runMaintenanceQuery(
    databaseUrl,
    'select datname from pg_database',
  );
  const name = getDatabaseName(databaseUrl);
  if (!rows.some(row => row.datname === name)) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${name} with (force)`,
  );
}
