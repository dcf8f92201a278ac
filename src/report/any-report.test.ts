import fc from 'fast-check';

import { layoutFaults, readPdf } from '../../test-support/read-pdf';
import {
  aDrawing,
  anEntry,
  aPhoto,
  aSnapshot,
  aWeld,
  jpeg,
  reportOf,
  STATUSES,
} from '../../test-support/report-job';

const word = fc.oneof(
  { weight: 12, arbitrary: fc.stringMatching(/^[a-zA-Z0-9]{1,10}$/) },
  { weight: 3, arbitrary: fc.constantFrom('5/16"', '⌀6″', '≤1¼', '(a\\b)', '<>Tj', 'Muñoz', '\n') },
  { weight: 1, arbitrary: fc.integer({ min: 30, max: 150 }).map((n) => 'W'.repeat(n)) },
);
const words = (maxLength: number) =>
  fc.array(word, { maxLength, size: 'max' }).map((some) => some.join(' '));
const anyText = fc.oneof({ weight: 6, arbitrary: words(4) }, { weight: 1, arbitrary: words(200) });
const fraction = fc.integer({ min: 0, max: 100 }).map((n) => n / 100);

const entries = fc.array(
  fc.record({
    observation: anyText,
    notes: anyText,
    dimensions: fc.array(words(3), { maxLength: 4 }),
    photos: fc.array(fc.record({ caption: words(12), height: fc.integer({ min: 8, max: 200 }) }), {
      maxLength: 6,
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
      suffix: fc.constantFrom('', '', '-R1', '-ISO-2207-SPOOL-14-FIELD-WELD'),
      sheet: fc.nat(3),
      pin: fc.option(fc.tuple(fraction, fraction)),
      status: fc.constantFrom(...STATUSES),
      jointType: words(6),
      welderId: words(2),
      specRef: words(5),
      entries,
    }),
    { minLength: 1, maxLength: 24, size: 'max' },
  ),
});
type Job = typeof jobs extends fc.Arbitrary<infer Value> ? Value : never;

/** Each text ends in a tag of its own, and each photo has its own width, so that none can hide. */
function build(job: Job) {
  const [tags, photoWidths] = [[] as string[], [] as number[]];
  const files: Record<string, Uint8Array> = {};
  const tagged = (text: string) => `${text} ${tags[tags.push(`#${tags.length}#`) - 1]}`.trim();
  const drawings = job.drawings.map(({ title, heightPx }, at) =>
    aDrawing({ id: `sheet ${at}`, title: tagged(title), heightPx }),
  );
  const photoOf = ({ caption, height }: { caption: string; height: number }) => {
    const width = 40 + photoWidths.length;
    photoWidths.push(width);
    files[`${width}.jpg`] = jpeg(width, height);
    return aPhoto({ path: `${width}.jpg`, caption: tagged(caption) });
  };
  const welds = job.welds.map((weld, at) =>
    aWeld(`W-${100 + at}${weld.suffix}`, {
      drawingId: drawings[weld.sheet]?.id ?? null,
      pinX: weld.pin?.[0] ?? null,
      pinY: weld.pin?.[1] ?? null,
      statusId: weld.status.id,
      jointType: tagged(weld.jointType),
      welders: [{ id: tagged(weld.welderId), pass: '' }],
      specRef: tagged(weld.specRef),
      entries: weld.entries.map((entry) =>
        anEntry({
          observation: tagged(entry.observation),
          notes: tagged(entry.notes),
          dimensions: entry.dimensions.map((text) => ({
            label: tagged(text),
            value: tagged(text),
            required: '',
            unit: 'in',
          })),
          photos: entry.photos.map(photoOf),
        }),
      ),
    }),
  );
  const project = { scopeNotes: tagged(job.scope), client: tagged(job.client) };
  return { snapshot: aSnapshot({ project, drawings, welds }), files, tags, photoWidths };
}

test('every record appears, nothing overprints or leaves its page, and links find their weld', async () => {
  await fc.assert(
    fc.asyncProperty(jobs, async (job) => {
      const { snapshot, files, tags, photoWidths } = build(job);
      const pdf = readPdf(await reportOf(snapshot, files));
      expect(layoutFaults(pdf)).toEqual([]);
      expect(tags.filter((tag) => !pdf.text.includes(tag))).toEqual([]);

      const pageOf = (title: string) => pdf.bookmarks.find((mark) => mark.title === title)!.page;
      const afterMaps = pdf.pages.slice(pageOf('Weld index') - 1);
      expect(afterMaps.flatMap((page) => page.pictures.map((p) => p.widthPx))).toEqual(photoWidths);

      const landsOn = ({ to }: { to: { page: number; y: number } }) =>
        pdf.pages[to.page - 1].texts.find(({ y }) => y > to.y && y < to.y + 12)?.text;
      const pins = pdf.pages
        .slice(pageOf('Weld maps') - 1, pageOf('Weld index') - 1)
        .flatMap((page) => page.links);
      const pinned = snapshot.welds.filter((weld) => weld.drawingId && weld.pinX !== null);
      expect(pins.map(landsOn).sort()).toEqual(pinned.map((weld) => weld.code));
      // A row that runs over the page has a link on each.
      const rows = [...new Set(afterMaps.flatMap((page) => page.links.map(landsOn)))];
      expect(rows.slice(0, snapshot.welds.length)).toEqual(snapshot.welds.map((weld) => weld.code));
    }),
    { seed: 2027, numRuns: Number(process.env.REPORT_RUNS ?? 6), endOnFailure: true },
  );
});
