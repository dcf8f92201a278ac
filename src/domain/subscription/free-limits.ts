import { Refusal } from '@/lib/failures';

/** Drawings and welds count per project. The sample project and its inspector do not count. */
export const FREE_LIMITS = { projects: 1, drawings: 2, welds: 25, inspectors: 1 } as const;

/** What the sample comes with. Only what is added to it counts, so its isometric can be pinned. */
export const SAMPLE_HOLDS = { drawings: 2, welds: 20 } as const;

export type FreeLimit = keyof typeof FREE_LIMITS;

export const FREE_LIMIT_MESSAGES: Record<FreeLimit, string> = {
  projects: `The free version holds ${FREE_LIMITS.projects} project.`,
  drawings: `The free version holds ${FREE_LIMITS.drawings} drawings in a project.`,
  welds: `The free version holds ${FREE_LIMITS.welds} welds in a project.`,
  inspectors: `The free version holds ${FREE_LIMITS.inspectors} inspector profile.`,
};

export class FreeLimitReached extends Refusal {
  constructor(readonly limit: FreeLimit) {
    super(FREE_LIMIT_MESSAGES[limit]);
  }
}

export function fitsFreeLimit(limit: FreeLimit, existing: number, adding: number): boolean {
  return existing + adding <= FREE_LIMITS[limit];
}
