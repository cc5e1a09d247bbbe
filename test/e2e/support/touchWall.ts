import type { Locator, Page } from 'playwright-core';

import { interpolatePoint } from '@/domain/geometry';
import type { Point, Size } from '@/domain/types';

const MOVE_EVENT_COUNT = 8;
const FLING_TIMEOUT_MS = 100;

export async function waitForFrames(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Real touch events: each stroke is one finger, from one page point to another. */
export async function sendStrokes(page: Page, strokes: [Point, Point][], holdMs = 0) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress) =>
    strokes.map(([from, to], id) => ({ id, ...interpolatePoint(from, to, progress) }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_EVENT_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / MOVE_EVENT_COUNT),
    });
  }
  // A finger that lifts while moving starts a fling, and Chromium ignores a tap during a fling.
  await page.waitForTimeout(FLING_TIMEOUT_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
  await waitForFrames(page);
}

/** Waits only if a control at that point has just been tapped, since the wall would ignore the tap. */
async function waitForDoubleTapTimeout(page: Page, pagePoint: Point) {
  await page.waitForFunction(({ x, y }) => {
    const click = globalThis.lastClick;
    return !click || Math.hypot(click.x - x, click.y - y) > 30 || Date.now() - click.timeMs > 500;
  }, pagePoint);
}

/** The page point of a normalised point of content that is fitted and centred in `view`. */
async function toPagePoint(view: Locator, contentSize: Size, { x, y }: Point) {
  await waitForFrames(view.page());
  const box = await view.boundingBox();
  const scale = Math.min(box.width / contentSize.width, box.height / contentSize.height);
  return {
    x: box.x + box.width / 2 + (x - 0.5) * contentSize.width * scale,
    y: box.y + box.height / 2 + (y - 0.5) * contentSize.height * scale,
  };
}

/** Taps the visible, unzoomed video at a normalised point. */
export async function tapVideo(page: Page, videoSize: Size, point: Point) {
  const video = page.getByTestId('video').filter({ visible: true });
  const { x, y } = await toPagePoint(video, videoSize, point);
  await page.touchscreen.tap(x, y);
}

/** Touches a visible, unzoomed wall at normalised points. */
export function createWallDriver(page: Page, canvasSize: Size, wallIndex = 0) {
  const wall = page.getByTestId('wall').filter({ visible: true }).nth(wallIndex);
  const getPagePoint = (point: Point) => toPagePoint(wall, canvasSize, point);

  return {
    getPagePoint,
    async tap(point: Point) {
      const { x, y } = await getPagePoint(point);
      await waitForDoubleTapTimeout(page, { x, y });
      await page.touchscreen.tap(x, y);
    },
    async drag(from: Point, to: Point) {
      await sendStrokes(page, [[await getPagePoint(from), await getPagePoint(to)]]);
    },
  };
}
