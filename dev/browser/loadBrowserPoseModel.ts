import liteRtWasm from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import { Asset } from 'expo-asset';

import { getPoseModelUri } from '@/services/device/poseModelAsset';
import type { RunModel } from '@/services/PoseModel';

import type { ModelRequest } from './poseModelWorker';

/** Runs the model in a worker, as a phone runs it off the JS thread. */
export async function loadBrowserPoseModel(): Promise<RunModel> {
  const worker = new Worker(new URL('./poseModelWorker', window.location.href));
  const wasmUrl = new URL(Asset.fromModule(liteRtWasm).uri, location.href).href;
  const modelUrl = new URL(await getPoseModelUri(), location.href).href;
  return (input) =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({ data }) => resolve(data);
      worker.onerror = ({ message }) => reject(new Error(`The pose model failed: ${message}`));
      worker.postMessage({ wasmUrl, modelUrl, input } satisfies ModelRequest);
    });
}
