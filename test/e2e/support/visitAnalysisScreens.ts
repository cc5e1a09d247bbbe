import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page, Route } from 'playwright-core';

import { type Inspect, inspectBehind } from './inspectBehind';
import { chooseFile, tapControl } from './preview';
import { readDisplayedVideo } from './readDisplayedVideo';
import { tapVideo } from './touchWall';

const CLIP_SIZE = { width: 1280, height: 640 };
const ON_CLIMBER = { x: 0.146, y: 0.75 };
const BESIDE_CLIMBER = { x: 0.8, y: 0.2 };

/** The first moves of a sample video, at the left of a wider frame. */
function createClip(sampleVideo: Buffer) {
  const directory = mkdtempSync(path.join(tmpdir(), 'chalkline-clip-'));
  try {
    writeFileSync(path.join(directory, 'sample.mp4'), sampleVideo);
    const options = `-v error -i sample.mp4 -t 4 -vf pad=${CLIP_SIZE.width}:ih clip.mp4`;
    execFileSync('ffmpeg', options.split(' '), { cwd: directory });
    const buffer = readFileSync(path.join(directory, 'clip.mp4'));
    return { name: 'clip.mp4', mimeType: 'video/mp4', buffer };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** The clip with a codec id that no decoder has. */
function toUnplayableClip(clip) {
  const content = clip.buffer.toString('latin1').replaceAll('avc1', 'none');
  return { ...clip, buffer: Buffer.from(content, 'latin1') };
}

async function readSampleVideo(page: Page) {
  await tapControl(page, /^Pink Tooth/);
  await tapControl(page, 'Play Static');
  const video = await readDisplayedVideo(page);
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  return video;
}

/** The first analysis of a page waits for the model's file, which is held back meanwhile. */
async function visitProgress(page: Page, inspect: Inspect) {
  const modelRoute = new Promise<Route>((resolve) => page.route(/\.tflite/, resolve, { times: 1 }));
  await tapVideo(page, CLIP_SIZE, BESIDE_CLIMBER);
  await page.getByRole('progressbar', { name: 'Following your moves…' }).waitFor();
  await inspect('Analysis progress');
  await (await modelRoute).continue();
}

async function visitNewClimbDraft(page: Page, inspect: Inspect, clip) {
  await tapControl(page, 'New climb');
  await chooseFile(page, 'Video', 'radio', toUnplayableClip(clip));
  await page.getByText('Pick another clip').waitFor();
  await inspect('Unplayable video');
  await tapControl(page, 'Back');

  await chooseFile(page, 'Video', 'radio', clip);
  await tapControl(page, 'Next frame');
  await inspect('Tap the climber');
  await visitProgress(page, inspect);
  await page.getByText('No one is at that spot').waitFor();
  await inspect('No climber');
  await tapVideo(page, CLIP_SIZE, ON_CLIMBER);
  await page.getByText('Your draft is ready').waitFor();
  await inspect('Draft of a new climb');
  await inspectBehind(page, inspect, 'Back', 'Discard');
  await tapControl(page, 'Back');
}

async function visitDraftOnOtherWall(page: Page, inspect: Inspect, clip) {
  await tapControl(page, /^Blue Streak/);
  await tapControl(page, 'New Beta');
  await chooseFile(page, 'From a video', 'button', clip);
  await tapControl(page, 'Next frame');
  await tapVideo(page, CLIP_SIZE, ON_CLIMBER);
  await page.getByText('Is this the same wall?').waitFor();
  await inspect('Video of another wall');
  // The default points put the climber outside the narrow wall, so that every move needs review.
  await inspectBehind(page, inspect, 'Line up by hand', 'Apply');
  await page.getByText('Most of these moves are guesses').waitFor();
  await inspect('Draft with a warning');
  await tapControl(page, 'Open the draft');
  await inspectBehind(page, inspect, /^Draft · /, 'Undo');
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
}

/** From the list of sample climbs, and back to it. The bundled model tracks the sample's climber. */
export async function visitAnalysisScreens(page: Page, inspect: Inspect) {
  const clip = createClip(await readSampleVideo(page));
  await visitNewClimbDraft(page, inspect, clip);
  await visitDraftOnOtherWall(page, inspect, clip);
}
