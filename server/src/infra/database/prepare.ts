import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Reader } from './tables';

class Placeholder {
  constructor(readonly name: string) {}
}

/** Stand-ins for a query's values. An undefined value has none, so it can drop a condition. */
export type Slots<Values> = {
  [Name in keyof Values]:
    RawBuilder<Exclude<Values[Name], undefined>> | Extract<Values[Name], undefined>;
};

/** For hot queries: builds the SQL once per set of defined values, instead of on every request. */
export function prepare<Values extends object, Row>(
  build: (db: Reader, slots: Slots<Values>) => Compilable<Row>,
) {
  const compiled = new Map<string, CompiledQuery<Row>>();

  return async (db: Reader, values: Values): Promise<Row[]> => {
    const valueOf = (name: string) => values[name as keyof Values];
    const names = Object.keys(values).filter((name) => valueOf(name) !== undefined);
    const shape = names.join();
    let query = compiled.get(shape);
    if (!query) {
      const slots = Object.fromEntries(names.map((name) => [name, sql.val(new Placeholder(name))]));
      query = build(db, slots as unknown as Slots<Values>).compile();
      compiled.set(shape, query);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? valueOf(parameter.name) : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export const prepareSql = <Values extends object, Row>(
  write: (slots: Slots<Values>) => RawBuilder<Row>,
) => prepare((db, slots: Slots<Values>) => ({ compile: () => write(slots).compile(db) }));
