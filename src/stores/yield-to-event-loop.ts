/** Lets rendering and touch handling run between the batches of a long operation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
