export const APPROVALS_SQL = `
create table approvals (
  id uuid primary key,
  type text not null check (type in ('device', 'recovery')),
  member_id uuid not null references members,
  status text not null check (status in ('pending', 'approved', 'finished', 'denied', 'cancelled')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  decider_id uuid references members,
  signature text,
  shown_to uuid[] not null default '{}',
  constraint approval_is_signed check (status <> 'approved' or (decider_id is not null and signature is not null)),
  constraint recovery_is_decided_by_another_member check (type <> 'recovery' or decider_id <> member_id),
  unique (id, created_at)
);
create index on approvals (member_id, created_at);

create table device_links (
  id uuid primary key,
  lookup_id text not null unique,
  member_id uuid not null references members,
  issuer_id uuid not null references members,
  box text not null,
  expires_at timestamptz not null,
  device_id uuid,
  request_box text,
  sealed_keys text
);

create table recoveries (
  id uuid primary key,
  token_hash text not null unique,
  credential_id uuid not null,
  created_at timestamptz not null,
  eligible_at timestamptz not null,
  foreign key (id, created_at) references approvals (id, created_at),
  constraint recovery_waits_48_hours check (eligible_at >= created_at + interval '48 hours')
);
create index on recoveries (credential_id);

create function reject_recovery_update() returns trigger language plpgsql as $$
begin
  raise check_violation using message = 'Rows of table "recoveries" are immutable';
end
$$;
create trigger recoveries_are_immutable before update on recoveries
  for each row execute function reject_recovery_update();

create table deleted_accounts (
  member_id uuid primary key references members
);
`;
