import { ApiError } from '../http/errors';

const CHALLENGE_HEADERS = { 'WWW-Authenticate': 'Bearer' };

export function createUnauthorizedError(): ApiError {
  return new ApiError(
    401,
    'unauthorized',
    'The bearer token is missing, unknown or expired.',
    CHALLENGE_HEADERS,
  );
}

export function createAccountDeletedError(): ApiError {
  return new ApiError(
    401,
    'account_deleted',
    "The bearer token's account does not exist.",
    CHALLENGE_HEADERS,
  );
}
