import type { Limits } from '../api/generated/client';
import type { AppState } from './appStore';

export function selectIsPremium(state: AppState): boolean {
  return state.account?.user.premium ?? false;
}

/** Returns null before the first pull. Until then only the server enforces the limits. */
export function selectFreeLimits(state: AppState): Limits | null {
  return state.account?.limits ?? null;
}
