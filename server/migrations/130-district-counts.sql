-- Cities and counties, which the primary key scatters among their neighbourhoods.
create index district_totals_above_neighbourhoods on district_totals (county, city) where neighbourhood = '';
