/** How long JavaScript runs before touches and rendering get a turn. */
const SLICE_MILLISECONDS = 30;

/** Options of a long task. `fraction` is 0 to 1. */
export interface TaskOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export const throwIfAborted = (signal: AbortSignal | undefined): void => {
  if (signal?.aborted) {
    throw new Error('The task was aborted.');
  }
};

export type ForEachInSlices = <TItem>(
  items: readonly TItem[],
  visitItem: (item: TItem, index: number) => void,
) => Promise<void>;

/** Returns a `forEach` that yields to the event loop and rejects once aborted. */
export const createSlicedForEach = (signal?: AbortSignal): ForEachInSlices => {
  let sliceStartTime = Date.now();
  return async (items, visitItem) => {
    let index = 0;
    for (const item of items) {
      if (Date.now() - sliceStartTime > SLICE_MILLISECONDS) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        throwIfAborted(signal);
        sliceStartTime = Date.now();
      }
      visitItem(item, index);
      index += 1;
    }
  };
};
