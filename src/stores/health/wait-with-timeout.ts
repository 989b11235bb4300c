/** Settles like `promise`, or resolves to undefined once `timeoutMs` passes or `signal` aborts. */
export async function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Result | undefined> {
  let stopWaiting = (): void => undefined;
  const interruption = new Promise<undefined>((resolve) => {
    stopWaiting = () => resolve(undefined);
  });
  const timer = setTimeout(stopWaiting, timeoutMs);
  signal.addEventListener('abort', stopWaiting);
  if (signal.aborted) stopWaiting();
  try {
    return await Promise.race([promise, interruption]);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', stopWaiting);
  }
}
