/** The request did not reach our server, timed out, or was answered by something else. */
export class ConnectionError extends Error {
  constructor(cause?: unknown) {
    super('The server did not answer', { cause });
  }
}

/** Our server refused the request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function isAccountDeletedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'account_deleted';
}
