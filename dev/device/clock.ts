let lastTimestampMs = 0;

/** Strictly increasing, so that two changes within one millisecond get different timestamps. */
export function getTimestampMs(): number {
  lastTimestampMs = Math.max(Date.now(), lastTimestampMs + 1);
  return lastTimestampMs;
}
