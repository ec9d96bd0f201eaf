const DATA_STATEMENT = /^(INSERT INTO |SELECT pg_catalog\.setval\()/;

/** Unlike readline, leaves a carriage return in the text alone. */
async function* linesOf(chunks: AsyncIterable<string>) {
  let rest = '';
  for await (const chunk of chunks) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop() ?? '';
    yield* lines;
  }
}

/** The statements of a dump that carry data. Its settings differ from one Postgres to the next. */
export async function* dataStatements(dump: AsyncIterable<string>) {
  let statement = '';
  let inText = false;
  for await (const line of linesOf(dump)) {
    if (!statement && !DATA_STATEMENT.test(line)) continue;
    statement += `${line}\n`;
    // A quote inside a text is doubled, so only an odd number opens or closes one.
    if (line.split("'").length % 2 === 0) inText = !inText;
    if (inText || !line.endsWith(';')) continue;
    yield statement;
    statement = '';
  }
  if (statement) throw new Error('The dump ends in the middle of a statement.');
}
