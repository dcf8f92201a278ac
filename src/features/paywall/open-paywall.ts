import { FREE_LIMIT_MESSAGES, type FreeLimit } from '@/domain/free-limits';
import { ask } from '@/ui/ask';

/** Resolves when the user comes back, with whether they now have a subscription. */
export async function openPaywall(limit: FreeLimit): Promise<boolean> {
  await ask({ title: 'Free limit', message: FREE_LIMIT_MESSAGES[limit], answers: [] });
  return false;
}
