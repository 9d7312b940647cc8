import type { Checkpoint } from '@lintel/slices';
import chunk from 'lodash/chunk';

/** Small enough that a batch of long rows takes only a few frames on Hermes. */
const BATCH_SIZE = 50;

export async function forEachBatch<Value>(
  values: readonly Value[],
  processBatch: (batch: Value[], startIndex: number) => unknown,
  checkpoint: Checkpoint,
): Promise<void> {
  let processedCount = 0;
  for (const batch of chunk(values, BATCH_SIZE)) {
    await processBatch(batch, processedCount);
    processedCount += batch.length;
    await checkpoint(processedCount / values.length);
  }
}
