import { router, useLocalSearchParams } from 'expo-router';

import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { getWelderRegister } from '@/data/queries/welders/welder-register';
import type { Id } from '@/domain/records';
import { withStamp, type RegisteredWelder, type WelderRegister } from '@/domain/welders/register';

/** The stamp goes in the query, since it may hold a slash. */
export function openWelder(projectId: Id, stamp: string, screen: 'show' | 'edit' | 'merge'): void {
  router.navigate({ pathname: `/projects/${projectId}/welders/${screen}`, params: { stamp } });
}

interface WelderOfRoute {
  projectId: Id;
  register: WelderRegister | undefined;
  /** Undefined while it is being read, null when the stamp is not in the register. */
  welder: RegisteredWelder | null | undefined;
}

export function useWelderOfRoute(): WelderOfRoute {
  const { projectId, stamp = '' } = useLocalSearchParams<{ projectId: Id; stamp?: string }>();
  const register = useRead(getWelderRegister, projectId, useToday());
  return { projectId, register, welder: register && (withStamp(register.welders, stamp) ?? null) };
}
