import { getReportExtent } from '@/data/queries/reports/report-extent';
import { FULL_REPORT, type ReportChoices } from '@/domain/reports/report';
import { estimateBytes } from '@/domain/reports/report-size';
import { dayOf } from '@/lib/dates';
import { generateProject } from '@tests/support/generated/project';
import { generateStored } from '@tests/support/reports/stored-report';
import { openNodeStore, type NodeStore } from '@tests/support/store/node-store';

let store: NodeStore;
let projectId: string;

beforeAll(async () => {
  store = await openNodeStore();
  projectId = await generateProject(store, { welds: 25, photos: 3, drawings: 2, seed: 5 });
});
afterAll(() => store.destroy());

test.each<Partial<ReportChoices>>([
  {},
  { photoSize: 'small' },
  { hasPhotos: false },
  { hasPhotos: false, hasHistory: false, layout: 'compact' },
  { preset: { kind: 'open', statusIds: ['pending'], hasFollowUpsDue: true } },
  { preset: { kind: 'daily', from: '2020-01-01', to: null } },
])(
  'with %j the estimate is within 15%%, and all but the pictures is under 200 KB',
  async (some) => {
    const choices = { ...FULL_REPORT, ...some };
    const extent = await store.read((db) =>
      getReportExtent(db, projectId, choices, dayOf(store.now())),
    );
    const estimate = (await estimateBytes(extent, store.files.size))[choices.photoSize];
    const { byteCount } = await generateStored(store, projectId, choices);
    expect(Math.abs(estimate / byteCount - 1)).toBeLessThan(0.15);

    const pictures = estimate - (await estimateBytes(extent, async () => 0)).full;
    expect(byteCount - pictures).toBeLessThan(200_000);
  },
);
