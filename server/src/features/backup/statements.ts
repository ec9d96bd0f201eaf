const DATA_STATEMENT = /^(INSERT INTO |SELECT pg_catalog\.setval\()/;

/** The statements of a dump that carry data. Its settings differ from one Postgres to the next. */
export async function* dataStatements(dump: AsyncIterable<string>) {
  let statement = '';
  let inText = false;
  let rest = '';
  for await (const chunk of dump) {
    // Not readline, which would take a carriage return in a text for the end of a line.
    const lines = (rest + chunk).split('\n');
    rest = lines.pop() ?? '';
    for (const line of lines) {
      if (!statement && !DATA_STATEMENT.test(line)) continue;
      statement += `${line}\n`;
      // A quote inside a text is doubled, so only an odd number opens or closes one.
      if (line.split("'").length % 2 === 0) inText = !inText;
      if (inText || !line.endsWith(';')) continue;
      yield statement;
      statement = '';
    }
  }
  if (statement) throw new Error('The dump ends in the middle of a statement.');
}

/** The table that a statement fills, as SQL quotes it. */
export const tableOf = (statement: string) =>
  /^INSERT INTO (?:public\.)?(.+?) \(/.exec(statement)?.[1];

/** Outside a text, only a row begins with a line break and a tab. */
export const rowsIn = (statement: string) =>
  statement.replace(/'[^']*'/g, '').split('\n\t(').length - 1;

/** Drops the schema that dumps of version 0.1.0 name. A sequence that is not there is left alone. */
export const forOurSchema = (statement: string) =>
  statement
    .replace(/^INSERT INTO public\./, 'INSERT INTO ')
    .replace(/^(SELECT pg_catalog\.setval\()'(?:public\.)?(.+)'/, "$1to_regclass('$2')");
