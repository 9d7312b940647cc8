/**
 * Part of every key. A change of key layout raises it and migrates the keys of the earlier version.
 * A new field or entity is an entry in `SCHEMA_CHANGES` instead.
 */
const STORAGE_VERSION = 1;

const ROOT_PREFIX = `lintel/v${STORAGE_VERSION}/`;

export const ACCOUNT_KEY = `${ROOT_PREFIX}account`;

/** Present from the expiry of a session until the next sign-in. */
export const EXPIRED_SESSION_EMAIL_KEY = `${ROOT_PREFIX}expiredSessionEmail`;

export interface UserKeys {
  cursorKey: string;
  recordPrefix: string;
  queuePrefix: string;
  /** The ids of the materials marked as bought on this device and not yet on a receipt. */
  tickedItemsKey: string;
  /** The ids of the records that the latest import on this device created. */
  lastImportKey: string;
}

export function getUserKeys(userId: string): UserKeys {
  const prefix = `${ROOT_PREFIX}${userId}/`;
  return {
    cursorKey: `${prefix}cursor`,
    recordPrefix: `${prefix}records/`,
    queuePrefix: `${prefix}queue/`,
    tickedItemsKey: `${prefix}tickedItems`,
    lastImportKey: `${prefix}lastImport`,
  };
}

/** Numbered keys under one prefix, whose text order is the order in which they were written. */
export class KeySequence {
  readonly existingKeys: readonly string[];
  private lastNumber: number;

  constructor(
    private readonly prefix: string,
    allKeys: readonly string[],
  ) {
    this.existingKeys = allKeys.filter((key) => key.startsWith(prefix)).sort();
    this.lastNumber = Number(this.existingKeys.at(-1)?.slice(prefix.length) ?? 0);
  }

  createKey(): string {
    this.lastNumber += 1;
    return this.prefix + String(this.lastNumber).padStart(12, '0');
  }
}
