/** Lets the screen draw between batches of `elements`, and stops early once `signal` aborts. */
export async function processInBatches<Element>(
  elements: readonly Element[],
  { batchSize, signal }: { batchSize: number; signal?: AbortSignal },
  processBatch: (batch: Element[], endIndex: number) => Promise<void> | void,
): Promise<void> {
  for (let index = 0; index < elements.length; index += batchSize) {
    if (index > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    if (signal?.aborted) {
      return;
    }
    const batch = elements.slice(index, index + batchSize);
    await processBatch(batch, index + batch.length);
  }
}
