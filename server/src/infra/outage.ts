/** A service that the server relies on is not answering. */
export class Outage extends Error {}

/**
 * Postgres is unreachable, read-only, out of room, stopping or out of time. 0A000 is a prepared
 * statement that a newer instance's migration has outdated, and 40P01 a deadlock.
 */
const PASSING_SQL_STATE = /^(08|25006|25P03|40P01|53|57|58|0A000)/;

/** Whether the surroundings failed rather than the program, so that trying again can help. */
export const isOutage = (error: NodeJS.ErrnoException): boolean =>
  error instanceof Outage ||
  error.syscall !== undefined ||
  PASSING_SQL_STATE.test(String(error.code));
