import pg from 'pg';

// SQLSTATE: connection exceptions, a read-only former primary, an idle transaction's timeout, a refused login,
// a missing database, exhausted resources, a database not accepting connections, statement timeouts and shutdowns.
const UNAVAILABLE_SQLSTATE = /^(?:08...|25006|25P03|28...|3D000|53...|55000|57...)$/;
const NETWORK_ERROR_CODE = /^E(?:CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
// The pg driver raises these without a code.
const DRIVER_MESSAGE_PREFIXES = [
  'Connection terminated',
  'timeout exceeded when trying to connect',
  'Query read timeout',
  'Client has encountered a connection error',
];

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    UNAVAILABLE_SQLSTATE.test(code) ||
    NETWORK_ERROR_CODE.test(code) ||
    // A Unix socket that is gone gives ENOENT, as any missing file does.
    ('syscall' in error && error.syscall === 'connect') ||
    DRIVER_MESSAGE_PREFIXES.some((prefix) => error.message.startsWith(prefix)) ||
    isDatabaseUnavailable(error.cause)
  );
}

const DEADLOCK_SQLSTATE = '40P01';
const RANDOM_VALUE_CONSTRAINTS = ['shipments_one_code_per_point', 'shipments_tracking_no_index'];

/** True for a deadlock, and for a randomly drawn pickup code or tracking number that is already in use. */
export function isTransientConflict(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.code === DEADLOCK_SQLSTATE || RANDOM_VALUE_CONSTRAINTS.includes(error.constraint ?? '');
  }
  return error instanceof Error && isTransientConflict(error.cause);
}
