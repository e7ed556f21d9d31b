/** React Native's signals have neither `reason` nor `throwIfAborted`. */
export const abortError = () => Object.assign(new Error('Cancelled'), { name: 'AbortError' });

export const isAbort = (error: unknown) => (error as Error | undefined)?.name === 'AbortError';

export function stopIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw abortError();
}
