import {
  isDoubtful,
  pinsToSave,
  type Proposal,
  type ProposedPin,
} from '@/domain/proposals/proposal';
import { countOf, firstFew } from '@/domain/records/wording';
import { compareNaturally } from '@/domain/welds/weld-ids';
import { ask, type Answer } from '@/ui/ask';

const named = (some: readonly Proposal[]): string =>
  firstFew([...new Set(some.flatMap(({ code }) => code ?? []))].sort(compareNaturally), 5);

/** The pins to save. Doubtful ones are neither saved nor dropped without a question. */
export async function choosePins(
  proposals: readonly Proposal[],
): Promise<ProposedPin[] | 'check' | null> {
  const all = pinsToSave(proposals);
  const doubtful = proposals.filter(isDoubtful);
  if (doubtful.length === 0) return all;
  const sure = pinsToSave(proposals.filter((each) => !isDoubtful(each)));
  const clashing = doubtful.filter(({ clash }) => clash);
  const unsure = doubtful.filter(({ doubt }) => doubt);
  const mayDouble = unsure.some(({ doubt }) => doubt === 'mayBeLogged' || doubt === 'notInLog');

  const answers: Answer<ProposedPin[] | 'check'>[] = [
    { value: 'check', label: 'Check each', kind: 'main' },
  ];
  if (sure.length > 0) answers.push({ value: sure, label: `Save the other ${sure.length}` });
  if (unsure.length > 0) answers.push({ value: all, label: `Save ${all.length} anyway` });
  const sentences = [
    unsure.length > 0 && `Not checked: ${named(unsure)}.`,
    mayDouble && 'Saving adds new welds, while logged ones still have no pin.',
    clashing.length > 0 && `Cannot be saved, because the ID is taken: ${named(clashing)}.`,
  ];
  return ask({
    title: `${countOf(doubtful.length, 'weld is', 'welds are')} doubtful`,
    message: sentences.filter(Boolean).join(' '),
    answers,
  });
}
