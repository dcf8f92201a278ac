// Weld histories written as the trade says them: `history('RT Reject', 'VT Accept')`.
import type { Entry, HandStatus } from '@/domain/records';
import type { StatusRules } from '@/domain/statuses/weld-status';
import { NO_FACTS } from '@/domain/welds/weld-facts';

export const STATUS_OF: Record<string, string | null> = {
  Accept: 'accepted',
  Reject: 'rejected',
  Repair: 'repair-required',
  Hold: 'hold',
  Monitor: null,
};

export const USUAL_RULES: StatusRules = {
  requiredStages: ['VT'],
  stageRules: [],
  openStatusIds: ['rejected', 'repair-required', 'hold'],
  stageOrder: ['Fit-up', 'VT', 'UT', 'RT'],
};

export const onJanuary = (day: number, time = '10:00') => `2027-01-0${day}T${time}:00+00:00`;

/** `VT Reject`; `VT` for no disposition; `note`; `hand hold`. The lines get the IDs 1, 2, 3, … */
export type Line = string | [string, Partial<Entry>];

export function weldWith(...lines: Line[]) {
  const [entries, byHand]: [Entry[], HandStatus[]] = [[], []];
  lines.forEach((line, index) => {
    const [words, fields] = typeof line === 'string' ? [line, {}] : line;
    const [method = '', word = null] = words.split(' ');
    const common = {
      id: `${index + 1}`,
      sequence: index + 1,
      performedAt: onJanuary(5),
      ...fields,
    };
    if (method === 'hand') {
      const hand = { statusId: word, statusName: word, setAt: common.performedAt, hasEnded: false };
      return byHand.push({ ...common, ...hand } as HandStatus);
    }
    entries.push({
      ...(method === 'note' ? { kind: 'note', method: '' } : { kind: 'initial', method }),
      ...{
        dispositionName: word,
        statusId: word && STATUS_OF[word],
        createdAt: onJanuary(5),
      },
      ...{ closes: [], followUpDate: null, importedFrom: null },
      ...common,
    } as Entry);
  });
  return {
    ...NO_FACTS,
    cutOutOn: null as string | null,
    requiredStages: [] as string[],
    entries,
    byHand,
  };
}

export const closing = (words: string, id: string, fields: Partial<Entry> = {}): Line => [
  words,
  { closes: [{ id, name: '' }], ...fields },
];

export const imported = (words: string, fields: Partial<Entry> = {}): Line => [
  words,
  { importedFrom: 'log.xlsx', performedAt: onJanuary(6, '00:00'), ...fields },
];
