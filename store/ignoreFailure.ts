/** Awaits a task whose failure is reported elsewhere or repaired at launch. */
export const ignoreFailure = async (task: Promise<unknown>): Promise<void> => {
  await Promise.allSettled([task]);
};
