import { diceOf } from '@tests/support/generated/dice';
import { entryValues, openSmallJob, weldValues } from '@tests/support/records/small-job';
import { valuesOn } from '@tests/support/records/two-devices';

import { restoreDeleted } from './restore-deleted';
import { addEntry, deleteEntry } from '../commands/entries/entries';
import { createWeld, deleteWeld } from '../commands/welds/welds';

const AGREED = { isAgreed: true };

test('in any order of deleting and restoring, an Accept closes only a reject that stood with it', async () => {
  const { store, projectId } = await openSmallJob();
  const dice = diceOf(1);
  const outcomes = new Set<string>();
  for (let round = 0; round < 15; round++) {
    const weldId = await createWeld(store, projectId, weldValues({ code: `R${round}` }));
    const present = () => valuesOn(store, `id FROM entries WHERE weldId = '${weldId}'`);
    const made: { id: string; hour: number; isAccept: boolean; savedBeside: string[] }[] = [];
    for (let step = 0; step < 16; step++) {
      const gone = made.filter(({ id }) => !present().includes(id));
      const [here, roll] = [made.filter((line) => !gone.includes(line)), dice.roll()];
      if (roll < 0.35 && gone.length > 0)
        await restoreDeleted(store, `entries/${dice.pick(gone).id}`, AGREED);
      else if (roll < 0.65 && here.length > 0) await deleteEntry(store, dice.pick(here).id);
      else if (roll > 0.92) {
        await deleteWeld(store, weldId);
        await restoreDeleted(store, `welds/${weldId}`, AGREED);
      } else {
        const [isAccept, savedBeside] = [dice.chance(0.5), present()];
        const hour = 10 + dice.below(3) + Number(isAccept);
        const values = entryValues({
          dispositionId: isAccept ? 'accept' : 'reject',
          performedAt: `2027-01-05T${hour}:00:00+00:00`,
        });
        made.push({ id: await addEntry(store, weldId, values), hour, isAccept, savedBeside });
      }

      const lines = made.filter(({ id }) => present().includes(id)).sort((a, b) => a.hour - b.hour);
      // A reject that follows another takes its place, so closing the second closes both.
      const isClosed = (line: (typeof made)[0]): boolean =>
        line.isAccept ||
        lines
          .slice(lines.indexOf(line) + 1)
          .filter(
            ({ id, savedBeside }) => savedBeside.includes(line.id) || line.savedBeside.includes(id),
          )
          .some(isClosed);
      const [status] = valuesOn(store, `statusId FROM welds WHERE id = '${weldId}'`);
      const expected =
        lines.length === 0 ? 'pending' : lines.every(isClosed) ? 'accepted' : 'rejected';
      expect({ round, step, status }).toEqual({ round, step, status: expected });
      if (lines.at(-1)?.isAccept && lines.some(({ isAccept }) => !isAccept)) outcomes.add(status!);
    }
  }
  expect([...outcomes].sort()).toEqual(['accepted', 'rejected']);
});
