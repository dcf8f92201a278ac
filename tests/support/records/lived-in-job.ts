// The sample project made into a real job, with a revision, a cut-out, a log and an issued report.
import { attach } from '@/data/commands/attachments';
import { saveChecklist, saveStatement } from '@/data/commands/days/saved-words';
import { addRevision } from '@/data/commands/drawings/revisions';
import { addEntry } from '@/data/commands/entries/entries';
import { createDisposition } from '@/data/commands/labels/dispositions';
import { savePickList } from '@/data/commands/labels/pick-lists';
import { createStatusLabel } from '@/data/commands/labels/status-labels';
import { saveBranding } from '@/data/commands/reports/branding';
import { issueReport } from '@/data/commands/reports/issue-report';
import { setStatusByHand } from '@/data/commands/statuses/hand-status';
import { saveMapping } from '@/data/commands/weld-log/import-log';
import { cutOutWeld } from '@/data/commands/welds/cut-out';
import { updateWelds } from '@/data/commands/welds/welds';
import { discardStaged, stageFile } from '@/data/files/staged-files';
import { listDrawings } from '@/data/queries/drawings/drawings';
import { getReportSnapshot } from '@/data/queries/reports/report-snapshot';
import { pathsOfAttachment, THE_PROJECT } from '@/domain/attachments/attachment';
import { FULL_REPORT } from '@/domain/reports/report';
import { saveDraft } from '@/jobs/reports/save-draft';

import { stageSmallAttachment } from './attachments';
import { entryValues } from './entry-values';
import { addSampleProject } from './sample-project';
import { listWelds } from '../store/list-welds';
import type { NodeStore } from '../store/node-store';
import { importFile } from '../weld-log/weld-logs';

export async function addLivedInJob(store: NodeStore) {
  const projectId = await addSampleProject(store);
  store.sqlite.exec(
    'UPDATE projects SET isSample = 0; UPDATE inspectors SET isSample = 0; UPDATE entitlement SET isPro = 1',
  );
  const weldIds = (await store.read((db) => listWelds(db, projectId))).map(({ id }) => id);
  const [drawing] = await store.read((db) => listDrawings(db, projectId));

  const statusId = await createStatusLabel(store, {
    name: 'For UT',
    colorHex: '#5B2C91',
    mark: 'plus',
    isHidden: false,
  });
  const dispositionId = await createDisposition(store, {
    name: 'Send to UT',
    statusId,
    isHidden: false,
  });
  await addEntry(
    store,
    weldIds[1]!,
    entryValues({ dispositionId, method: 'MT', notes: 'Muñoz said “hold”\n=A1' }),
  );
  const procedure = await stageSmallAttachment(store, 'WPS-1');
  await attach(store, projectId, procedure, [THE_PROJECT]);
  await discardStaged(store, pathsOfAttachment(procedure));
  await setStatusByHand(store, weldIds[5]!, 'hold');
  await cutOutWeld(store, weldIds[16]!, {
    cutOutOn: '2027-01-05',
    replacements: [{ code: 'W-021' }],
  });
  const log = 'Weld No,UT Result,UT Date\nW-003,ACC,2027-01-04';
  await importFile(store, projectId, log);
  await saveMapping(store, 'weld no|ut result|ut date', { meanings: { ACC: 'accept' } });
  await savePickList(store, 'process', { words: '111\n141' });
  await saveChecklist(store, { name: 'Shop visit', questions: ['WPS posted?'] });
  await saveStatement(store, 'Seen by me.');
  await saveBranding(store, { logoPath: null, companyName: 'Ortiz Inspection', footerText: '' });

  const copy = async (path: string) =>
    stageFile(store, 'drawings', 'png', await store.files.read(path));
  const files = {
    imagePath: await copy(drawing!.thumbnailPath),
    thumbnailPath: await copy(drawing!.thumbnailPath),
  };
  const { widthPx, heightPx } = drawing!;
  const sheet = {
    ...files,
    widthPx,
    heightPx,
    pdfPath: null,
    sourceType: 'image',
    sourcePage: null,
  } as const;
  await addRevision(store, drawing!.id, sheet, { revision: 'C' }, null);
  await discardStaged(store, Object.values(files));

  const snapshot = await store.read((db) =>
    getReportSnapshot(db, projectId, FULL_REPORT, store.now()),
  );
  const reportId = await saveDraft(store, snapshot, (write) =>
    write(new TextEncoder().encode('%PDF-1.7')).then(() => 1),
  );
  await issueReport(store, reportId);
  await updateWelds(store, [weldIds[0]!], { size: '3/8' });
  return { projectId, drawingId: drawing!.id, weldIds };
}
