import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from './client';

interface PreparedQuery<Result> {
  execute(parameters: Record<string, unknown>): Promise<Result>;
}

export type Statement<Result> = (db: Executor, parameters: object) => Promise<Result>;

/**
 * Declares a statement that Drizzle builds, and PostgreSQL parses, once per connection.
 * Use it on hot paths; `name` must be unique in the server.
 */
export function prepareStatement<Result>(
  name: string,
  buildQuery: (db: Executor) => { prepare(name: string): PreparedQuery<Result> },
): Statement<Result> {
  const queryByExecutor = new WeakMap<Executor, PreparedQuery<Result>>();
  return (db, parameters) => {
    const query = queryByExecutor.get(db) ?? buildQuery(db).prepare(name);
    queryByExecutor.set(db, query);
    return query.execute({ ...parameters });
  };
}

/** A named parameter of a prepared statement. The driver encodes its value, so null and arrays are allowed. */
export function bindParameter(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** Column values for a prepared insert or update, each bound to the parameter of the same name. */
export function bindColumns<Name extends string>(...names: Name[]): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, bindParameter(name)])) as Record<Name, SQL>;
}

/** For statements that always return one row, such as an insert with `returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}
