export interface TaskProgress {
  completedCount: number;
  totalCount: number;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?(progress: TaskProgress): void;
}

export class TaskAbortedError extends Error {}

/** Processes `items` one at a time. Rejects before the next item once `signal` is aborted. */
export async function processItems<Item>(
  items: Item[],
  { signal, onProgress }: TaskOptions,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const totalCount = items.length;
  onProgress?.({ completedCount: 0, totalCount });
  for (const [index, item] of items.entries()) {
    // React Native's `AbortSignal` has no `throwIfAborted`.
    if (signal?.aborted)
      throw new TaskAbortedError(`signal was aborted at item ${index} of ${totalCount}`);
    await processItem(item);
    onProgress?.({ completedCount: index + 1, totalCount });
  }
}
