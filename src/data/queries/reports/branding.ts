import type { Branding } from '@/domain/records';

import { branding } from '../../schema';
import type { Db } from '../../store';
import { isPro } from '../subscription/free-limits';

/** Null without a subscription. What was saved is kept, and comes back with the next one. */
export async function getBranding(db: Db): Promise<Branding | null> {
  if (!(await isPro(db))) return null;
  const { logoPath, companyName, footerText } = branding;
  return (await db.select({ logoPath, companyName, footerText }).from(branding).get()) ?? null;
}
