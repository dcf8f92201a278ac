import { splitProgress, type Progress } from '@/lib/progress';

/**
 * A job names its steps here, in order, each with its rough share of the time. The layers below are
 * handed one step's `Progress`, and only count their own items.
 */
export function stepsOf<Name extends string>(
  progress: Progress,
  weights: Record<Name, number>,
): Record<Name, Progress> {
  const steps = splitProgress(progress, Object.keys(weights) as Name[], (name) => weights[name]);
  return Object.fromEntries(steps) as Record<Name, Progress>;
}
