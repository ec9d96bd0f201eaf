/** In characters of SQL per connection: a few times what the whole program needs. */
export const PREPARED_SQL_BUDGET = 300_000;

/** Names one connection's prepared statements, which Postgres keeps until the connection ends. */
export class StatementNames {
  private readonly names = new Map<string, string>();
  private size = 0;

  /** Happens only if some query's text varies with its input. */
  get full() {
    return this.size > PREPARED_SQL_BUDGET;
  }

  /** Gives no name once the budget is spent: Postgres then forgets the statement after running it. */
  nameOf(sql: string) {
    if (!this.names.has(sql)) {
      this.size += sql.length;
      if (!this.full) this.names.set(sql, `s${this.names.size}`);
    }
    return this.names.get(sql);
  }
}
