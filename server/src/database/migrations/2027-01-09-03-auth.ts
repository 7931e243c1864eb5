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

    create table sso_connections (
      org_id uuid primary key references organisations,
      sso jsonb not null,
      encrypted_client_secret text not null
    );

    create table sso_attempts (
      state_hash text primary key,
      org_id uuid not null references sso_connections on delete cascade,
      issuer text not null,
      email text not null,
      code_challenge text not null,
      code_hash text unique,
      subject text,
      is_email_verified boolean not null default false,
      expires_at timestamptz not null
    );

    create table sso_identities (
      user_id uuid not null references users,
      org_id uuid not null references organisations,
      issuer text not null,
      subject text not null,
      primary key (user_id, issuer),
      unique (org_id, issuer, subject)
    );

    create table rate_limits (
      key text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
