import { formatCount } from './formatCount';

export const photoAlignment = {
  wallPhoto: 'Wall photo',
  replacePhoto: 'Replace Photo',
  sheetMessage: 'Holds and moves stay on the rock.',
  cropAndRotate: 'Crop and rotate',
  alignTitle: 'Line Up the Photos',
  aligning: 'Lining up the photos…',
  aligned: 'The photos lined themselves up',
  alignedUncertainly: 'The photos may match like this',
  checkStep: 'Check that the marks sit on the rock',
  useTwoPoints: 'Use two points',
  notAligned: 'No match found. Line them up by hand.',
  oldPhoto: 'Old',
  newPhoto: 'New',
  oldPhotoStep: (title: string): string => `${title}: put the points on spots you recognise`,
  newPhotoStep: (title: string): string => `${title}: drag each point to the same spot`,
  anotherAngle: 'Taken from another angle?',
  apply: 'Apply',
  problems: {
    tooClose: 'Move the points further apart.',
    collinear: 'Three points are almost in a line. Spread them out.',
    crossed: 'The points cross. Check that the numbers match.',
  },
  allOnPhoto: 'All marks land on the photo. Pinch to zoom.',
  outsidePhoto: (count: number): string =>
    `${formatCount(count, 'mark falls', 'marks fall')} outside and will move to the edge.`,
  clampedWarning: (count: number): string =>
    `${formatCount(count, 'mark was', 'marks were')} outside the photo and moved to its edge.`,
  cropTitle: 'Crop and Rotate',
  cropHint: 'Drag the box, its edges or its corners.',
  rotateLeft: 'Rotate left',
  rotateRight: 'Rotate right',
};
