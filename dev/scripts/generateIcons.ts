import { buildBrandMarkSvg } from '@/theme/brandMark';
import { darkColors } from '@/theme/colors';

import { launchChromium } from '../node/launchChromium';

const IMAGE_SIZE = 1024;

// Android may crop an adaptive icon to a circle of 61% of its width.
const IMAGES = [
  { path: 'assets/icon.png', markWidth: '62%', background: darkColors.page },
  { path: 'assets/adaptive-icon.png', markWidth: '46%', background: 'transparent' },
  { path: 'assets/splash.png', markWidth: '80%', background: 'transparent' },
];

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { path, markWidth, background } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="width: ${markWidth}">${buildBrandMarkSvg()}</div>
      </body>`);
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void generateIcons();
