import fc from 'fast-check';
import { it, onTestFinished, vi } from 'vitest';

import { scheduleArbitrary } from './simulation/schedule';
import { Simulation } from './simulation/simulation';
import { startInProcessServer } from './support/inProcessServer';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 30);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const START_TIME = new Date('2027-03-01T09:00:00Z');
/** Includes the time to shrink a failing schedule. */
const TIMEOUT_MS = 600_000 + SCHEDULE_COUNT * 5_000;

it(
  `converges on three devices and loses no saved edit in ${SCHEDULE_COUNT} schedules from seed ${SEED}`,
  { timeout: TIMEOUT_MS },
  async () => {
    const server = await startInProcessServer();
    // Time moves only when a step moves it and no timer fires, so a seed always gives the same run.
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
    onTestFinished(async () => {
      await server.stop();
      vi.useRealTimers();
    });

    const property = fc.asyncProperty(scheduleArbitrary, async (steps) => {
      vi.clearAllTimers();
      vi.setSystemTime(START_TIME);
      await new Simulation(server, await server.createPremiumUser()).runSchedule(steps);
    });

    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED, unbiased: true });
  },
);
