import { createTaskQueue } from '@/domain/taskQueue';

/** Takes the input tensor and returns the output tensors, which are valid until the next call. */
export type RunModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** A runtime for the pose landmark model of `@mediapipe/pose`. */
export interface PoseModel {
  runModel: RunModel;
}

/** Loads the model on first use, and runs one call at a time. A failed load is tried again. */
export function createLazyPoseModel(loadModel: () => Promise<RunModel>): PoseModel {
  const enqueueTask = createTaskQueue();
  let runLoadedModel: RunModel | undefined;
  return {
    runModel: (input) =>
      enqueueTask(async () => {
        runLoadedModel ??= await loadModel();
        return runLoadedModel(input);
      }),
  };
}
