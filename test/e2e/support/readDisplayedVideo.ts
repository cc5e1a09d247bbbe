import type { Page } from 'playwright-core';

/** The stored file of the video on the open screen. */
export async function readDisplayedVideo(page: Page) {
  const bytes = await page.locator('video[src]').evaluate(async (video: HTMLVideoElement) => {
    const response = await fetch(video.src);
    return new Uint8Array(await response.arrayBuffer());
  });
  return Buffer.from(bytes);
}
