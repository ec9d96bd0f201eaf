import { sql, type Expression } from 'kysely';
import { notFound } from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';

type Id = string | Expression<string | null>;

/** The fields of `namedBuilding`. */
export const BUILDING_COLUMNS = [
  'buildings.id',
  'buildings.kind',
  'buildings.title',
  'buildings.addressText',
  'buildings.block',
  'buildings.estateId',
  'buildings.city',
  'buildings.county',
  'buildings.neighbourhood',
  'buildings.lat',
  'buildings.lon',
  'buildings.approximate',
] as const;

/** The id of the building itself, or of the one that it was joined to. */
export const survivingBuilding = (id: Id) =>
  sql<string>`(select coalesce(asked.merged_into, asked.id) from buildings as asked where asked.id = ${id})`;

/** What the `building_id` of a row of `places` should be. */
export const BUILDING_OF_PLACE = sql<string | null>`(
  select ${survivingBuilding(sql`coalesce(moved_to, matched_id)`)}
  from place_buildings where place_id = places.id and places.listed)`;

/** An array of the ids that the places of a building or an estate can have as `building_id`. */
export const partsOf = (id: Id) =>
  sql`array(select block.id from buildings as block where block.estate_id = ${id}) || ${id}::uuid`;

/** A condition on `places`: it is listed, and in this building or in a building of this estate. */
export const isInBuilding = (id: Id) =>
  sql<boolean>`places.listed and places.building_id = any(${partsOf(id)})`;

/** A condition on `buildings`. */
export const HAS_LISTED_PLACE = sql<boolean>`(select true from places where ${isInBuilding(sql.ref('buildings.id'))} limit 1)`;

/** An array of a building's id and its estate's, with those of all that were joined to either. */
export const idsLeadingTo = (id: Id) => sql`array(
  select found.id from buildings as part, unnest(array[part.id, part.estate_id]) as whole_id, lateral (
    select whole_id as id union all select id from buildings where merged_into = whole_id
  ) as found where part.id = ${id})`;

/** The building or estate that a reader who follows a link gets. Without a listed place there is none. */
export const readableBuilding = (db: Reader, id: Id) =>
  db
    .selectFrom('buildings')
    .where('buildings.id', '=', survivingBuilding(id))
    .where(HAS_LISTED_PLACE);

const findId = prepare((db, { id }: Slots<{ id: string }>) =>
  readableBuilding(db, id).select('id'),
);

/** The id that a link to a building leads to, or `not_found`. */
export async function requireBuilding(db: Reader, id: string): Promise<string> {
  const [building] = await findId(db, { id });
  if (!building) throw notFound();
  return building.id;
}
