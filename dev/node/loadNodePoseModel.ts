import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { loadLiteRt } from '@litertjs/core';

import type { RunModel } from '@/services/PoseModel';

import { loadLiteRtModel } from '../loadLiteRtModel';

/** Evaluates the Emscripten loader as CommonJS, although its package declares ES modules. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}; globalThis.ModuleFactory = ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__filename', '__dirname']);
  runScript(require, scriptPath, path.dirname(scriptPath));
}

export async function loadNodePoseModel(): Promise<RunModel> {
  // LiteRT.js expects the globals of a web worker.
  Object.assign(globalThis, { self: globalThis, importScripts });
  await loadLiteRt(path.join(require.resolve('@litertjs/core'), '../../wasm'));
  return loadLiteRtModel(
    readFileSync(require.resolve('@mediapipe/pose/pose_landmark_heavy.tflite')),
  );
}
