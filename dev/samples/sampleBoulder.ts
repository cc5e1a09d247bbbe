import { drawGymWall } from './drawGymWall';
import type { SampleClimb, SampleMove } from './sampleTypes';

const OPENING_MOVES: SampleMove[] = [
  { LH: 'start', RH: 'start', LF: 'leftChip', RF: 'rightChip', note: 'Straight arms, hips low.' },
  { RH: 'edge' },
  { RF: 'highChip', technique: 'dropKnee' },
  { LH: 'tooth' },
  { LF: 'sideChip' },
  { RH: 'pinch', technique: 'deadpoint', note: 'Thumb on the screw hole.' },
  { LF: 'start', technique: 'rockOver' },
];

export const SAMPLE_BOULDER: SampleClimb = {
  id: '0b6f3c52-6f0e-4c57-9d41-5a1e8c7b2d01',
  details: {
    name: 'Pink Tooth',
    discipline: 'boulder',
    grade: 'V4',
    location: 'The cave',
    approachNotes: 'Back wall, left of the slab.',
    conditionsNotes: 'Brush the sloper first.',
    skeletonScale: 0.9,
  },
  photoSize: { width: 1200, height: 1600 },
  drawWall: drawGymWall,
  holds: {
    leftChip: { type: 'foothold', x: 0.28, y: 0.88, size: 0.026 },
    rightChip: { type: 'foothold', x: 0.5, y: 0.87, size: 0.026 },
    highChip: { type: 'foothold', x: 0.6, y: 0.76, size: 0.026 },
    sideChip: { type: 'foothold', x: 0.34, y: 0.73, size: 0.026 },
    start: { type: 'jug', x: 0.39, y: 0.61, size: 0.05, role: 'start' },
    edge: { type: 'edge', x: 0.57, y: 0.53, size: 0.042 },
    tooth: { type: 'crimp', x: 0.41, y: 0.46, size: 0.036, label: 'the tooth' },
    pinch: { type: 'pinch', x: 0.64, y: 0.38, size: 0.044 },
    sloper: { type: 'sloper', x: 0.46, y: 0.28, size: 0.056 },
    sidepull: { type: 'sidepull', x: 0.72, y: 0.22, size: 0.042 },
    top: { type: 'jug', x: 0.57, y: 0.12, size: 0.054, role: 'finish' },
  },
  protection: {},
  labels: [{ text: 'Crux', x: 0.3, y: 0.27, fontSize: 45 }],
  hasVideos: true,
  betas: [
    {
      name: 'Static',
      moves: [
        ...OPENING_MOVES,
        { RF: null, technique: 'flag' },
        { LH: 'sloper', technique: 'lockOff' },
        { RF: 'edge' },
        { RH: 'sidepull' },
        { LF: 'tooth', technique: 'heelHook' },
        { LH: 'top' },
        { RH: 'top', technique: 'match' },
      ],
    },
    {
      name: 'Dyno finish',
      moves: [
        ...OPENING_MOVES,
        { RF: 'edge' },
        { LH: 'sloper' },
        { RH: 'top', LF: null, RF: null, technique: 'dyno', note: 'One pump, then go.' },
        { LH: 'top', technique: 'match' },
      ],
    },
  ],
};
