export const VAULT_SQL = `
create table families (
  id uuid primary key,
  founder_id uuid not null,
  created_at timestamptz not null,
  change_number integer not null default 0,
  record_bytes bigint not null default 0
);

create table family_changes (
  family_id uuid not null references families,
  change_number integer not null,
  token text not null,
  is_lost boolean not null default false,
  primary key (family_id, change_number, token)
);

create table log_entries (
  family_id uuid not null references families,
  index integer not null,
  hash text not null,
  body text not null,
  signature text not null,
  change_number integer not null,
  primary key (family_id, index)
);

create table members (
  id uuid primary key,
  family_id uuid not null references families,
  last_active_at timestamptz not null,
  account_change_number integer not null,
  departed_change_number integer
);
create index on members (family_id);

create table credentials (
  id uuid primary key,
  member_id uuid not null references members,
  type text not null check (type in ('passkey', 'recovery')),
  lookup_id text not null,
  public_key text check ((public_key is null) = (type = 'recovery')),
  signature_count double precision not null default 0,
  trust_anchor text not null,
  generation integer not null,
  vault_envelope text not null,
  logins_envelope text not null,
  unique (type, lookup_id)
);
create index on credentials (member_id);

create table devices (
  id uuid primary key,
  member_id uuid not null references members,
  status text not null check (status in ('active', 'revoked')),
  credential_id uuid not null,
  created_at timestamptz not null,
  last_active_at timestamptz not null,
  can_restore_until timestamptz
);
create index on devices (member_id);

create table invites (
  lookup_id text primary key,
  id uuid not null,
  family_id uuid not null references families,
  box text not null
);
create index on invites (family_id);

create table challenges (
  value text primary key,
  purpose text not null check (purpose in ('registration', 'assertion')),
  expires_at timestamptz not null
);
create index on challenges (expires_at);

create table attempt_counters (
  key text primary key,
  attempt_count integer not null,
  resets_at timestamptz not null
);

create table records (
  id uuid primary key,
  family_id uuid not null references families,
  root_id uuid not null,
  side text not null check (side in ('vault', 'logins')),
  creator_id uuid not null,
  is_purged boolean not null,
  updated_at timestamptz not null
);
create index on records (family_id, updated_at, id);
create index on records (root_id);

create table grants (
  record_id uuid not null references records,
  index integer not null,
  hash text not null,
  body text not null,
  signature text not null,
  owner_id uuid not null,
  reader_ids uuid[] not null,
  is_everyone boolean not null,
  change_number integer not null,
  primary key (record_id, index)
);

create table holds (
  record_id uuid not null references records,
  hold_id uuid not null,
  member_id uuid not null,
  owner_id uuid not null,
  release_at timestamptz,
  is_released boolean not null,
  primary key (record_id, hold_id, member_id)
);
create index on holds (release_at) where not is_released;
create index on holds (hold_id);

create table revisions (
  hash text primary key,
  record_id uuid not null references records,
  body text not null,
  signature text not null,
  ciphertext text,
  blob_ids uuid[] not null,
  is_head boolean not null,
  received_at timestamptz not null,
  change_number integer not null
);
create index on revisions (record_id);
create index on revisions using gin (blob_ids) where blob_ids <> '{}';

create table wraps (
  revision_hash text not null references revisions on delete cascade,
  recipient_id uuid not null,
  recipient_generation integer not null,
  sender_id uuid not null,
  sender_generation integer not null,
  ciphertext text not null,
  change_number integer not null,
  primary key (revision_hash, recipient_id)
);

create table missing_wraps (
  revision_hash text not null references revisions on delete cascade,
  recipient_id uuid not null,
  record_id uuid not null,
  family_id uuid not null,
  side text not null,
  primary key (revision_hash, recipient_id)
);
create index on missing_wraps (family_id, side);
create index on missing_wraps (record_id);

create table record_access (
  record_id uuid not null references records,
  member_id uuid not null,
  state text not null check (state in ('readable', 'held', 'revoked')),
  change_number integer not null,
  state_change_number integer not null,
  primary key (record_id, member_id)
);
create index on record_access (member_id, change_number, record_id);

create table pair_keys (
  recipient_id uuid not null references members,
  recipient_generation integer not null,
  sender_id uuid not null references members,
  sender_generation integer not null,
  side text not null,
  body text not null,
  signature text not null,
  change_number integer not null,
  primary key (recipient_id, recipient_generation, sender_id, sender_generation, side)
);

create table deferred_writes (
  id uuid primary key,
  member_id uuid not null references members,
  position serial,
  write jsonb not null,
  blob_ids uuid[] not null
);
create index on deferred_writes (member_id);

create table blobs (
  family_id uuid not null references families,
  id uuid not null,
  uploader_id uuid not null,
  record_id uuid,
  chunk_count integer not null,
  uploaded_indexes integer[] not null default '{}',
  byte_count integer not null default 0,
  last_upload_at timestamptz not null,
  is_garbage boolean not null default false,
  primary key (family_id, id)
);
create index on blobs (record_id);
create index on blobs (last_upload_at) where record_id is null;
create index on blobs (family_id) where is_garbage;
`;
