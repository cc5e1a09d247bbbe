import { loadAndCompile, Tensor } from '@litertjs/core';

import type { RunModel } from '@/services/PoseModel';

/** Call `loadLiteRt` first. */
export async function loadLiteRtModel(source: Uint8Array | string): Promise<RunModel> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();
  return async (input) => {
    const inputTensor = new Tensor(input, shape);
    const outputTensors = await model.run([inputTensor]);
    const outputs = outputTensors.map((tensor) => new Float32Array(tensor.toTypedArray()));
    for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
    return outputs;
  };
}
