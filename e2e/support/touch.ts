import type { Locator, Page } from '@playwright/test';

const MOVE_COUNT = 15;
const FRAME_DURATION_MS = 16;
const SWIPE_DISTANCE = 150;
const CLOCK_PAUSE_OFFSET_MS = 10_000;
export const LONG_PRESS_DURATION_MS = 1000;

interface TouchPath {
  deltaX?: number;
  deltaY?: number;
  holdMs?: number;
}

async function getCenter(locator: Locator) {
  // A trial hover waits until the element has stopped moving and nothing covers it.
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches the element's center, holds, moves and releases. Playwright's own touchscreen can only tap. */
export async function performTouch(locator: Locator, { deltaX = 0, deltaY = 0, holdMs = 0 }: TouchPath) {
  const page = locator.page();
  const { x, y } = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await page.waitForTimeout(holdMs);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++) {
    const fraction = moveIndex / MOVE_COUNT;
    const touchPoints = [{ x: x + deltaX * fraction, y: y + deltaY * fraction }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Stops an installed clock, so that the interval between two taps does not depend on the machine's speed. */
export function pauseClock(page: Page) {
  return page.clock.pauseAt(Date.now() + CLOCK_PAUSE_OFFSET_MS);
}

/** Taps at once. `locator.tap` would wait until nothing covers the element. */
export async function tapCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await locator.page().touchscreen.tap(x + width / 2, y + height / 2);
}

export function swipeRow(row: Locator, direction: 'left' | 'right') {
  return performTouch(row, { deltaX: direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE });
}

export async function dragRow(source: Locator, target: Locator, holdMs = LONG_PRESS_DURATION_MS) {
  const deltaY = (await getCenter(target)).y - (await getCenter(source)).y;
  await performTouch(source, { deltaY, holdMs });
}
