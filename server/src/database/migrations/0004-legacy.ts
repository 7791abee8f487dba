export const LEGACY_SQL = `
create table legacy_plans (
  id uuid primary key,
  family_id uuid not null references families,
  owner_id uuid not null references members,
  trusted_member_id uuid not null references members check (trusted_member_id <> owner_id),
  rehearsed_plan_id uuid unique references legacy_plans on delete cascade,
  inactivity_days integer not null,
  started_at timestamptz not null,
  is_confirmation_requested boolean not null default false,
  confirmed_at timestamptz,
  release_at timestamptz,
  is_released boolean not null default false,
  rehearsal_proof text,
  check ((confirmed_at is null) = (release_at is null)),
  check (confirmed_at is not null or not is_released),
  check (rehearsed_plan_id is not null or inactivity_days between 30 and 365),
  check (rehearsed_plan_id is not null or release_at - confirmed_at >= interval '7 days')
);
create index on legacy_plans (family_id);
`;
