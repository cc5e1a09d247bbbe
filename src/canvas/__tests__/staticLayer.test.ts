import { Skia } from '@shopify/react-native-skia';

import { buildClimb, buildHold } from '@test/support/builders';
import { createTestDevice } from '@test/support/testDevice';

import { buildAnnotationShapes } from '../shapes/annotationShapes';
import { recordStaticLayer } from '../staticLayer';

test('deleting the first of 300 holds records one chunk and the layer again', async () => {
  const drawing = await (await createTestDevice()).services.loadDrawingContext();
  const holds = Array.from({ length: 300 }, () => buildHold());
  recordStaticLayer(drawing, buildAnnotationShapes(buildClimb({ holds }), 1));
  const createRecorder = jest.spyOn(Skia, 'PictureRecorder');

  recordStaticLayer(drawing, buildAnnotationShapes(buildClimb({ holds: holds.slice(1) }), 1));

  expect(createRecorder).toHaveBeenCalledTimes(2);
});
