-- The District list had ı for i in these names. What is derived from places follows by a rebuild.
create temporary table respelt (city, county, wrong, correct) on commit drop as values
  ('Aydın', 'Karpuzlu', 'Hatıpkışla', 'Hatipkışla'),
  ('Bursa', 'Yıldırım', 'Yavuzselım', 'Yavuzselim'),
  ('Bursa', 'Yıldırım', 'Yenımahalle', 'Yenimahalle'),
  ('Denizli', 'Merkezefendi', 'Merkez Efendı', 'Merkez Efendi'),
  ('Kastamonu', 'Merkez', 'Hatıp Köyü', 'Hatip Köyü'),
  ('Konya', 'Meram', 'Hatıp', 'Hatip'),
  ('Manisa', 'Saruhanlı', 'Hatıplar', 'Hatiplar'),
  ('Manisa', 'Şehzadeler', 'İshakçelebı', 'İshakçelebi'),
  ('Osmaniye', 'Bahçe', 'Yenı', 'Yeni'),
  ('Osmaniye', 'Toprakkale', 'Fatıh Sultan Mehmet', 'Fatih Sultan Mehmet'),
  ('Samsun', 'Atakum', 'Cumhurıyet', 'Cumhuriyet'),
  ('Uşak', 'Banaz', 'Hatıplar Köyü', 'Hatiplar Köyü');

update places set neighbourhood = correct from respelt
where (places.city, places.county, neighbourhood) = (respelt.city, respelt.county, wrong);

update gazetteer set neighbourhood = correct from respelt
where (gazetteer.city, gazetteer.county, neighbourhood) = (respelt.city, respelt.county, wrong);
