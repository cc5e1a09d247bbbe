import type { SkPicture } from '@shopify/react-native-skia';

import type { DrawingContext } from '@/services/DrawingContext';

import { drawShapes } from './drawShapes';
import { recordPicture } from './recordPicture';
import type { Shape } from '../shapes/types';

export function recordShapes(drawing: DrawingContext, shapes: Shape[]): SkPicture {
  'worklet';
  return recordPicture(drawing, (canvas) => drawShapes(canvas, drawing, shapes));
}
