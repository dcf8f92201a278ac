import { pacer } from '@/domain/pace';
import type { Pause } from '@/exchange/weld-log/table';

export function paced(signal: AbortSignal | undefined, show: (fraction: number) => void): Pause {
  let reached = 0;
  const pause = pacer(signal, () => show(reached));
  return (fraction) => {
    reached = fraction;
    return pause();
  };
}
