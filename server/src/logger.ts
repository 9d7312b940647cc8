import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/** Omits the message: Drizzle's contains the query parameters, and PostgreSQL's and SMTP's quote values. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.split('\n').slice(messageLineCount).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ error }, 'Constant message')`, so that it is stripped of user data. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
