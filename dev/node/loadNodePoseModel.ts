import { readFileSync } from 'node:fs';
import path from 'node:path';
import { debuglog } from 'node:util';
import { compileFunction } from 'node:vm';

import { loadLiteRt } from '@litertjs/core';

import type { RunModel } from '@/services/PoseModel';

import { loadLiteRtModel } from '../loadLiteRtModel';

/** Prints only with NODE_DEBUG=litert. */
const logDebug = debuglog('litert');

/** Evaluates the Emscripten loader as CommonJS, although its package declares ES modules. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}; globalThis.ModuleFactory = ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__filename', '__dirname']);
  runScript(require, scriptPath, path.dirname(scriptPath));
}

export async function loadNodePoseModel(): Promise<RunModel> {
  // LiteRT.js expects the globals of a web worker.
  Object.assign(globalThis, { self: globalThis, importScripts, Module: { printErr: logDebug } });
  // It always warns that Node has no WebGPU.
  const { warn } = console;
  console.warn = logDebug;
  try {
    await loadLiteRt(path.join(require.resolve('@litertjs/core'), '../../wasm'));
  } finally {
    console.warn = warn;
  }
  return loadLiteRtModel(
    readFileSync(require.resolve('@mediapipe/pose/pose_landmark_heavy.tflite')),
  );
}
