import type { RegisteredDrawing } from '@/data/queries/drawings/drawings';
import type { WorkLeft } from '@/data/queries/overview/overview';
import type { FirstRejects } from '@/data/queries/sampling/first-rejects';
import type { Drawing, Id, StatusLabel } from '@/domain/records';
import { shortDrawingName } from '@/domain/records/wording';
import { shortfallText } from '@/domain/sampling/sampling-words';
import type { Shortfall } from '@/domain/sampling/shortfalls';
import { totalOf, type Tally } from '@/domain/statuses/tally';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import type { CalendarDate } from '@/lib/dates';

/** A count, and the filter that lists its welds. */
export interface CountLine {
  title: string;
  count: number;
  filter: WeldFilter;
  detail?: string;
  status?: StatusLabel;
  tally?: Tally;
  /** Leads to the queue of one of these drawings, in place of the list. */
  placeOn?: Drawing[];
  /** Leads to the sampling tally, in place of the list. */
  isShortfall?: boolean;
}

interface Counts {
  work: WorkLeft;
  today: CalendarDate;
  lines: StatusLabel[];
  drawings: RegisteredDrawing[];
  byDrawing: Record<Id, Tally>;
  byWelder: { welder: string; tally: Tally }[];
  firstRejects?: FirstRejects[];
  shortfalls?: Shortfall[] | null;
}

/** A repaired weld has left its reject's status, so the statuses alone would hide it. */
function rejectsText(all: readonly FirstRejects[], welder: string): string | undefined {
  const own = all.flatMap(({ welderKey, method, count }) =>
    welderKey === welder ? `${method}\u00a0${count}` : [],
  );
  return own.length > 0 ? `First-time rejects: ${own.join(', ')}` : undefined;
}

/** The number leads, since a set of isometrics may share one title. */
const titleUnder = ({ number, title }: Drawing): string | undefined => (number ? title : undefined);

/** Headings and their counts. Zero counts are left out. */
export function overviewLines({
  work,
  today,
  lines,
  drawings,
  byDrawing,
  byWelder,
  firstRejects = [],
  shortfalls,
}: Counts): (string | CountLine)[] {
  const onNoDrawing = byDrawing[''] ?? {};
  const sections: Record<string, CountLine[]> = {
    Sampling: (shortfalls ?? []).map((shortfall) => ({
      title: `${shortfall.method} still to pick`,
      detail: shortfallText(shortfall),
      count: shortfall.toPick,
      filter: {},
      isShortfall: true,
    })),
    Waiting: [
      ...work.awaiting.map(({ stage, count }) => ({
        title: `Awaiting ${stage}`,
        count,
        filter: { awaiting: stage },
      })),
      {
        title: 'Follow-ups overdue',
        count: work.overdue,
        filter: { followUp: { when: 'overdue', on: today } },
      },
      {
        title: 'Follow-ups due today',
        count: work.dueToday,
        filter: { followUp: { when: 'today', on: today } },
      },
      {
        title: 'Later follow-ups',
        count: work.dueLater,
        filter: { followUp: { when: 'later', on: today } },
      },
      { title: 'To place on a drawing', count: work.unplaced, filter: { isUnplaced: true } },
    ],
    'By status': lines.map((status) => {
      const count = work.tally[status.id] ?? 0;
      return { title: status.name, status, count, filter: { statusIds: [status.id] } };
    }),
    'By welder': byWelder.map(({ welder, tally }) => {
      return {
        title: `Welder ${welder}`,
        detail: rejectsText(firstRejects, welder),
        tally,
        count: totalOf(tally),
        filter: { welder },
      };
    }),
    // Last, since these two have a line for each of what may be hundreds of drawings.
    'Place on the map': [
      ...drawings.map((drawing) => ({
        title: `Place on ${shortDrawingName(drawing)}`,
        detail: titleUnder(drawing),
        count: drawing.unplacedCount,
        filter: {},
        placeOn: [drawing],
      })),
      {
        title: 'Place welds that have no drawing',
        count: drawings.length > 0 ? work.unassigned : 0,
        filter: {},
        placeOn: drawings,
      },
    ],
    'By drawing': [
      ...drawings.map((drawing) => {
        const tally = byDrawing[drawing.id] ?? {};
        return {
          title: shortDrawingName(drawing),
          detail: titleUnder(drawing),
          tally,
          count: totalOf(tally),
          filter: { drawingId: drawing.id },
        };
      }),
      {
        title: 'On no drawing',
        tally: onNoDrawing,
        count: drawings.length > 0 ? totalOf(onNoDrawing) : 0,
        filter: { hasNoDrawing: true },
      },
    ],
  };
  return Object.entries(sections).flatMap(([heading, all]) => {
    const counted = all.filter(({ count }) => count > 0);
    return counted.length > 0 ? [heading, ...counted] : [];
  });
}
