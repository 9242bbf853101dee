/** Starts `task` once every earlier task has settled, and returns its result. */
export type EnqueueTask = <TResult>(
  task: () => Promise<TResult>,
) => Promise<TResult>;

export const createTaskQueue = (): EnqueueTask => {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
};
