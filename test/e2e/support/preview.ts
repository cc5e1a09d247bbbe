import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';

import type { BrowserContextOptions, Page } from 'playwright-core';

import { launchChromium } from '@dev/node/launchChromium';
import { servePreview } from '@dev/node/servePreview';

const TIMEOUT_MS = 90_000;

async function startServer(testContext: TestContext) {
  const { origin, close } = await servePreview();
  testContext.after(close);
  return origin;
}

/**
 * Opens the built preview, or the running one at PREVIEW_URL, on an emulated phone with empty
 * storage. The test fails on an uncaught page error or a request beyond localhost.
 */
export async function openPreview(
  testContext: TestContext,
  path = '/',
  options: BrowserContextOptions = {},
): Promise<Page> {
  const origin = process.env.PREVIEW_URL ?? (await startServer(testContext));
  const browser = await launchChromium();
  const problems: string[] = [];
  testContext.after(async () => {
    await browser.close();
    assert.deepEqual(problems, []);
  });

  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    ...options,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  context.on('weberror', (webError) => problems.push(webError.error().stack));
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== 'localhost') problems.push(`Request to ${request.url()}`);
  });
  await context.addInitScript(separateClicks);
  const page = await context.newPage();
  // Playwright starts to intercept file choosers a moment after its first listener is added.
  page.on('filechooser', () => undefined);
  await page.goto(origin + path);
  await page.getByRole('heading', { name: 'Chalkline' }).waitFor();
  return page;
}

export async function tapControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await page.getByRole(role, { name, exact: true }).tap();
}

/**
 * A script taps a new control sooner than a person can, which the app would take for a double tap.
 * This runs in the page, and dates each click a second later, except during `doubleTapControl`.
 */
function separateClicks() {
  let offsetMs = 0;
  addEventListener(
    'click',
    (event) => {
      if (event.target.closest('button, [role=radio], [role=tab], [data-testid=scrim]')) {
        globalThis.lastClick = { x: event.pageX, y: event.pageY, timeMs: Date.now() };
      }
      if (!globalThis.isDoubleTapping) offsetMs += 1000;
      Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs });
    },
    true,
  );
}

/** Taps the control, then taps the same point again, whatever is there by then. */
export async function doubleTapControl(page: Page, name: string | RegExp) {
  const control = page.getByRole('button', { name, exact: true }).first();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  // The timestamps keep the interval at 150 ms on a slow machine too.
  for (const timestamp of [startSeconds, startSeconds + 0.15]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      globalThis.isDoubleTapping = !globalThis.isDoubleTapping;
    });
  }
}

/** Taps a control that opens the file chooser, and chooses a path or an in-memory file. */
export async function chooseFile(page: Page, controlName: string, role, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, controlName, role);
  await (await fileChooser).setFiles(file);
}

/** From the empty list to the Wall Editor. */
export async function createPhotoClimb(page: Page, name: string, photo) {
  await tapControl(page, 'Create a climb');
  await page.getByLabel('Name').fill(name);
  await chooseFile(page, 'Library', 'radio', photo);
  await page.getByRole('img', { name: 'Chosen wall photo' }).first().waitFor();
  await tapControl(page, 'Save');
  await page.getByRole('tab', { name: 'Holds' }).waitFor();
}

export async function generatePhoto(page: Page, size) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.fillStyle = '#8a8378';
    context.fillRect(0, 0, width, height);
    for (let index = 0; index < 200; index += 1) {
      context.fillStyle = `hsl(30 10% ${30 + (index % 40)}%)`;
      context.fillRect((index * 379) % width, (index * 613) % height, 60, 30);
    }
    return canvas.toDataURL('image/jpeg');
  }, size);
  return {
    name: 'wall.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Reloads the page once every edit is committed. */
export async function reloadPreview(page: Page) {
  const listHeading = page.getByRole('heading', { name: 'Chalkline' });
  while (!(await listHeading.isVisible())) await tapControl(page, 'Back');
  // Opening a climb waits for every queued write.
  await page
    .getByRole('button', { name: /, Today$/ })
    .first()
    .tap();
  await page.getByRole('button', { name: 'Edit Wall' }).waitFor();
  await page.reload();
  await listHeading.waitFor();
}
