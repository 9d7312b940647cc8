/** What an account without premium may use. `aiMessages` is per UTC month. */
export const FREE_LIMITS = { homes: 1, projects: 3, aiMessages: 20 } as const;

export const MAX_EDITS_PER_PUSH = 500;
export const MAX_RECORDS_PER_PAGE = 2_000;
/** Includes soft-deleted records, and applies to premium accounts too. */
export const MAX_RECORDS_PER_ACCOUNT = 250_000;

/** Returns the UTC month as YYYY-MM. */
export function getUsageMonth(date: Date): string {
  return date.toISOString().slice(0, 7);
}
