import { strFromU8 } from 'fflate';

import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildHold,
  buildMediaItem,
  buildMove,
} from '@test/support/builders';

import { omitVideos } from '../rules/outgoingClimb';
import { serializeManifest } from '../rules/serializeManifest';

const video = buildMediaItem({ ownerType: 'climb', ownerId: 'climb', kind: 'video' });
const move = buildMove({
  needsReview: true,
  videoTimeMs: 1500,
  videoRect: { x: 0, y: 0, width: 1, height: 1 },
});
const climb = buildClimb({
  isArchived: true,
  holds: [{ ...buildHold({ type: null }), unlistedField: 1 }],
  betas: [buildBeta({ moves: [move], videoId: video.id })],
  media: [video],
  attempts: [buildAttempt()],
});

test.each(['isArchived', 'needsReview', 'attempts', 'mediaDirectory', 'unlistedField'])(
  'a shared manifest has no %s',
  (fieldName) => {
    expect(strFromU8(serializeManifest(climb, 'share'))).not.toContain(fieldName);
  },
);

test('a manifest without videos has no video field', () => {
  expect(strFromU8(serializeManifest(omitVideos(climb), 'share'))).not.toContain('video');
});

test('a hold with no type is written as a jug with isTypeUnknown', () => {
  const { holds } = JSON.parse(strFromU8(serializeManifest(climb, 'share')));

  expect(holds).toMatchObject([{ type: 'jug', isTypeUnknown: true }]);
});
