import { assignReject } from '@/data/commands/sampling/assign-reject';
import { drawAtRandom, pickWelds, withdrawPick } from '@/data/commands/sampling/picks';
import { getReportSnapshot } from '@/data/queries/reports/report-snapshot';
import { WHOLE_PACKAGE } from '@/domain/package/package';
import { FULL_REPORT } from '@/domain/reports/report';
import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import { openSampledJob } from '@tests/support/records/sampled-job';
import { reportOf } from '@tests/support/reports/report-job';

async function pagesOf(
  { store, projectId }: Awaited<ReturnType<typeof openSampledJob>>,
  values = {},
) {
  const choices = { ...FULL_REPORT, preset: WHOLE_PACKAGE, values };
  const bytes = await reportOf(
    await store.read((db) => getReportSnapshot(db, projectId, choices, store.now())),
  );
  const pdf = readPdf(bytes);
  expect(layoutFaults(pdf)).toEqual([]);
  return pdf.pages.map(({ text }) => text);
}

test('a package prints its lots whole, with the rule, assigned rejects and every pick', async () => {
  const job = await openSampledJob({ lotBy: 'line' });
  const { store, projectId } = job;
  const [rejectedId] = await job.weld(1, 'A B', { line: 'P-1', testPackage: 'TP-1' });
  const [tracer, dropped] = await job.weld(20, 'A', { line: 'P-1' });
  await job.weld(1, '', { line: 'P-1' });
  await job.weld(1, 'C', { line: 'P-2' });
  await assignReject(store, await job.shoot(rejectedId, 'reject'), 'A');
  await job.shoot(rejectedId, 'accept');
  await pickWelds(store, projectId, await job.rowOf('A'), [dropped]);
  await withdrawPick(store, (await job.picks())[0].id, 'Cannot be reached');
  await pickWelds(store, projectId, { rejectedId, method: 'RT' }, [tracer]);

  const text = (await pagesOf(job, { testPackage: 'TP-1' })).join(' ');
  for (const words of [
    'Line P-1 · RT 5%',
    'A 21 2 1 0 1 1 100% 1 1',
    'B 1 1 1 0 0 0 0% 0 1',
    'No welder given 1 – 0',
    'Whole lot 22 2 1',
    'RT: 5% of all welds, in lots by Line.',
    'Each lot is counted whole',
    'assigned the RT reject of weld W1 to welder A',
    'A reject is a result of Rejected or Repair required.',
    'Tracer of W1',
    'Withdrawn or dropped: 1',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toContain('Line P-2');
});

test('a long lot repeats its name and the heads on each page', async () => {
  const job = await openSampledJob({ lotBy: 'line' });
  for (let at = 0; at < 60; at++)
    await job.weld(1, `K${at}`, { line: at < 50 ? 'P-1' : `P-${at >> 1}` });
  await drawAtRandom(job.store, job.projectId);
  const pages = (await pagesOf(job)).filter((text) => text.includes('Line P-1 · RT 5%'));
  expect(pages.length).toBeGreaterThan(1);
  for (const text of pages) expect(text).toContain('Lot and welder');
});
