export const NOTIFICATIONS_SQL = `
create table jobs (
  id uuid primary key,
  member_id uuid not null references members,
  type text not null check (type in ('reminder', 'tag', 'alert')),
  reference uuid not null,
  due_at timestamptz not null,
  attempt_count integer not null default 0,
  retry_at timestamptz,
  sent_channels text[] not null default '{}',
  sent_at timestamptz
);
create index on jobs (coalesce(retry_at, due_at)) where sent_at is null;
create index on jobs (sent_at) where sent_at is not null;
create index on jobs (reference);
create unique index on jobs (reference, member_id, due_at) where type = 'reminder';

create table push_tokens (
  device_id uuid primary key references devices,
  token text not null unique
);

create table delivery_addresses (
  member_id uuid not null references members,
  channel text not null check (channel in ('email', 'whatsapp')),
  address_cipher text not null,
  is_chosen boolean not null default false,
  was_refused boolean not null default false,
  primary key (member_id, channel)
);

create table address_confirmations (
  member_id uuid not null references members,
  channel text not null check (channel in ('email', 'whatsapp')),
  address_cipher text not null,
  code_digest text not null,
  attempt_count integer not null,
  expires_at timestamptz not null,
  primary key (member_id, channel)
);
`;
