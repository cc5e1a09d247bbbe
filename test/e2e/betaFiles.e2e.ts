import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chooseFile, openPreview, tapControl } from './support/preview';
import { readDownload, shareClimbFile } from './support/shareClimbFile';

test('a shared climb imports in another browser and plays back', async (testContext) => {
  const sender = await openPreview(testContext, '/?sample');
  await tapControl(sender, /Boulder, V4/);
  const file = await shareClimbFile(sender);

  const recipient = await openPreview(testContext);
  await chooseFile(recipient, 'Import a .beta file', 'button', file);
  await recipient.getByText(/^2 betas · /).waitFor();
  await tapControl(recipient, 'Import');
  await recipient
    .getByRole('button', { name: /^Play / })
    .first()
    .tap();
  await recipient.getByText(/Move 1 of/).waitFor();

  assert.match(file.name, /\.beta$/);
  assert.equal(await recipient.getByText('The wall photo is missing').count(), 0);
});

test('a backup restores every climb in another browser', async (testContext) => {
  const oldPhone = await openPreview(testContext, '/?sample');
  const downloads = [];
  const lastDownload = oldPhone.waitForEvent(
    'download',
    (download) => downloads.push(download) === 2,
  );
  await tapControl(oldPhone, 'Settings');
  await tapControl(oldPhone, /^Back up all climbs/);
  await lastDownload;
  const files = await Promise.all(downloads.map(readDownload));

  const newPhone = await openPreview(testContext);
  await chooseFile(newPhone, 'Import a .beta file', 'button', files);
  await newPhone.getByText('2 added').waitFor();
  await tapControl(newPhone, 'Done');
  await newPhone.getByRole('button', { name: /Sport, 7a\+/ }).waitFor();

  assert.equal(await newPhone.getByText('2 betas').count(), 2);
});
