import QuickLRU from 'quick-lru';

const MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** Remembers answers, and shares one that is still on its way. A failure is forgotten. */
export function createAnswerCache<T>(maxSize: number) {
  const answers = new QuickLRU<string, Promise<T>>({ maxSize, maxAge: MAX_AGE_MS });

  return (key: string, ask: () => Promise<T>): Promise<T> => {
    const held = answers.get(key);
    if (held) return held;
    const answer = ask().catch((error: unknown) => {
      answers.delete(key);
      throw error;
    });
    answers.set(key, answer);
    return answer;
  };
}
