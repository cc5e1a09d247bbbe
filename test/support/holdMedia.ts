import { screen } from '@testing-library/react-native';

import { buildClimb, buildHold } from './builders';
import { pressControl, startAppWithClimb } from './renderApp';
import { createJpeg, type TestDevice } from './testDevice';
import { layOutWall, tapWall } from './wall';

/** Opens Climb Detail for "Roof", which has one hold. */
export function startAppWithHold() {
  return startAppWithClimb(buildClimb({ name: 'Roof', holds: [buildHold({ x: 0.5, y: 0.5 })] }));
}

/** From Climb Detail to the Media tab of that hold's sheet. */
export async function openHoldMedia() {
  await pressControl('Edit Wall');
  await layOutWall();
  await pressControl('Select', 'radio');
  await tapWall(0.5, 0.5);
  await pressControl('Media', 'tab');
}

export async function addCloseUp(device: TestDevice) {
  device.setPickedMedia(createJpeg());
  await pressControl('Library');
  await screen.findByRole('button', { name: 'Open Close-up 1' });
}

export async function addVoiceNote() {
  await pressControl('Record');
  await pressControl('Stop');
  await screen.findByRole('button', { name: /^Play Voice note 1/, disabled: false });
}
