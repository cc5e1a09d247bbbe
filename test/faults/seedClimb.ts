import { addFullClimb } from '@test/support/betaFiles';
import { createJpeg } from '@test/support/testDevice';

/** Stores the climb "Roof", and makes the pickers return a photo. */
export async function seedClimb(device) {
  await addFullClimb(device, { name: 'Roof' });
  device.setPickedMedia(createJpeg({ width: 40, height: 40 }));
}
