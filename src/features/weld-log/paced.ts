import { pacer, type Watch } from '@/domain/pace';
import type { Pause } from '@/domain/slices';

export function paced({ signal, onProgress }: Watch): Pause {
  let reached = 0;
  const pause = pacer(signal, () => onProgress?.(reached));
  return (fraction) => {
    reached = Math.max(reached, fraction);
    return pause();
  };
}
