import { useState } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStagedFiles } from '@/app-kit/files/use-staged-files';
import { useStore } from '@/app-kit/queries/store-context';
import { requireInspector } from '@/data/queries/projects/inspectors';
import type { Id, Inspector, StatusLabel } from '@/domain/records';
import {
  FULL_REPORT,
  presetOf,
  type BuilderKind,
  type ReportChoices,
  type ReportFormat,
} from '@/domain/reports/report';
import type { CalendarDate } from '@/lib/dates';

import { captureSignature } from '../signatures/capture-signature';

export type Signing = 'saved' | 'here' | 'none';

type Changes = Partial<Omit<ReportChoices, 'signature'>>;

export interface Choosing {
  choices: ReportChoices;
  change(some: Changes): void;
  /** Until the user alters it, a Daily is of today, and Open items follows the statuses' switches. */
  setKind(kind: BuilderKind): void;
  /** Whether a draft made with those choices is the report that the user has asked for. */
  agreesWith(draft: ReportChoices): boolean;
  signing: Signing;
  /** `here` opens the pad, and changes nothing if the user backs out of it. */
  setSigning(signing: Signing): void;
}

interface Defaults {
  inspector: Inspector;
  today: CalendarDate;
  statuses: readonly StatusLabel[];
  format?: ReportFormat;
}

export type ChoosingFor = (defaults: Defaults) => Choosing;

/**
 * Keeps the user's changes in the builder, and returns a function that merges them over the
 * defaults. The signature in `choices` is always the one that the builder shows.
 */
export function useReportChoices(projectId: Id, firstKind?: BuilderKind): ChoosingFor {
  const store = useStore();
  const hold = useStagedFiles();
  const [changes, setChanges] = useState<Changes>({});
  const [kind, setKind] = useState(firstKind);
  // By inspector, so that one person's choice is never taken for another's.
  const [wantedBy, setWantedBy] = useState<Record<Id, Signing>>({});
  const [drawn, setDrawn] = useState<ReportChoices['signature']>(null);

  const sign = useAction(async (signing: Signing, shown: Inspector) => {
    const { id } =
      signing === 'here' ? await store.read((db) => requireInspector(db, projectId)) : shown;
    if (signing === 'here') {
      const path = await captureSignature();
      if (!path) return;
      hold(path);
      setDrawn({ path, inspectorId: id });
    }
    setWantedBy({ [id]: signing });
  });

  return ({ inspector, today, statuses, format }) => {
    const { id, signaturePath } = inspector;
    const wanted = wantedBy[id];
    const signature = {
      saved: signaturePath ? { path: signaturePath, inspectorId: id } : null,
      here: drawn?.inspectorId === id ? drawn : null,
      none: null,
    }[wanted ?? 'saved'];
    // Only explicit choices, so that a draft from before a restart is not compared with the
    // defaults.
    const chosen: Partial<ReportChoices> = {
      ...(kind && { preset: presetOf(kind, today, statuses) }),
      ...changes,
      // A Daily has no such switch, and must not follow one that was set for another kind.
      ...(kind === 'daily' && { hasHistory: true }),
      ...(wanted && { signature }),
    };
    return {
      choices: { ...FULL_REPORT, ...format, ...chosen, signature },
      setKind(next) {
        setKind(next);
        setChanges(({ preset, ...others }) => others);
      },
      agreesWith: (draft) =>
        (draft.signature !== null || signature === null) &&
        JSON.stringify({ ...draft, ...chosen }) === JSON.stringify(draft),
      change: (some) => setChanges((current) => ({ ...current, ...some })),
      signing: signature ? (wanted ?? 'saved') : 'none',
      setSigning: (signing) => sign(signing, inspector),
    };
  };
}
