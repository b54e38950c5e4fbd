import { expect } from '@playwright/test';

const LONG_PRESS_MS = 700;
const MOVE_STEP_COUNT = 12;

export async function getCenter(locator) {
  await expect(locator).toBeInViewport();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function interpolatePoints(start, end) {
  return Array.from({ length: MOVE_STEP_COUNT }, (_, index) => {
    const fraction = (index + 1) / MOVE_STEP_COUNT;
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });
}

/** One finger on `page`. Its events come from the browser's input pipeline, so they scroll as a real touch does. */
export async function createTouchInput(page) {
  const session = await page.context().newCDPSession(page);
  const sendEvent = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position;

  return {
    async pressAndHold(point) {
      position = point;
      await sendEvent('touchStart', point);
      await page.waitForTimeout(LONG_PRESS_MS);
    },
    async moveFinger(end) {
      for (position of interpolatePoints(position, { ...position, ...end })) await sendEvent('touchMove', position);
    },
    releaseFinger: () => sendEvent('touchEnd'),
    /** Sends all events at once, so that a slow machine cannot turn the swipe into a long press. */
    async swipeBetween(start, end) {
      const points = interpolatePoints(start, { ...start, ...end });
      await Promise.all([sendEvent('touchStart', start), ...points.map((point) => sendEvent('touchMove', point))]);
      await sendEvent('touchEnd');
    },
  };
}
