import pg from 'pg';

// Connection exceptions, idle transaction timeout, server shutdown or startup, and too_many_connections.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08...|25P03|57P0[1-3]|53300)$/;
const SOCKET_SYSCALLS = ['getaddrinfo', 'connect', 'read', 'write'];
// pg raises these without an error code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Returns whether `error`, or an error that it wraps, means that PostgreSQL is unreachable. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isConnectionError);
  if (!(error instanceof Error)) return false;
  if ('syscall' in error) return SOCKET_SYSCALLS.includes(String(error.syscall));
  return DRIVER_MESSAGE_PATTERN.test(error.message) || isConnectionError(error.cause);
}
