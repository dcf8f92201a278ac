/** On first use, so that launch loads no zip code. */
export const loadBackupCode = (): Promise<typeof import('@/jobs/backup')> =>
  import('@/jobs/backup');
