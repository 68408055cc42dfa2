export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejected task does not stop later ones. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
