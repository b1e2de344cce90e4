import pg from 'pg';
import { ConfigError } from './config';
import { serializeError } from './logger';

// The messages of data exceptions and of errors raised in PL/pgSQL can quote values.
const VALUE_QUOTING_SQLSTATE = /^(?:22|P0)/;

/** Includes a message only where it cannot quote a bound parameter, as Drizzle's messages do. */
export function describeFailure(error: unknown): string {
  if (error instanceof ConfigError || (error instanceof Error && 'syscall' in error)) {
    return error.message;
  }
  if (error instanceof pg.DatabaseError && !VALUE_QUOTING_SQLSTATE.test(error.code ?? '')) {
    return `PostgreSQL error ${error.code}: ${error.message}`;
  }
  return error instanceof Error && error.cause
    ? describeFailure(error.cause)
    : `Unexpected error: ${JSON.stringify(serializeError(error))}`;
}

function exitWithFailure(error: unknown): never {
  console.error(describeFailure(error));
  process.exit(1);
}

/** Runs the body of an entry point. On failure it prints the cause and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  process.on('uncaughtException', exitWithFailure);
  await command().catch(exitWithFailure);
}
