/** React Native's signals have neither `reason` nor `throwIfAborted`. */
const abortError = () => Object.assign(new Error('Cancelled'), { name: 'AbortError' });

export const isAbort = (error: unknown) => (error as Error | undefined)?.name === 'AbortError';

export function stopIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw abortError();
}

/** Rejects the moment the signal is aborted, whether or not the work can be stopped. */
export function unlessAborted<T>(work: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(abortError());
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    void work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}

/** Runs a task that any of the signals cancels. It leaves no listener on them, so they may be long-lived. */
export async function withSignals<T>(
  signals: readonly (AbortSignal | undefined)[],
  task: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  signals.forEach(stopIfAborted);
  const joint = new AbortController();
  const cancel = () => joint.abort();
  for (const signal of signals) signal?.addEventListener('abort', cancel);
  try {
    return await unlessAborted(task(joint.signal), joint.signal);
  } finally {
    for (const signal of signals) signal?.removeEventListener('abort', cancel);
  }
}
