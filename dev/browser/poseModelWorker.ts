import { loadLiteRt } from '@litertjs/core';
import ModuleFactory from '@litertjs/core/wasm/litert_wasm_compat_internal.js';

import type { RunModel } from '@/services/PoseModel';

import { loadLiteRtModel } from '../loadLiteRtModel';

export interface ModelRequest {
  wasmUrl: string;
  modelUrl: string;
  input: Float32Array<ArrayBuffer>;
}

let pendingModel: Promise<RunModel> | undefined;

async function loadModel({ wasmUrl, modelUrl }: ModelRequest): Promise<RunModel> {
  // LiteRT.js runs a script that defines these globals. Metro has bundled it, so this one is empty.
  Object.assign(self, {
    ModuleFactory,
    Module: { locateFile: () => wasmUrl, printErr: console.info },
  });
  await loadLiteRt('data:text/javascript,//.js');
  return loadLiteRtModel(modelUrl);
}

self.onmessage = ({ data: request }: MessageEvent<ModelRequest>) => {
  pendingModel ??= loadModel(request);
  pendingModel
    .then(async (runModel) => self.postMessage(await runModel(request.input)))
    .catch(reportError);
};
