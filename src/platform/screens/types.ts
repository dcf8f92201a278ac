import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

export type Stacking = Pick<ComponentProps<typeof Stack>, 'screenOptions' | 'screenLayout'>;
