const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential backoff in milliseconds, with jitter so that clients do not retry together. */
export function getRetryDelay(previousFailureCount: number): number {
  const upperBoundMs = Math.min(
    INITIAL_DELAY_MS * 2 ** previousFailureCount,
    MAX_DELAY_MS,
  );
  return upperBoundMs * (0.5 + Math.random() / 2);
}
