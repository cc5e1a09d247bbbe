import { addFullClimb } from '@test/support/betaFiles';
import { createJpeg } from '@test/support/testDevice';

/** Stores the climb "Roof". */
export function seedClimb(device) {
  return addFullClimb(device, { name: 'Roof' });
}

export function stubPhotoPicker(device) {
  device.setPickedMedia(createJpeg({ width: 40, height: 40 }));
}
