create table ads (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  text text,
  link text not null,
  locale text not null,
  city text,
  -- A small JPEG, kept here so that a copy of the database holds it.
  image bytea,
  -- YYYY-MM-DD, the last day on which the ad runs.
  last_day text,
  created_at timestamptz not null
);

-- Counts alone: nothing says who reported, or when.
create table ad_reports (
  ad_id uuid not null references ads on delete cascade,
  reason text not null,
  count integer not null,
  primary key (ad_id, reason)
);

-- The house ads. They are older than any other, and so come last.
insert into ads (locale, link, created_at, title, text) values
  ('tr', '/add', '2000-01-02Z', 'Eski evinizi anlatın', 'Birkaç dakikada yazacağınız yorum, sonraki kiracıya yol gösterir.'),
  ('tr', '/profile', '2000-01-01Z', 'Kiracılığınızı doğrulayın', 'Yorumunuza kira sözleşmenizi ekleyin. Belgeyi yalnızca moderatörler görür.'),
  ('en', '/add', '2000-01-02Z', 'Review a place you rented', 'A few minutes of your time will guide the next tenant.'),
  ('en', '/profile', '2000-01-01Z', 'Get verified', 'Add your tenancy agreement to your review. Only moderators see it.');
