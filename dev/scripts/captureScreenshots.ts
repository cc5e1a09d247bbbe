import type { Page } from 'playwright-core';

import { launchChromium } from '../node/launchChromium';

const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8101';
const PHONE_SIZE = { width: 390, height: 800 };
const GAP = 20;
const ANIMATION_TIMEOUT_MS = 2000;

/** The buttons to press before each screenshot. */
const SCREENSHOT_STEPS = [
  [/^Pink Tooth/, /^Play Static/, ...Array<RegExp>(3).fill(/^Next move$/)],
  [/^Back$/, /^Back$/, /^Blue Streak/],
  [/^More actions for Pocket beta/, /^Edit$/],
  [/^Back$/, /^Compare$/, /^Next difference$/, /^Next move$/],
];

async function captureAfterSteps(page: Page, buttonNames: RegExp[]): Promise<string> {
  for (const name of buttonNames) await page.getByRole('button', { name }).click();
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const png = await page.screenshot();
  return `<img width="${PHONE_SIZE.width}" style="border-radius: 24px" src="data:image/png;base64,${png.toString('base64')}">`;
}

async function captureScreenshots(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: PHONE_SIZE, deviceScaleFactor: 1.5 });
    await page.goto(`${PREVIEW_URL}/?sample`);
    const images: string[] = [];
    for (const buttonNames of SCREENSHOT_STEPS) {
      images.push(await captureAfterSteps(page, buttonNames));
    }

    await page.goto('about:blank');
    await page.setViewportSize({
      width: images.length * (PHONE_SIZE.width + GAP) + GAP,
      height: PHONE_SIZE.height + 2 * GAP,
    });
    await page.setContent(
      `<body style="display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #D5D9E0">${images.join('')}</body>`,
    );
    await page.screenshot({ path: 'docs/screenshots.jpg', quality: 80 });
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
