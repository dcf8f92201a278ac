import fc from 'fast-check';

import { copiedIds } from '@/domain/pins/pin-copy';
import { FreeLimitReached } from '@/domain/subscription/free-limits';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { openSampledJob } from '@tests/support/records/sampled-job';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  openTestStore,
  weldValues,
} from '@tests/support/records/small-job';
import { rotate } from '@tests/support/records/turn-drawing';
import { valuesOn } from '@tests/support/records/two-devices';
import { backUp, restore } from '@tests/support/store/backups';
import { namedPaths } from '@tests/support/store/store-state';

import { copyPins } from './copy-pins';
import { deleteDrawing } from './drawings';
import { planPinCopy } from '../../queries/drawings/pin-copy';
import { listWeldsOnDrawing } from '../../queries/welds/welds';
import { addEntry } from '../entries/entries';
import { makeIdsUniquePerDrawing } from '../projects/projects';
import { drawAtRandom } from '../sampling/picks';
import { cutOutWeld } from '../welds/cut-out';
import { arrangePin, createWeld } from '../welds/welds';

const piece = (pieceMark: string) => ({ target: 'piece', pieceMark, drawingId: '' }) as const;
const onto = (drawingId: string) => ({ target: 'drawing', pieceMark: 'B9', drawingId }) as const;

test('a copy has the joint’s design and place, and nothing that happened to the first weld', async () => {
  const { store, projectId } = await openSampledJob();
  const [drawingId, otherId] = [
    await addSmallDrawing(store, projectId),
    await addSmallDrawing(store, projectId),
  ];
  const values = weldValues({
    ...{ drawingId, size: '5/16', wps: 'WPS-1', line: 'P-1', spool: 'B1', testPackage: 'TP-1' },
    ...{
      welders: [{ id: '07', pass: '' }],
      heatNumbers: 'H1',
      weldDate: '2026-12-01',
      remarks: 'Arc strike',
    },
  });
  const weldId = await createWeld(store, projectId, values);
  await arrangePin(store, weldId, { pin: { x: 0.2, y: 0.4 }, balloon: { x: 0.3, y: 0.5 } });
  store.sqlite.exec(`UPDATE welds SET requiredStages = '["UT"]'`);
  await addEntry(store, weldId, entryValues({ dispositionId: 'accept' }));
  await drawAtRandom(store, projectId);
  expect(valuesOn(store, 'requiredStages FROM welds')).toEqual(['["UT","RT"]']);

  const { undo } = await copyPins(store, drawingId, onto(otherId));
  expect(await store.read((db) => listWeldsOnDrawing(db, otherId))).toMatchObject([
    {
      ...{ code: 'W-002', statusId: 'pending', requiredStages: ['UT'], size: '5/16', wps: 'WPS-1' },
      ...{ pinX: 0.2, pinY: 0.4, balloonX: 0.3, balloonY: 0.5, welders: [], heatNumbers: [] },
      ...{ weldDate: null, remarks: null, line: null, spool: null, testPackage: null },
    },
  ]);
  expect(valuesOn(store, 'weldId FROM entries')).toEqual([weldId]);
  await undo();
  expect(valuesOn(store, 'id FROM welds UNION ALL SELECT key FROM deleted_records')).toEqual([
    weldId,
  ]);
});

test('each next piece is a drawing of its own, with the joints as drawn', async () => {
  const { store, projectId, drawingId, weldId } = await openSmallJob();
  store.sqlite.exec('UPDATE entitlement SET isPro = 1');
  await makeIdsUniquePerDrawing(store, projectId);
  await cutOutWeld(store, weldId, {
    cutOutOn: '2026-12-01',
    replacements: [{ code: '1A' }, { code: '1B' }],
  });
  const second = await copyPins(store, drawingId, piece(' B2 '));
  expect(await store.read((db) => planPinCopy(db, second.drawingId, null))).toMatchObject({
    nextMark: 'B3',
  });
  await copyPins(store, second.drawingId, piece('B3'));
  await expect(copyPins(store, drawingId, piece('b3'))).rejects.toThrow('has a piece b3 already');
  expect(valuesOn(store, 'number FROM drawings ORDER BY sortOrder')).toEqual([
    'S-101',
    'S-101 (B2)',
    'S-101 (B3)',
  ]);
  expect(
    valuesOn(
      store,
      "spool || ' ' || code || ' ' || statusId FROM welds WHERE spool NOT NULL ORDER BY 1",
    ),
  ).toEqual(['B2 W-001 pending', 'B3 W-001 pending']);

  const other = await openTestStore();
  await restore(other, await backUp(store, projectId));
  await deleteDrawing(other, drawingId);
  await rotate(other, second.drawingId, 1);
  expect(other.storedPaths()).toEqual(namedPaths(other.sqlite));
});

test('the free limit refuses the whole copy', async () => {
  const { store, projectId, drawingId } = await openSmallJob();
  for (let n = 2; n <= 13; n++)
    await createWeld(store, projectId, weldValues({ code: `W${n}`, drawingId }), {
      x: 0.1,
      y: 0.1,
    });
  await expect(copyPins(store, drawingId, piece('B2'))).rejects.toThrow(FreeLimitReached);
  expect(valuesOn(store, 'count() FROM welds UNION ALL SELECT count() FROM drawings')).toEqual([
    13, 1,
  ]);
});

test('each series of IDs counts on by itself', () => {
  const codes = ['FW-1', 'FW-2', 'SW-09', 'SW-09-R1'];
  expect(copiedIds(codes, [...codes, 'fw-7'], 'project')).toEqual([
    'FW-8',
    'FW-9',
    'SW-10',
    'SW-11',
  ]);
});

test('no copy takes an ID that is in use', () => {
  const ids = fc.uniqueArray(fc.stringMatching(/^[AZaR]{0,3}-?[019]{0,2}[AR]?[12]$|^[AZa]{1,3}$/), {
    selector: weldIdKey,
  });
  fc.assert(
    fc.property(ids, ids, fc.constantFrom('project', 'drawing'), (codes, taken, scope) => {
      const all = [...taken, ...copiedIds(codes, taken, scope)];
      expect(new Set(all.map(weldIdKey)).size).toBe(taken.length + codes.length);
    }),
    { seed: 1 },
  );
});
