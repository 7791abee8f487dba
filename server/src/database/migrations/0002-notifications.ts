export const NOTIFICATIONS_SQL = `
create table jobs (
  id uuid primary key,
  member_id uuid not null references members,
  type text not null check (type in ('reminder', 'tag', 'alert')),
  reference uuid not null,
  due_at timestamptz not null,
  sent_at timestamptz
);
create index on jobs (due_at) where sent_at is null;
create index on jobs (reference);
`;
