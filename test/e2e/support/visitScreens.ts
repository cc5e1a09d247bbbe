import type { Page } from 'playwright-core';

import { type Inspect, inspectBehind } from './inspectBehind';
import { chooseFile, generatePhoto, tapControl } from './preview';
import { createWallDriver } from './touchWall';
import { visitAnalysisScreens } from './visitAnalysisScreens';
import { visitImportScreens } from './visitImportScreens';
import { visitVideoScreens } from './visitVideoScreens';

const SAMPLE_ROUTE_SIZE = { width: 1100, height: 2000 };
const SAMPLE_BOULDER_SIZE = { width: 1200, height: 1600 };
const LONGEST_TEXT = 'Where the wild walls wander west of the Wetterhorn '.repeat(6);

async function visitEmptyStates(page: Page, inspect: Inspect) {
  await inspect('Empty list');
  await inspectBehind(page, inspect, 'Settings', 'Back');
  await chooseFile(page, 'Import a .beta file', 'button', {
    name: 'text.beta',
    mimeType: 'text/plain',
    buffer: Buffer.from('text'),
  });
  await page.getByText('This file could not be read').waitFor();
  await inspect('Refused import');
  await tapControl(page, 'Back');
  await tapControl(page, 'Create a climb');
  await page.getByLabel('Name').clear();
  await tapControl(page, 'Save');
  await inspect('New Climb');
  await page.getByLabel('Name').fill('Blank');
  await inspectBehind(page, inspect, 'Back', 'Cancel');
  await inspectBehind(page, inspect, 'Save', 'Back');
  for (const tabName of ['Notes', 'Media', 'Betas']) {
    await tapControl(page, tabName, 'tab');
    await inspect(`Empty ${tabName}`);
  }
  await inspectBehind(page, inspect, 'New Beta', 'Back');
}

async function visitFoundHolds(page: Page, inspect: Inspect) {
  await tapControl(page, /^Pink Tooth/);
  await tapControl(page, 'Edit Wall');
  await inspectBehind(page, inspect, 'Find by colour', 'Reset view');
  await createWallDriver(page, SAMPLE_BOULDER_SIZE).tap({ x: 0.61, y: 0.87 });
  await page.getByRole('button', { name: /^Add \d+ holds?$/ }).waitFor();
  await inspect('Found holds');
  for (let depth = 0; depth < 3; depth += 1) await tapControl(page, 'Back');
}

async function visitClimbDetail(page: Page, inspect: Inspect) {
  await tapControl(page, 'Edit Climb');
  for (const name of ['Name', 'Grade', 'Location']) {
    await page.getByRole('textbox', { name }).fill(LONGEST_TEXT);
  }
  await inspect('Edit Climb');
  await tapControl(page, 'Save');
  await inspectBehind(page, inspect, 'Climb menu', 'New climb on this wall');
  await inspect('Hold picker');
  await inspectBehind(page, inspect, 'Next', 'Back');
  await tapControl(page, 'Back');
  await inspectBehind(page, inspect, 'More actions for Pocket beta', 'Rename');
  await page.getByLabel('Beta name').fill(LONGEST_TEXT);
  await inspect('Rename');
  await tapControl(page, 'Save');
  await tapControl(page, 'Media', 'tab');
  await inspectBehind(page, inspect, 'Add video', 'Close');
  await tapControl(page, 'Add link');
  await page.getByLabel('Web address').fill('example.org/topo');
  await inspect('Add link');
  await tapControl(page, 'Save');
  for (const tabName of ['Media', 'Notes', 'Betas']) {
    await tapControl(page, tabName, 'tab');
    await inspect(tabName);
  }
  await inspectBehind(page, inspect, 'Enlarge wall', 'Shrink wall');
  await inspectBehind(page, inspect, /^Line: /, 'Close');
  await inspectBehind(page, inspect, 'Compare', /^Stretches/);
  await inspect('Stretches');
  await tapControl(page, 'Close');
  await inspectBehind(page, inspect, /^Beta A: /, 'Close');
  await inspectBehind(page, inspect, 'Overlay', 'Back');
}

async function visitWallEditor(page: Page, inspect: Inspect) {
  const wall = createWallDriver(page, SAMPLE_ROUTE_SIZE);
  await inspectBehind(page, inspect, 'Edit Wall', 'Reset view');
  await tapControl(page, 'Protection', 'radio');
  await inspect('Protection');
  await tapControl(page, 'Text', 'radio');
  await wall.tap({ x: 0.2, y: 0.6 });
  await inspect('Add text');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Select', 'radio');
  await inspect('Select');
  await wall.tap({ x: 0.32, y: 0.25 });
  await inspect('Protection sheet');
  await wall.tap({ x: 0.86, y: 0.44 });
  await inspect('Label sheet');
  await wall.tap({ x: 0.61, y: 0.42 });
  await inspect('Hold sheet');
  await inspectBehind(page, inspect, 'Delete hold', 'Cancel');
  await tapControl(page, 'Media', 'tab');
  const photo = await generatePhoto(page, { width: 900, height: 1200 });
  await chooseFile(page, 'Library', 'button', photo);
  await inspectBehind(page, inspect, 'Open Close-up 1', 'Back');
  await tapControl(page, 'Record');
  await page.getByText(/^Recording 0:0[2-9]/).waitFor();
  await inspect('Recording');
  await tapControl(page, 'Stop');
  await page.getByRole('button', { name: /^Play Voice note 1/ }).waitFor();
  await inspect('Hold media');
  await tapControl(page, 'Close');
  await inspectBehind(page, inspect, 'Add/Replace Photo', 'Crop and rotate');
  await inspect('Crop');
  await tapControl(page, 'Back');
  await tapControl(page, 'Add/Replace Photo');
  await tapControl(page, 'Add photo');
  await inspect('Add photo');
  await chooseFile(page, 'Library', 'button', photo);
  await page.getByRole('button', { name: 'Place photo' }).waitFor();
  await inspect('Place a detail photo');
  await tapControl(page, 'Place photo');
  await tapControl(page, 'Add/Replace Photo');
  await tapControl(page, 'Detail photo 1');
  await inspect('Move a detail photo');
  await wall.drag({ x: 0.5, y: 0.5 }, { x: 0.6, y: 0.5 });
  await inspectBehind(page, inspect, 'Place photo', 'Move only the photo');
  await tapControl(page, 'Add/Replace Photo');
  await tapControl(page, 'Replace Photo');
  await chooseFile(page, 'Library', 'button', photo);
  await page.getByRole('button', { name: 'Apply' }).waitFor();
  await inspect('Photo alignment');
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
}

async function visitBetaEditor(page: Page, inspect: Inspect) {
  await tapControl(page, /^More actions for Where/);
  await tapControl(page, 'Edit');
  await inspect('Beta Editor');
  await inspectBehind(page, inspect, 'Edit move', /section/);
  await inspect('Section name');
  await tapControl(page, 'Cancel');
  await inspectBehind(page, inspect, 'Figure', 'Close');
  await tapControl(page, 'Note');
  await page.getByLabel('Move note').fill(LONGEST_TEXT);
  await inspect('Move note');
  await tapControl(page, 'Back');
}

async function visitPlayback(page: Page, inspect: Inspect) {
  await tapControl(page, /^Play Where/);
  await tapControl(page, 'Next move');
  await inspect('Playback');
  await tapControl(page, 'Loop', 'checkbox');
  await inspect('Loop');
  await tapControl(page, 'Close');
  await inspectBehind(page, inspect, /^More actions for Where/, 'Close');
  await tapControl(page, 'Export');
  for (const formatName of ['PDF', 'Video', 'Picture']) {
    await tapControl(page, formatName, 'radio');
    await inspect(`Export ${formatName}`);
  }
  await tapControl(page, 'Export picture');
  await page.getByRole('button', { name: 'Save to device' }).waitFor();
  await inspect('Finished export');
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
}

async function visitProjectScreens(page: Page, inspect: Inspect) {
  await inspectBehind(page, inspect, 'Log attempt', 'Fell');
  await page.getByText('Logged: fell').waitFor();
  await inspect('Toast');
  await inspectBehind(page, inspect, /^Sent \d+ attempts/, /^Fell at move 9 /);
  await inspect('Edit attempt');
  await inspectBehind(page, inspect, /^Day: /, 'Close');
  await inspectBehind(page, inspect, /^Beta: /, 'Close');
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await inspectBehind(page, inspect, /^Rack: Where/, 'Back');
  await inspectBehind(page, inspect, /^Test me: Where/, /^Crux/);
  await inspectBehind(page, inspect, 'Show', 'Continue');
  while (await page.getByRole('button', { name: 'Show' }).isVisible()) {
    await tapControl(page, 'Show');
    await tapControl(page, 'Continue');
  }
  await inspect('Test result');
  await tapControl(page, 'Back');
}

async function visitClimbList(page: Page, inspect: Inspect) {
  await inspect('List');
  await page.getByLabel('Search climbs').fill('No such climb');
  await page.getByText('No climbs found').waitFor();
  await inspect('No matches');
  await tapControl(page, 'Clear search');
  await inspectBehind(page, inspect, 'Filter', 'Close');
  await inspectBehind(page, inspect, /^Sort: /, 'Close');
  await tapControl(page, 'Settings');
  await tapControl(page, /^Back up all climbs/);
  await page.getByText('Backup finished').waitFor();
  await inspect('Backup finished');
  await tapControl(page, 'Done');
  await tapControl(page, 'Back');
  await page.getByText('Pink Tooth').click({ delay: 1000 });
  await page.getByRole('dialog').waitFor();
  await inspect('Card menu');
  await tapControl(page, 'Delete');
  await inspect('Delete climb');
}

async function visitFailedStart(page: Page, inspect: Inspect) {
  await page.route(/sqlite.*\.wasm/, (route) => route.abort());
  await page.goto(new URL('/', page.url()).href);
  await page.getByText('Your climbs could not be opened').waitFor();
  await inspect('Failed start');
}

/** From an empty preview: every screen when empty, then on the sample route with the longest names. */
export async function visitScreens(page: Page, inspect: Inspect) {
  await visitEmptyStates(page, inspect);
  await page.goto(new URL('/?sample', page.url()).href);
  await visitVideoScreens(page, inspect);
  await visitAnalysisScreens(page, inspect);
  await visitFoundHolds(page, inspect);
  await tapControl(page, /^Blue Streak/);
  for (const visit of [
    visitClimbDetail,
    visitWallEditor,
    visitBetaEditor,
    visitPlayback,
    visitProjectScreens,
    visitImportScreens,
    visitClimbList,
    visitFailedStart,
  ]) {
    await visit(page, inspect);
  }
}
