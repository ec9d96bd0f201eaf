create table jobs (
  name text primary key,
  due_at timestamptz not null
);
