/** The wait before another try: doubling up to a ceiling, and spread so that a crowd does not return at once. */
export const backoff = (failures: number, firstMs: number, longestMs: number): number =>
  Math.min(longestMs, firstMs * 2 ** Math.min(failures, 30)) * (0.5 + Math.random() / 2);
