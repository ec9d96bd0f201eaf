import { sql } from 'kysely';
import type { Db } from '../../../infra/database/tables';

/** Notes the neighbourhoods that each street touches, or failing that its county. */
export async function placeStreets(trx: Db) {
  for (const level of ['neighbourhood', 'county']) {
    // A large polygon is stored compressed. Converting it unpacks it once, not once for each probe.
    await sql`
      insert into staged_hits (street, boundary, probes, spot)
      select id, boundary, cardinality(spots), spots[(cardinality(spots) + 1) / 2]
      from staged_streets
      cross join lateral (
        select boundary, polygon(path(outline)) as outline, holes from staged_polygons
        where level = ${sql.lit(level)} and staged_polygons.extent && staged_streets.extent offset 0
      ) as nearby
      cross join lateral (
        select array_agg(probe[0]) as spots from unnest(probes) as probe
        where probe[1] <@ outline and not probe[1] <@ any(holes)
      ) as inside
      where spots is not null and not exists (select from staged_hits where street = id);
      analyze staged_hits`.execute(trx);
  }
}

/** Replaces what the gazetteer knows of the staged districts. A street stands at its longest piece. */
export async function replaceGazetteer(trx: Db) {
  await sql`
    delete from gazetteer
    where (city, county, neighbourhood) in (select city, county, neighbourhood from staged_districts);

    insert into gazetteer (term, whole, kind, door, name, city, county, neighbourhood, lat, lon)
    select distinct on (city, county, neighbourhood)
      '', true, 'other', '', neighbourhood, city, county, neighbourhood, lat, lon
    from staged_districts where neighbourhood <> '' order by city, county, neighbourhood, boundary;

    insert into gazetteer (term, whole, kind, door, name, city, county, neighbourhood, lat, lon)
    select distinct on (term, door, city, county, neighbourhood, kind, terms[1])
      term, term = terms[1], kind, door, name, city, county, neighbourhood, spot[1], spot[0]
    from staged_hits
    join staged_streets on id = street
    join staged_districts using (boundary)
    cross join unnest(terms) as term
    order by term, door, city, county, neighbourhood, kind, terms[1], staged_hits.probes desc, id;

    analyze gazetteer`.execute(trx);
}
