import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      attempt_count integer not null default 0,
      expires_at timestamptz not null
    );

    create table refresh_tokens (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      token_hash text not null unique,
      previous_token_hash text unique,
      expires_at timestamptz not null
    );
    create index on refresh_tokens (user_id);

    create table rate_limits (
      key text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
