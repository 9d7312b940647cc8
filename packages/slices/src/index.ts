export interface SliceOptions {
  /** Called between slices with the fraction complete, from 0 to 1. Short work never calls it. */
  onProgress?: (fraction: number) => void;
  /** Once aborted, the work rejects with an error whose `name` is `AbortError`. */
  signal?: { readonly aborted: boolean };
}

/** A computation that yields its fraction complete wherever it may be paused. */
export type Steps<Result> = Generator<number, Result, void>;

/** The fractions of the whole work at which one of its phases starts and ends. */
export type ProgressRange = readonly [startFraction: number, endFraction: number];

export type Checkpoint = (fraction: number) => Promise<void>;

const SLICE_DURATION_MS = 30;
const VALUES_PER_STEP = 50;

/** Returns a function that yields to the event loop whenever the current slice has used its time. */
export function createCheckpoint({ onProgress, signal }: SliceOptions): Checkpoint {
  let sliceStartTime = Date.now();
  return async (fraction) => {
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    if (signal?.aborted) throw Object.assign(new Error('signal was aborted'), { name: 'AbortError' });
  };
}

/** Returns the checkpoint of a phase that reports its own progress from 0 to 1. */
export function scaleCheckpoint(
  checkpoint: Checkpoint,
  [startFraction, endFraction]: ProgressRange,
): Checkpoint {
  return (fraction) => checkpoint(startFraction + fraction * (endFraction - startFraction));
}

/** Like `Array.map`, with progress that runs from `startFraction` to `endFraction`. */
export function* mapInSteps<Value, Result>(
  values: readonly Value[],
  [startFraction, endFraction]: ProgressRange,
  mapValue: (value: Value, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const value of values) {
    const index = results.length;
    if (index % VALUES_PER_STEP === 0) {
      yield startFraction + ((endFraction - startFraction) * index) / values.length;
    }
    results.push(mapValue(value, index));
  }
  return results;
}

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runStepsInSlices<Result>(steps: Steps<Result>, options: SliceOptions): Promise<Result> {
  const checkpoint = createCheckpoint(options);
  let step = steps.next();
  while (!step.done) {
    await checkpoint(step.value);
    step = steps.next();
  }
  return step.value;
}
