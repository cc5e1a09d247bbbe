import poseModelFile from '@mediapipe/pose/pose_landmark_heavy.tflite';
import { Asset } from 'expo-asset';

/** In an Android release build, the runtime can read only a local copy of the asset. */
export async function getPoseModelUri(): Promise<string> {
  const asset = await Asset.fromModule(poseModelFile).downloadAsync();
  return asset.localUri ?? asset.uri;
}
