import { drawCrag } from './drawCrag';
import type { SampleClimb, SampleMove } from './sampleTypes';

const LOWER_MOVES: SampleMove[] = [
  { LH: 'left3', RH: 'right3', LF: 'left1', RF: 'right1', sectionName: 'To the rest' },
  { LF: 'left2' },
  { LH: 'left4' },
  { RF: 'right2', clip: 'bolt1' },
  { RH: 'right4', technique: 'gaston' },
  { LF: 'left3' },
  { LH: 'left5', technique: 'lockOff' },
  { RF: 'right3' },
  { RH: 'right5', clip: 'bolt2' },
  { LF: 'left4' },
  { LH: 'left6' },
  { RF: 'right4', technique: 'rest', note: 'Shake out both arms.' },
];

const UPPER_MOVES: SampleMove[] = [
  { LF: 'left6', sectionName: 'Headwall' },
  { RF: 'right6' },
  { LH: 'left8', clip: 'cam' },
  { LF: 'left7' },
  { RH: 'right8' },
  { RF: 'right7', technique: 'rockOver' },
  { LH: 'left9' },
  { LF: 'left8' },
  { RH: 'right9' },
  { RF: 'right8', clip: 'anchor' },
];

export const SAMPLE_ROUTE: SampleClimb = {
  id: '0b6f3c52-6f0e-4c57-9d41-5a1e8c7b2d02',
  details: {
    name: 'Blue Streak',
    discipline: 'sport',
    grade: '7a+',
    location: 'Upper tier',
    approachNotes: '20 minutes up the scree path, then left at the cairn.',
    conditionsNotes: 'In shade from 2 pm. The pocket seeps for two days after rain.',
  },
  photoSize: { width: 1100, height: 2000 },
  drawWall: drawCrag,
  holds: {
    left1: { type: 'foothold', x: 0.37, y: 0.93, size: 0.02 },
    right1: { type: 'foothold', x: 0.5, y: 0.9, size: 0.02 },
    left2: { type: 'foothold', x: 0.38, y: 0.85, size: 0.02 },
    right2: { type: 'edge', x: 0.54, y: 0.81, size: 0.024 },
    left3: { type: 'jug', x: 0.4, y: 0.75, size: 0.03, role: 'start' },
    right3: { type: 'edge', x: 0.53, y: 0.71, size: 0.026 },
    left4: { type: 'crimp', x: 0.43, y: 0.66, size: 0.024 },
    right4: { type: 'sidepull', x: 0.6, y: 0.61, size: 0.028 },
    left5: { type: 'edge', x: 0.46, y: 0.57, size: 0.026 },
    right5: { type: 'pinch', x: 0.62, y: 0.52, size: 0.026 },
    left6: { type: 'jug', x: 0.48, y: 0.47, size: 0.034, label: 'rest' },
    right6: { type: 'pocket', x: 0.61, y: 0.42, size: 0.022 },
    left7: { type: 'crimp', x: 0.44, y: 0.37, size: 0.022 },
    right7: { type: 'sloper', x: 0.57, y: 0.32, size: 0.032 },
    left8: { type: 'undercling', x: 0.41, y: 0.27, size: 0.028 },
    right8: { type: 'edge', x: 0.54, y: 0.22, size: 0.026 },
    left9: { type: 'jug', x: 0.42, y: 0.15, size: 0.03 },
    right9: { type: 'jug', x: 0.53, y: 0.11, size: 0.03, role: 'finish' },
  },
  protection: {
    bolt1: { kind: 'bolt', x: 0.64, y: 0.69, note: '' },
    bolt2: { kind: 'bolt', x: 0.37, y: 0.53, note: '' },
    bolt3: { kind: 'bolt', x: 0.68, y: 0.36, note: 'long draw' },
    cam: { kind: 'cam', x: 0.32, y: 0.25, note: '0.5 purple' },
    anchor: { kind: 'anchor', x: 0.63, y: 0.09, note: '' },
  },
  labels: [{ text: 'Crux', x: 0.28, y: 0.39, fontSize: 55 }],
  betas: [
    {
      name: 'Pocket beta',
      moves: [
        ...LOWER_MOVES,
        { RH: 'right6', sectionName: 'Crux', note: 'Middle two fingers.' },
        { LF: 'left5', technique: 'dropKnee' },
        { LH: 'left7', technique: 'deadpoint' },
        { RF: 'right5', clip: 'bolt3' },
        { RH: 'right7' },
        ...UPPER_MOVES,
      ],
      attempts: [8, 14, 14, 16, 21, null],
    },
    {
      name: 'Skip the pocket',
      moves: [
        ...LOWER_MOVES,
        { LF: 'left5', sectionName: 'Crux' },
        { LH: 'left7', technique: 'bump' },
        { RF: 'right5', technique: 'heelHook' },
        { RH: 'right7', technique: 'dyno', clip: 'bolt3' },
        ...UPPER_MOVES,
      ],
      attempts: [15, 15, 13],
    },
  ],
};
