import fc from 'fast-check';

import type { FullEntry } from '@/domain/records';
import { EXAMINATION_KEYS } from '@/domain/records/examination';
import type { ReportChoices } from '@/domain/reports/report';
import { NO_FACTS, WELD_FACT_KEYS } from '@/domain/welds/weld-facts';
import type { Box } from '@/lib/plane';
import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import {
  aDrawing,
  anAmendment,
  anEntry,
  aPhoto,
  aSnapshot,
  jpeg,
  reportOf,
  STATUSES,
  weldWithStatus,
} from '@tests/support/reports/report-job';

const SHEET_WIDTH = aDrawing().widthPx;
const TEXT_FACTS = WELD_FACT_KEYS.filter((key) => NO_FACTS[key] === null && key !== 'weldDate');

const holds = (box: Box, { x, y }: Box) =>
  x >= box.x - 1 && x < box.x + box.width && y >= box.y && y < box.y + box.height;

const word = fc.oneof(
  { weight: 12, arbitrary: fc.stringMatching(/^[a-zA-Z0-9]{1,10}$/) },
  { weight: 3, arbitrary: fc.constantFrom('5/16"', '⌀6″', '≤1¼', '(a\\b)', '<>Tj', 'Muñoz', '\n') },
  { weight: 1, arbitrary: fc.integer({ min: 30, max: 150 }).map((n) => 'W'.repeat(n)) },
);
const words = (maxLength: number) =>
  fc.array(word, { maxLength, size: 'max' }).map((some) => some.join(' '));
const anyText = fc.oneof({ weight: 6, arbitrary: words(4) }, { weight: 1, arbitrary: words(200) });
const fraction = fc.integer({ min: 0, max: 100 }).map((n) => n / 100);

const some = <Value>(...values: Value[]) => fc.constantFrom(...values);
const DAYS = ['2027-01-04', '2027-01-05', '2027-01-06'];

const entries = fc.array(
  fc.record({
    day: some(...DAYS),
    method: some('VT', 'VT', 'RT', 'fit-up'),
    status: some(...STATUSES),
    observation: anyText,
    notes: fc.option(anyText, { freq: 2 }),
    short: words(3),
    dimensions: fc.array(words(3), { maxLength: 4 }),
    photos: fc.array(fc.record({ caption: words(12), height: fc.integer({ min: 8, max: 200 }) }), {
      maxLength: 5,
    }),
  }),
  { maxLength: 3 },
);
const jobs = fc.record({
  scope: anyText,
  client: words(12),
  drawings: fc.array(fc.record({ title: words(20), heightPx: fc.integer({ min: 80, max: 900 }) }), {
    minLength: 1,
    maxLength: 3,
  }),
  welds: fc.array(
    fc.record({
      suffix: some('', '', '-R1', '-ISO-2207-SPOOL-14-FIELD-WELD'),
      sheet: fc.nat(3),
      pin: fc.option(fc.tuple(fraction, fraction)),
      facts: fc.dictionary(some(...TEXT_FACTS), words(5)),
      welderId: words(2),
      isCutOut: some(false, false, false, true),
      amended: fc.option(anyText, { freq: 2 }),
      entries,
    }),
    { minLength: 4, maxLength: 14, size: 'max' },
  ),
  format: fc.record({
    paper: some('letter', 'a4'),
    mapPaper: some('same', 'tabloid', 'a3'),
    photosPerRow: some(1, 2, 4),
  }),
});
type Job = typeof jobs extends fc.Arbitrary<infer Value> ? Value : never;

/** Each text ends in a tag of its own, and each photo has its own width, so that none can hide. */
function build(job: Job, choices: Partial<ReportChoices>) {
  let serial = 0;
  const tagged = (text: string) => `${text} #${++serial}#`.trim();
  const files: Record<string, Uint8Array> = {};
  const drawings = job.drawings.map(({ title, heightPx }, at) =>
    aDrawing({ id: `sheet ${at}`, title: tagged(title), heightPx }),
  );
  const photoOf = ({ caption, height }: { caption: string; height: number }) => {
    const widthPx = 40 + Object.keys(files).length;
    files[`${widthPx}.jpg`] = jpeg(widthPx, height);
    return aPhoto({ path: `${widthPx}.jpg`, widthPx, heightPx: height, caption: tagged(caption) });
  };
  const entryOf = (entry: Job['welds'][0]['entries'][0]) =>
    anEntry({
      performedAt: `${entry.day}T23:30:00-08:00`,
      method: entry.method,
      statusId: entry.status.id,
      observation: tagged(entry.observation),
      notes: entry.notes === null ? null : tagged(entry.notes),
      reportNumber: tagged(entry.short),
      discontinuities: [tagged(entry.short)],
      repair: { number: '1', welder: tagged(entry.short), date: null },
      dimensions: entry.dimensions.map((text) => {
        return { label: tagged(text), value: tagged(text), required: tagged(text), unit: 'in' };
      }),
      photos: entry.photos.map(photoOf),
    });
  const welds = job.welds.map((weld, at) => {
    const history = weld.entries.toSorted((a, b) => a.day.localeCompare(b.day)).map(entryOf);
    const cutOutOn = weld.isCutOut ? DAYS[1] : null;
    return weldWithStatus(`W-${100 + at}${weld.suffix}`, {
      id: `weld ${at}`,
      drawingId: drawings[weld.sheet]?.id ?? null,
      pinX: weld.pin?.[0] ?? null,
      pinY: weld.pin?.[1] ?? null,
      ...Object.fromEntries(Object.entries(weld.facts).map(([key, text]) => [key, tagged(text)])),
      welders: [{ id: tagged(weld.welderId), pass: 'root' }],
      heatNumbers: [tagged('H')],
      cutOutOn,
      replacesId: job.welds[at - 1]?.isCutOut ? `weld ${at - 1}` : null,
      entries: history,
    });
  });
  const amendments = job.welds.flatMap(({ amended }, at) =>
    amended === null
      ? []
      : anAmendment(welds[at], { field: 'WPS', was: tagged(amended), now: tagged(amended) }),
  );
  const examination = Object.fromEntries(EXAMINATION_KEYS.map((key) => [key, tagged(job.client)]));
  const project = { scopeNotes: tagged(job.scope), client: tagged(job.client), examination };
  const all = { project, drawings, welds, lineage: welds, amendments };
  return { snapshot: aSnapshot({ ...all, choices: { ...job.format, ...choices } }), files };
}

const tagsIn = (records: unknown) => JSON.stringify(records).match(/#\d+#/g) ?? [];

const CASES: Record<string, Partial<ReportChoices>> = {
  Full: {},
  Daily: { preset: { kind: 'daily', from: DAYS[1], to: DAYS[2] } },
  'compact Open items': {
    preset: { kind: 'open', statusIds: ['rejected'], hasFollowUpsDue: true },
    layout: 'compact',
    recordStatusIds: ['rejected'],
  },
};

test.each(Object.entries(CASES))(
  '%s: every record appears, nothing overprints or leaves its page, and links find their weld',
  async (name, choices) => {
    const check = async (job: Job) => {
      const { snapshot, files } = build(job, choices);
      const pdf = readPdf(await reportOf(snapshot, files));
      expect(layoutFaults(pdf)).toEqual([]);

      const { project, drawings, amendments, welds } = snapshot;
      const isShown = (entry: FullEntry) => name !== 'Daily' || entry.performedAt > DAYS[1];
      const recorded = welds
        .filter(
          (weld) =>
            name !== 'Daily' ||
            STATUSES.find(({ id }) => id === weld.statusId)?.isOpenItem ||
            weld.entries.filter(isShown).some((entry) => entry.notes || entry.photos.length > 0),
        )
        .filter(
          (weld) =>
            choices.layout !== 'compact' ||
            weld.entries.some(({ statusId }) => statusId === 'rejected') ||
            weld.entries.some((entry) => entry.notes || entry.photos.length > 0),
        )
        .map((weld) => ({ ...weld, entries: weld.entries.filter(isShown) }));
      const { contractor, standard, procedure } = project.examination;
      const heading =
        name === 'Daily' ? [project.client, contractor, standard, procedure] : [project, drawings];
      const printed = (tag: string) => pdf.text.includes(tag);
      expect(tagsIn([heading, amendments, recorded]).filter((tag) => !printed(tag))).toEqual([]);
      const otherDays = welds.flatMap((weld) => weld.entries.filter((entry) => !isShown(entry)));
      const pageOf = (title: string) => pdf.bookmarks.find((mark) => mark.title === title)!.page;
      // The cover quotes the finding of an item that is still open, whatever its day.
      const quoted = otherDays
        .filter(({ statusId }) => STATUSES.find(({ id }) => id === statusId)!.isOpenItem)
        .flatMap((entry) => tagsIn([entry.discontinuities, entry.observation]));
      const pastCover = pdf.text.slice(pdf.text.indexOf('Weld map '));
      expect(
        tagsIn(otherDays).filter((tag) =>
          (quoted.includes(tag) ? pastCover : pdf.text).includes(tag),
        ),
      ).toEqual([]);

      const mapsAt = pdf.bookmarks.findIndex(({ title }) => title === 'Weld maps');
      const pastMaps = pdf.bookmarks[mapsAt + 1].page;
      const afterMaps = pdf.pages.slice(pastMaps - 1);
      const photos = recorded.flatMap((weld) => weld.entries.flatMap((entry) => entry.photos));
      expect(
        afterMaps
          .flatMap((page) => page.pictures.map((p) => p.widthPx))
          .filter((w) => w !== SHEET_WIDTH),
      ).toEqual(photos.map(({ widthPx }) => widthPx));

      // The first line of a record's band, or of an index row, begins with the weld's number.
      const numberOf = (text = '') => /^W-\d+/.exec(text)?.[0];
      const landsOn = ({ to }: { to: { page: number; y: number } }) =>
        to.page < pastMaps
          ? []
          : numberOf(pdf.pages[to.page - 1].texts.find(({ y }) => y > to.y && y < to.y + 12)?.text);
      const pins = pdf.pages
        .slice(pageOf('Weld maps') - 1, pastMaps - 1)
        .flatMap((page) => page.links.flatMap(landsOn));
      // A Daily's other pins lead to its table, where several welds share a line.
      const pinned = (name === 'Daily' ? recorded : welds).filter(
        (weld) => weld.drawingId && weld.pinX !== null,
      );
      expect([...new Set(pins)].sort()).toEqual(pinned.map(({ code }) => numberOf(code)));

      // Rows of the index, history and amendments, and the names in a cut-out, say where they lead.
      const named = afterMaps.flatMap(({ links, texts }) =>
        links.flatMap((link) => {
          const text = texts.find((item) => numberOf(item.text) && holds(link, item))?.text;
          return text ? [[numberOf(text), landsOn(link)]] : [];
        }),
      );
      const inTable =
        name === 'Daily' ? welds.filter(({ id }) => !recorded.some((w) => w.id === id)) : [];
      const leadsAstray = ([says, lands]: unknown[]) =>
        inTable.some(({ code }) => numberOf(code) === says)
          ? !Array.isArray(lands)
          : says !== lands;
      expect(named.filter(leadsAstray)).toEqual([]);
      // A Daily has no index, so its bookmarks list the records.
      const listed =
        name === 'Daily'
          ? pdf.bookmarks.flatMap(({ children }) => children.map(numberOf))
          : named.map(([says]) => says);
      expect(listed).toEqual(expect.arrayContaining(recorded.map(({ code }) => numberOf(code))));
    };
    await fc.assert(fc.asyncProperty(jobs, check), {
      seed: 2027 + name.length,
      numRuns: Number(process.env.REPORT_RUNS ?? 3),
      endOnFailure: true,
    });
  },
);
