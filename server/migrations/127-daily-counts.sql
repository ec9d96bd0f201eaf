-- Anonymous figures for each day in İstanbul. The city is '' where there is none.
create table daily_counts (
  day date not null,
  name text not null,
  city text not null,
  value int not null,
  primary key (day, name, city)
);

create index users_by_age on users (created_at);
create index reviews_by_publication on reviews (published_at);
