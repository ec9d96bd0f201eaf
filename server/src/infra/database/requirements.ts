import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Db } from './tables';

/** Refuses a database that no setting of ours can make fit. Gives its major version. */
export async function checkRequirements(db: Db): Promise<number> {
  const { version, encoding, mayCreate } = await db
    .selectNoFrom([
      sql<number>`current_setting('server_version_num')::int / 10000`.as('version'),
      sql<string>`current_setting('server_encoding')`.as('encoding'),
      sql<boolean>`has_schema_privilege(current_schema(), 'create')`.as('mayCreate'),
    ])
    .executeTakeFirstOrThrow();
  if (version < 15)
    throw new OperatorError(`Postgres ${version} is too old: 15 or later is needed.`);
  if (encoding !== 'UTF8')
    throw new OperatorError(`The database's encoding is ${encoding}, and must be UTF8.`);
  if (!mayCreate)
    throw new OperatorError("This user cannot create tables: make it the database's owner.");
  return version;
}
