/** Converts a fraction to a percentage clamped to 0..100. NaN, as from 0 / 0, gives 0. */
export function toPercent(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100 || 0));
}
