import { isDeepStrictEqual } from 'node:util';
import { and, eq, gt } from 'drizzle-orm';
import type { Transaction } from '../db/client';
import { ApiError } from '../http/errors';
import { ENTITIES, ENTITY_NAMES, type EntityName } from './entities';
import { createRecordMaps, saveRecords, type StoredRecord } from './recordStore';
import { rescaleFields } from './rescale';
import { findRecordError } from './validation';

const RECORDS_PER_CHUNK = 500;

const MONEY_ENTITY_NAMES = ENTITY_NAMES.filter(
  (entity) => ENTITIES[entity].moneyFields ?? ENTITIES[entity].nestedMoneyFields,
);

/** Yields the account's records of one entity in chunks, which bounds the memory for a large account. */
async function* readRecordChunks(
  transaction: Transaction,
  ownerId: string,
  entity: EntityName,
): AsyncGenerator<StoredRecord[]> {
  const { table } = ENTITIES[entity];
  let lastId: string | undefined;
  do {
    const chunk = (await transaction
      .select()
      .from(table)
      .where(and(eq(table.ownerId, ownerId), lastId ? gt(table.id, lastId) : undefined))
      .orderBy(table.id)
      .limit(RECORDS_PER_CHUNK)) as StoredRecord[];
    yield chunk;
    lastId = chunk.at(-1)?.id;
  } while (lastId);
}

function rescaleRecord(
  entity: EntityName,
  record: StoredRecord,
  fromCurrency: string,
  toCurrency: string,
): StoredRecord {
  const rescaled = { ...record, ...rescaleFields(entity, record, fromCurrency, toCurrency) };
  if (!findRecordError(entity, rescaled)) return rescaled;
  // A user cannot lower a suggested budget, so a list with one past the maximum is dropped instead.
  if (entity === 'chatMessage') return { ...rescaled, suggestedTasks: null };
  throw new ApiError(409, 'amount_too_large', `currency: an amount is above the maximum in ${toCurrency}.`);
}

/**
 * Rescales every amount of the account, in deleted records too. A changed record takes a new
 * revision and keeps its timestamps, so edits that are still queued on a device are merged as before.
 * The caller must hold the owner's user row lock.
 */
export async function rescaleRecords(
  transaction: Transaction,
  ownerId: string,
  fromCurrency: string,
  toCurrency: string,
): Promise<void> {
  for (const entity of MONEY_ENTITY_NAMES) {
    for await (const chunk of readRecordChunks(transaction, ownerId, entity)) {
      const changedRecords = createRecordMaps();
      for (const record of chunk) {
        const rescaled = rescaleRecord(entity, record, fromCurrency, toCurrency);
        if (!isDeepStrictEqual(rescaled, record)) changedRecords[entity].set(record.id, rescaled);
      }
      await saveRecords(transaction, ownerId, changedRecords);
    }
  }
}
