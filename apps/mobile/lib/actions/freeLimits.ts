export type FreeLimit = 'homes' | 'projects' | 'aiMessages';

/** The action would exceed a free limit. It changed nothing, so it can be repeated after a purchase. */
export class LimitReachedError extends Error {
  override readonly name = 'LimitReachedError';

  constructor(readonly limit: FreeLimit) {
    super(`The free limit "${limit}" has been reached`);
  }
}
