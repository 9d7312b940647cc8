import { isDeepStrictEqual } from 'node:util';
import Big from 'big.js';
import { and, eq, gt } from 'drizzle-orm';
import type { Transaction } from '../db/client';
import { ApiError } from '../http/errors';
import { getCurrencyExponent } from '../money/currency';
import { ENTITIES, ENTITY_NAMES, type EntityName, type Fields } from './entities';
import { MAX_EDITS_PER_PUSH } from './limits';
import { createRecordMaps, saveRecords, type StoredRecord } from './recordStore';
import { findRecordError } from './validation';

function getExponentShift(fromCurrency: string, toCurrency: string): number {
  return getCurrencyExponent(toCurrency) - getCurrencyExponent(fromCurrency);
}

function shiftAmounts(fields: Fields, moneyFields: readonly string[], exponentShift: number): Fields {
  const result = { ...fields };
  for (const field of moneyFields) {
    const amountMinor = fields[field];
    if (typeof amountMinor !== 'number') continue;
    result[field] = Big(10).pow(exponentShift).times(amountMinor).round(0, Big.roundHalfUp).toNumber();
  }
  return result;
}

/** Returns `fields` with each amount at the same face value in `toCurrency`, rounded half up. */
export function rescaleFields(
  entity: EntityName,
  fields: Fields,
  fromCurrency: string,
  toCurrency: string,
): Fields {
  const exponentShift = getExponentShift(fromCurrency, toCurrency);
  if (exponentShift === 0) return fields;

  const { moneyFields = [], nestedMoneyFields = {} } = ENTITIES[entity];
  const result = shiftAmounts(fields, moneyFields, exponentShift);
  for (const [field, elementMoneyFields] of Object.entries(nestedMoneyFields)) {
    const elements = fields[field];
    if (!Array.isArray(elements)) continue;
    result[field] = elements.map((element: Fields) =>
      shiftAmounts(element, elementMoneyFields, exponentShift),
    );
  }
  return result;
}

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
      .limit(MAX_EDITS_PER_PUSH)) as StoredRecord[];
    yield chunk;
    lastId = chunk.at(-1)?.id;
  } while (lastId);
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
  if (getExponentShift(fromCurrency, toCurrency) === 0) return;

  const moneyEntities = ENTITY_NAMES.filter(
    (entity) => ENTITIES[entity].moneyFields ?? ENTITIES[entity].nestedMoneyFields,
  );
  for (const entity of moneyEntities) {
    for await (const chunk of readRecordChunks(transaction, ownerId, entity)) {
      const changedRecords = createRecordMaps();
      for (const record of chunk) {
        const rescaled: StoredRecord = {
          ...record,
          ...rescaleFields(entity, record, fromCurrency, toCurrency),
        };
        // A user cannot lower a suggested budget, so a list with one past the maximum is dropped instead.
        if (entity === 'chatMessage' && findRecordError(entity, rescaled)) rescaled.suggestedTasks = null;
        if (findRecordError(entity, rescaled)) {
          throw new ApiError(
            409,
            'amount_too_large',
            `currency: an amount is above the maximum in ${toCurrency}.`,
          );
        }
        if (!isDeepStrictEqual(rescaled, record)) changedRecords[entity].set(record.id, rescaled);
      }
      await saveRecords(transaction, ownerId, changedRecords);
    }
  }
}
