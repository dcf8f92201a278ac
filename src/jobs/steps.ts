import { splitProgress, type Progress } from '@/lib/progress';

/**
 * Splits a job's progress into named steps, in order, each weighted by its rough share of the time.
 * Lower layers get one step's `Progress`, and only count their own items.
 */
export function stepsOf<Name extends string>(
  progress: Progress,
  weights: Record<Name, number>,
): Record<Name, Progress> {
  const steps = splitProgress(progress, Object.keys(weights) as Name[], (name) => weights[name]);
  return Object.fromEntries(steps) as Record<Name, Progress>;
}
