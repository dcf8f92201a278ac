import { validate } from '@/domain/forms/fields';
import { brandingInput, type BrandingInput } from '@/domain/reports/branding-input';
import { Refusal } from '@/lib/failures';

import { isPro } from '../../queries/subscription/free-limits';
import { branding } from '../../schema';
import type { Store } from '../../store';

/** The logo's file is staged already. */
export async function saveBranding(store: Store, input: BrandingInput): Promise<void> {
  const fields = validate(brandingInput, input);
  await store.write(async (db) => {
    if (!(await isPro(db))) throw new Refusal('Report branding needs a subscription.');
    await db.update(branding).set(fields);
  });
}
