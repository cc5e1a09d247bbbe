import type { Page } from 'playwright-core';

import { tapControl } from './preview';

/** The controls to tap in turn, each with the name of the screen that it opens. */
const STEPS: [control: string | RegExp, screenName?: string][] = [
  [/^Pink Tooth/],
  [/^Static/, 'Beta Editor with a video'],
  ['Enlarge the video', 'Beta Editor with a large video'],
  ['Back'],
  ['Compare', 'Compare with videos'],
  ['Back'],
  ['Play Static', 'Playback with a video'],
  ['Figure or video', 'Figure or video'],
  ['Close'],
  ['More actions for Static'],
  ['Linked video', 'Linked video'],
  ['Unlink', 'Unlink video'],
  ['Cancel'],
  ['Time the moves', 'Time the moves'],
  ['Back'],
  ['Back'],
];

/** From the list of sample climbs, and back to it. */
export async function visitVideoScreens(page: Page, inspect: (name: string) => Promise<void>) {
  for (const [control, screenName] of STEPS) {
    await tapControl(page, control);
    if (screenName) await inspect(screenName);
  }
  await tapControl(page, 'Media', 'tab');
  await tapControl(page, /^Play Static send/);
  await inspect('Video player');
  await tapControl(page, 'More actions for Static send');
  await inspect('Video menu');
  await tapControl(page, 'Link to a beta');
  await inspect('Link to a beta');
  for (let depth = 0; depth < 3; depth += 1) await tapControl(page, 'Back');
}
