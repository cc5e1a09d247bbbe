import { TurboModuleRegistry } from 'react-native';

import { createLazyPoseModel, type PoseModel, type RunModel } from '../PoseModel';

async function loadModel(): Promise<RunModel> {
  const { loadTensorflowModel } = await import('react-native-fast-tflite');
  const { getPoseModelUri } = await import('./poseModelAsset');
  const model = await loadTensorflowModel({ url: await getPoseModelUri() }, []);
  return async (input) =>
    (await model.run([input.buffer])).map((buffer) => new Float32Array(buffer));
}

/** Null in Expo Go, which lacks the native module. Importing the library there is a fatal error. */
export function createDevicePoseModel(): PoseModel | null {
  return TurboModuleRegistry.get('NitroModules') ? createLazyPoseModel(loadModel) : null;
}
