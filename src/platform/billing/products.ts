import { PLANS, type Plan } from '@/domain/subscription/entitlement';

/** The same in both stores. Two products, because Play cannot say which base plan was bought. */
export const PRODUCT_IDS: Record<Plan, string> = { monthly: 'pro_monthly', yearly: 'pro_yearly' };

export function planOf(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
