import type { MiddlewareHandler } from 'hono';

interface AbortSignalsEnv {
  Variables: { disconnectSignal: AbortSignal; timeoutSignal: AbortSignal };
}

/** Must precede any I/O: the Node adapter creates the signal on first use and misses an earlier disconnect. */
export function setAbortSignals(timeoutMs: number): MiddlewareHandler<AbortSignalsEnv> {
  return async (context, next) => {
    context.set('disconnectSignal', context.req.raw.signal);
    context.set('timeoutSignal', AbortSignal.timeout(timeoutMs));
    await next();
  };
}
