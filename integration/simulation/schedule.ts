import fc from 'fast-check';

import { ENTITIES } from '../../apps/mobile/lib/store/entities';
import { FIELD_ARBITRARIES } from './entityFields';

export const DEVICE_COUNT = 3;

const HOUR_MS = 3_600_000;

type GeneratedValue<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createStepArbitrary<const Type extends string, Model extends Record<string, fc.Arbitrary<unknown>>>(
  type: Type,
  model: Model,
) {
  return fc.record({
    type: fc.constant(type),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    // 0 produces ties between timestamps.
    delayMs: fc.constantFrom(0, 1, 1_000),
    ...model,
  });
}

const editStep = fc.oneof(
  ...ENTITIES.map((entity) =>
    createStepArbitrary('edit', {
      entity: fc.constant(entity),
      operation: fc.oneof(
        fc.constant('update'),
        fc.constantFrom('create', 'move', 'reorder', 'delete', 'restore', 'invalid'),
      ),
      recordIndex: fc.nat(2),
      /** Selects the parent of a create or a move, or the sibling of a reorder. */
      targetIndex: fc.nat(2),
      fields: fc.record(FIELD_ARBITRARIES[entity]),
      updatedFields: fc.subarray(Object.keys(FIELD_ARBITRARIES[entity]), { minLength: 1 }),
    }),
  ),
);

const faultlessSyncStep = createStepArbitrary('sync', {
  faults: fc.constant([]),
  concurrentSteps: fc.constant([]),
});

const syncStep = createStepArbitrary('sync', {
  /** The outcome of each request in turn. Further requests succeed. */
  faults: fc.array(fc.constantFrom(null, 'droppedRequest', 'lostResponse', 'portal'), { maxLength: 2 }),
  /** What happens while the response to each request in turn is in transit. */
  concurrentSteps: fc.array(fc.array(fc.oneof(editStep, faultlessSyncStep), { maxLength: 2 }), {
    maxLength: 2,
  }),
});

const step = fc.oneof(
  { weight: 12, arbitrary: editStep },
  { weight: 5, arbitrary: syncStep },
  {
    weight: 3,
    arbitrary: createStepArbitrary('writeFault', { isCrash: fc.boolean(), writeIndex: fc.nat(6) }),
  },
  { weight: 1, arbitrary: createStepArbitrary('restart', {}) },
  { weight: 1, arbitrary: createStepArbitrary('upgradeApp', {}) },
  { weight: 1, arbitrary: createStepArbitrary('expireSession', {}) },
  { weight: 1, arbitrary: createStepArbitrary('corruptShard', { shardIndex: fc.nat(9) }) },
  {
    weight: 2,
    arbitrary: createStepArbitrary('skewClock', { skewMs: fc.constantFrom(0, -HOUR_MS, HOUR_MS, -500, 500) }),
  },
);

export const scheduleArbitrary = fc.array(step, { maxLength: 60, size: 'max' });

export type Step = GeneratedValue<typeof step>;
export type EditStep = GeneratedValue<typeof editStep>;
export type SyncStep = GeneratedValue<typeof syncStep>;
