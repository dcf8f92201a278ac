import type { Stacking } from './types';

export const STACKING: Stacking = { screenOptions: { headerShown: false } };
