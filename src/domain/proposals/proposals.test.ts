import fc from 'fast-check';

import { withAdded, withChecked, withToggled } from './corrections';
import { snapped } from './dots-and-pins';
import { isDoubtful, pinsToSave, spotId, type KnownWeld, type SheetRecords } from './proposal';
import { logWords } from './proposal-words';
import { proposalsOf } from './proposals';
import { weldIdKey } from '../welds/weld-ids';

const size = { width: 1700, height: 1100 };
const at = (n: number) => ({ x: 0.05 + n * 0.07, y: 0.5 });
const dots = (...codes: (string | null)[]) =>
  codes.map((code, n) => ({ ...at(n), code, isDoubtful: false }));
const pinnedAt = ({ x, y }: { x: number; y: number }) => ({ pinX: x, pinY: y });
const known = (code: string, more: Partial<KnownWeld> = {}): KnownWeld => ({
  ...{ id: `id ${code}`, code, drawingId: 'here', loggedDrawing: null },
  ...{ pinX: null, pinY: null, cutOutOn: null, ...more },
});
const records = (more: Partial<SheetRecords> = {}): SheetRecords => ({
  ...{ size, welds: [], elsewhere: {}, idsRestart: false, nextCode: 'W-001' },
  ...more,
});
const codesOf = (...args: Parameters<typeof proposalsOf>) =>
  proposalsOf(...args).map(({ code }) => code);

describe('on any sheet, with any log and corrections', () => {
  const code = fc.constantFrom('1', '2', '3', '4', '5', 'W-1', 'w – 1', 'W-2', 'W-3', 'A', 'b');
  const slot = fc.nat(11);
  const dot = fc.record({ code: fc.option(code, { freq: 2 }), isDoubtful: fc.boolean() });
  const weld = fc
    .tuple(code, fc.option(slot, { freq: 2 }), fc.integer({ min: -20, max: 20 }), fc.nat(5))
    .map(([id, n, miss, cut]) =>
      known(id, {
        ...(n !== null && pinnedAt({ x: at(n).x + miss / 1100, y: 0.5 })),
        cutOutOn: cut === 5 ? '2027-01-05' : null,
      }),
    );
  const correction = fc.record(
    { code, isLeftOut: fc.boolean(), isChecked: fc.boolean(), countsOn: fc.boolean() },
    { requiredKeys: [] },
  );
  const review = fc
    .tuple(
      fc.array(dot, { minLength: 1, maxLength: 10 }),
      fc.uniqueArray(weld, { selector: (each) => weldIdKey(each.code), maxLength: 6 }),
      fc.array(code, { maxLength: 3 }),
      code,
      fc.array(fc.tuple(slot, correction), { maxLength: 4 }),
    )
    .map(([seen, welds, others, nextCode, made]) => {
      const found = seen.map((each, n) => ({ ...each, ...at(n) }));
      const keys = others
        .map(weldIdKey)
        .filter((key) => !welds.some((own) => weldIdKey(own.code) === key));
      const elsewhere = Object.fromEntries(keys.map((key) => [key, 'P-2']));
      const corrections = Object.fromEntries(
        made.map(([n, own]) => [spotId(at(n)), { ...own, ...(!found[n] && { place: at(n) }) }]),
      );
      const proposals = proposalsOf(found, records({ welds, elsewhere, nextCode }), corrections);
      return { found, welds, keys, corrections, proposals, pins: pinsToSave(proposals) };
    });
  const cases = fc.sample(review, { seed: 18, numRuns: 1000 });
  const everyProposal = cases.flatMap((each) =>
    each.proposals
      .filter(({ isLeftOut }) => !isLeftOut)
      .map((proposal) => {
        const key = weldIdKey(proposal.code!);
        const namesake = each.welds.find((own) => weldIdKey(own.code) === key);
        const alike = each.proposals.filter(
          (other) => !other.isLeftOut && weldIdKey(other.code!) === key,
        );
        const isTyped = each.corrections[proposal.id]?.code !== undefined;
        return {
          ...proposal,
          namesake,
          isTyped,
          isTwice: alike.length > 1,
          isElsewhere: each.keys.includes(key),
        };
      }),
  );
  function those(fits: (each: (typeof everyProposal)[number]) => unknown) {
    const some = everyProposal.filter(fits);
    expect(some.length).toBeGreaterThan(50);
    return some;
  }

  test('a printed number becomes the ID, and places the logged weld that has it', () => {
    for (const each of those(({ printed, isTyped }) => printed && !isTyped))
      expect(each.code).toBe(each.printed);
    const logged = those(
      ({ namesake, isTwice }) => namesake?.pinX === null && !namesake.cutOutOn && !isTwice,
    );
    for (const each of logged) expect(each.weldId).toBe(each.namesake!.id);
  });

  test('a counted number never places a logged weld, or takes an ID that is in use', () => {
    for (const each of those(({ printed, isTyped }) => !printed && !isTyped))
      expect(each).toMatchObject({
        weldId: null,
        namesake: undefined,
        isTwice: false,
        isElsewhere: false,
      });
  });

  test('a number that is there twice, or on another sheet, is doubtful and is never saved', () => {
    for (const each of [
      ...those(({ isTwice }) => isTwice),
      ...those(({ isElsewhere }) => isElsewhere),
    ])
      expect([isDoubtful(each), pinsToSave([each])]).toEqual([true, []]);
  });

  test('no weld that has a pin, or was cut out, is placed or made again', () => {
    for (const each of those(({ namesake }) => namesake?.pinX || namesake?.cutOutOn))
      expect([isDoubtful(each), pinsToSave([each])]).toEqual([true, []]);
  });

  test('a dot is proposed unless a pin is on it, or beside it and may be its own', () => {
    for (const { found, welds, proposals } of cases) {
      const free = found.filter(({ x, code }) => {
        const named = welds.find((own) => code && weldIdKey(own.code) === weldIdKey(code));
        const reach = (own: KnownWeld) => (named && named !== own ? 0.003 : 0.025);
        return !welds.some((own) => own.pinX && Math.abs(own.pinX - x) < reach(own));
      });
      const shown = found.filter((each) => proposals.some(({ id }) => id === spotId(each)));
      expect(shown).toEqual(free);
    }
  });

  test('no ID is saved twice', () => {
    for (const { pins } of cases)
      expect(new Set(pins.map((pin) => weldIdKey(pin.code))).size).toBe(pins.length);
  });
});

test('unnumbered dots count along the pipe, closing up behind one that is left out', () => {
  const found = dots(null, null, null);
  const less = withToggled(withAdded({}, at(9)), spotId(at(1)));
  expect(codesOf(found, records(), less)).toEqual(['W-001', null, 'W-002', 'W-003']);
  const back = withToggled(withToggled(less, spotId(at(1))), spotId(at(9)));
  expect(proposalsOf(found, records(), back)).toEqual(proposalsOf(found, records()));
});

test('a corrected ID renumbers no other weld, unless they are to count on from it', () => {
  const found = dots(null, null, null);
  const second = proposalsOf(found, records())[1]!;
  const typed = (countsOn: boolean) => withChecked({}, second, { code: 'FW-7', countsOn });
  expect(codesOf(found, records(), typed(false))).toEqual(['W-001', 'FW-7', 'W-003']);
  expect(codesOf(found, records(), typed(true))).toEqual(['W-001', 'FW-7', 'FW-8']);
});

test('a dot whose number was not read is doubtful, and does not fill the gap among the others', () => {
  expect(proposalsOf(dots('1', null, '3'), records({ nextCode: '1' }))[1]).toMatchObject({
    code: '4',
    doubt: 'unnumbered',
  });
});

test('while a logged weld is unmatched, a new one is doubtful until the user names it', () => {
  const log = records({ welds: ['1', '2', '3'].map((code) => known(code)), nextCode: '4' });
  const found = dots('1', null, 'FW3');
  const first = proposalsOf(found, log);
  expect(first.map(({ doubt }) => doubt)).toEqual([null, 'mayBeLogged', 'notInLog']);
  expect(logWords(first, log)).toBe('Log expects 3 · missing ID 2, 3');
  const named = proposalsOf(found, log, withChecked({}, first[1]!, { code: '2', countsOn: false }));
  expect(named[1]).toMatchObject({ weldId: 'id 2', doubt: null });
  expect(logWords(proposalsOf(dots('3', '2', '1'), log), log)).toBe('Log expects 3 · all matched');
  expect(logWords([], log)).toBe('Log expects 3 · none matched');
});

test('a log that names no drawing expects no count of this one', () => {
  const log = records({ welds: ['1', '2'].map((code) => known(code, { drawingId: null })) });
  expect(logWords(proposalsOf(dots('2'), log), log)).toBe('Log has 2 to place · 1 matched');
  expect(logWords([], records())).toBeNull();
});

test('a pin between two close dots stands for the one with its number', () => {
  const pair = dots('1', '2').map((dot, n) => ({ ...dot, x: 0.5 + n * 0.02 }));
  const welds = [known('1', pinnedAt({ x: 0.512, y: 0.5 }))];
  expect(codesOf(pair, records({ welds }))).toEqual(['2']);
});

test('a tap snaps only to a sure, free dot under the finger', () => {
  const [whole, zoomed] = [{ width: 340, height: 220 }, size];
  const tap = { x: at(0).x + 0.02, y: 0.5 };
  expect(snapped(tap, whole, dots(null, null), [])).toEqual(at(0));
  expect(snapped(tap, zoomed, dots(null), [])).toBe(tap);
  expect(snapped(tap, whole, [{ ...at(0), code: null, isDoubtful: true }], [])).toBe(tap);
  expect(snapped(tap, whole, dots(null), [pinnedAt(at(0))])).toBe(tap);
});
