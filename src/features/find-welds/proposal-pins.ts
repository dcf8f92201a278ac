// Proposals are drawn by the map's own pins, under statuses that exist only on this screen.
import type { MapWeld } from '@/domain/map/map-weld';
import { pinColumns, pinPlace } from '@/domain/pins/pin-arrangement';
import { sharedPrefix } from '@/domain/pins/pin-text';
import { isDoubtful, type KnownWeld, type Proposal } from '@/domain/proposals/proposal';
import type { StatusLabel } from '@/domain/records';
import type { Point } from '@/lib/plane';
import { color } from '@/ui/tokens';

const look = (name: string, colorHex: string, mark: StatusLabel['mark']): StatusLabel => ({
  ...{ id: name, name, colorHex, mark },
  sortOrder: 0,
  isHidden: false,
  isOpenItem: false,
});

// None has a tick or a cross, which would read as a verdict.
const NEW = look('Proposed', color.action, 'plus');
const LOGGED = look('Proposed from the log', color.action, 'arrow');
const DOUBTFUL = look('Doubtful', color.doubt, 'triangle');
const LEFT_OUT = look('Left out', color.paper, 'slash');
const PINNED = look('Already pinned', color.rule, 'ring');

export const PROPOSAL_LOOKS = [NEW, LOGGED, DOUBTFUL, LEFT_OUT, PINNED];

function lookOf(proposal: Proposal): StatusLabel {
  if (proposal.isLeftOut) return LEFT_OUT;
  if (isDoubtful(proposal)) return DOUBTFUL;
  return proposal.weldId ? LOGGED : NEW;
}

const asPin = (id: string, code: string, pin: Point | null, status: StatusLabel): MapWeld => ({
  ...{ id, code, statusId: status.id, stages: [] },
  ...pinColumns({ pin, balloon: null }),
});

/** The proposals among the pins that the sheet has, and the prefix that their balloons leave off. */
export function proposalPins(
  proposals: readonly Proposal[],
  known: readonly KnownWeld[],
): { welds: MapWeld[]; prefix: string } {
  const pinned = known.filter(pinPlace);
  const prefix = sharedPrefix([...pinned, ...proposals].flatMap(({ code }) => code ?? []));
  const welds = [
    ...pinned.map((weld) => asPin(weld.id, weld.code, pinPlace(weld), PINNED)),
    ...proposals.map((each) => asPin(each.id, each.code ?? `${prefix}–`, each.place, lookOf(each))),
  ];
  return { welds, prefix };
}
