-- Whoever reads one mailbox, however many accounts its aliases have.
create table people (
  id uuid primary key default gen_random_uuid(),
  mailbox_hash text constraint people_one_per_mailbox unique,
  -- Tells which secret the hash was made with. A starting server hashes again what another made.
  secret_id text,
  -- When they last deleted an account, unless they have opened one since.
  left_at timestamptz
);
create index people_who_left on people (left_at) where left_at is not null;

alter table users
  add person_id uuid,
  add rules_version int,
  add rules_accepted_at timestamptz;

with mailboxes as materialized (
  select gen_random_uuid() as person_id, array_agg(id) as user_ids
  from users, regexp_replace(email, '[+@].*', '') as name, split_part(email, '@', 2) as host
  group by case
    when host in ('gmail.com', 'googlemail.com') then replace(name, '.', '') || '@gmail.com'
    else coalesce(name || '@' || host, id::text)
  end
)
update users set person_id = mailboxes.person_id
from mailboxes, unnest(user_ids) as user_id where users.id = user_id;

insert into people (id, secret_id, left_at)
select person_id, '', max(deleted_at) from users group by person_id;

alter table users drop suspended_at, alter person_id set not null, add foreign key (person_id) references people;
create index users_by_person on users (person_id);

-- A suspension and a bar now bind the person, and so outlast an account.
alter table suspensions add person_id uuid;
update suspensions set person_id = users.person_id from users where users.id = user_id;
delete from suspensions later using suspensions earlier
where later.person_id = earlier.person_id and (later.created_at, later.id) > (earlier.created_at, earlier.id);
alter table suspensions
  alter person_id set not null,
  add constraint suspensions_one_per_person unique (person_id),
  add foreign key (person_id) references people on delete cascade,
  alter user_id drop not null,
  drop constraint suspensions_user_id_fkey,
  add foreign key (user_id) references users on delete set null;

create table merged_blocks as
select person_id, place_id, nullif(max(coalesce(expires_at, 'infinity')), 'infinity') as expires_at
from review_blocks join users on users.id = author_id group by person_id, place_id;
drop table review_blocks;

-- So that deleting a review, or its account, and posting it again does not undo its moderation.
create table review_blocks (
  person_id uuid not null references people on delete cascade,
  place_id uuid not null references places on delete cascade,
  expires_at timestamptz,
  primary key (person_id, place_id)
);
create index review_blocks_by_place on review_blocks (place_id);
insert into review_blocks table merged_blocks;
drop table merged_blocks;

-- Whether a report was filed as one of the three that hide a review.
alter table reports add counts boolean not null default false;
update reports set counts = true where source = 'user';
