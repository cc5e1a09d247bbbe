export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in the order of the calls. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    // The previous task's rejection goes to its own caller and must not block this one.
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
