import { expiryWarning } from '@/domain/inspectors/certificate';
import { EXAMINATION_KEYS, EXAMINATION_NAMES } from '@/domain/records/examination';
import { countOf, joinParts } from '@/domain/records/wording';
import { followUpDay, type ReportSnapshot } from '@/domain/reports/report';
import { printedEntries, printedPhotos } from '@/domain/reports/report-lines';
import { openItemsOf } from '@/domain/reports/report-open-items';
import { SERIES } from '@/domain/reports/report-series';
import { isNote } from '@/domain/statuses/entry-order';
import { filteredValues, filteredValueText } from '@/domain/welds/weld-filter';
import { dayOf, formatDate, instantInFull } from '@/lib/dates';

import type { Composition, Section } from '../composition';
import { INSET, reportTitle, RULE } from '../house-style';
import { widthOf } from '../layout/lines';
import { plainRow, rowsHeight, type Row } from '../layout/rows';
import { beside, gap, paragraph } from '../layout/strips';
import {
  attachmentsNote,
  importedEntries,
  inspectionPeriod,
  outstandingNote,
  technicianEntries,
} from '../parts/cover-notes';
import { factRows, type Fact } from '../parts/facts';
import { heading } from '../parts/headings';
import { brandRows, projectFacts } from '../parts/letterhead';
import { openItemRows } from '../parts/open-items';
import { pageReference } from '../parts/page-reference';
import { scopeSentence } from '../parts/scope-sentence';
import { alsoInspectedBy } from '../parts/signers';
import { awaitedText, countingRule, requiredText } from '../parts/status-basis';
import { flowTable } from '../parts/table-flow';
import { totalRows } from '../parts/totals';

const TITLE = 'Cover';
const LOGO = { width: 170, height: 52 };
/** Closer than sections stand, so that the first page holds more open items. */
const GAP = 12;

function titleBlock(composition: Composition): Row[] {
  const { snapshot, type } = composition;
  const { project, inspector } = snapshot;
  const { certNumber, certExpiry } = inspector;
  const verb = expiryWarning(inspector, dayOf(snapshot.generatedAt)) ? 'Expired' : 'Valid through';
  const certification = [certNumber, certExpiry && `${verb} ${formatDate(certExpiry)}`];
  const { examination } = project;
  const ofProject: Fact[] = [
    ...projectFacts(project),
    ['Project start', project.startDate && formatDate(project.startDate)],
  ];
  const job = ofProject.filter(([, value]) => value);
  // One row leads. The others join the examination details, which leaves room for open items.
  const leading = job.length === 4 ? 4 : 3;
  const details = [
    ...job.slice(leading),
    ...EXAMINATION_KEYS.filter((key) => key !== 'contractor' && examination[key]).map(
      (key): Fact => [EXAMINATION_NAMES[key], examination[key]],
    ),
  ];
  const savesRow = Math.ceil(details.length / 4) < Math.ceil(details.length / 3);
  const grid = (facts: Fact[], style = type.lead, columns = 3): Row[] =>
    factRows(composition, facts, { columns, style, isBoxed: true });
  return [
    ...grid([
      [`${SERIES[snapshot.series].noun} number`, snapshot.number],
      [`${SERIES[snapshot.series].noun} date`, instantInFull(snapshot.generatedAt)],
      inspectionPeriod(snapshot),
    ]),
    ...grid(job.slice(0, leading), type.lead, leading),
    ...grid([
      ['Inspector', inspector.name],
      ['Certification', certification.filter(Boolean).join('\n')],
      ['Inspector’s company', inspector.company],
    ]),
    ...grid([alsoInspectedBy(snapshot)], type.lead, 1),
    ...grid(details, type.body, savesRow ? 4 : 3),
    ...grid([['Scope', project.scopeNotes]], type.body, 1),
  ];
}

function extent(snapshot: ReportSnapshot): string {
  const { welds, choices, amendments } = snapshot;
  const entries = welds.flatMap((weld) => printedEntries(weld, snapshot));
  const notes = entries.filter(isNote).length;
  const photos = entries.reduce((sum, entry) => sum + printedPhotos(entry, choices).length, 0);
  const followUps = welds.flatMap(({ followUpDue }) => followUpDue ?? []);
  const due = followUps.filter((day) => day <= followUpDay(snapshot)).length;
  return joinParts(
    countOf(entries.length - notes, 'inspection entry', 'inspection entries'),
    notes > 0 && countOf(notes, 'note'),
    photos > 0 && countOf(photos, 'photo'),
    due > 0 && `${countOf(due, 'weld')} with a follow-up due`,
    followUps.length > due && `${countOf(followUps.length - due, 'weld')} with a later follow-up`,
    amendments.length > 0 && countOf(amendments.length, 'amendment'),
  );
}

function summaryRows(composition: Composition): Row[] {
  const { snapshot, type, width } = composition;
  return [
    heading(composition, 'Summary', extent(snapshot)),
    ...totalRows(composition),
    plainRow([gap(3), ...paragraph(countingRule(composition), type.small, width)]),
  ];
}

/** What the totals alone would hide. */
function noteRows(composition: Composition): Row[] {
  const { snapshot, type } = composition;
  const grid = (columns: number, ...facts: Fact[]): Row[] =>
    factRows(composition, facts, { columns, style: type.body, isBoxed: true });
  return [
    ...(snapshot.welds.length > 0
      ? grid(2, ['Awaiting', awaitedText(snapshot)], ['Required stages', requiredText(snapshot)])
      : []),
    ...factRows(composition, [['Outstanding', outstandingNote(snapshot)]], {
      columns: 1,
      style: type.strong,
      isBoxed: true,
    }),
    ...grid(
      1,
      ['From a weld log', importedEntries(snapshot)],
      ['From a technician', technicianEntries(snapshot)],
      ['Attachments', attachmentsNote(snapshot)],
    ),
  ];
}

/** Down each column and then across. */
function contentsRows(composition: Composition): Row[] {
  const { type, width } = composition;
  const contents = composition.contents();
  const across = width + 3 * INSET;
  const widest = Math.max(...contents.map(({ title }) => widthOf(`${title} 000`, type.body)));
  const columns = widest + 5 * INSET > across / 4 ? 3 : 4;
  const depth = Math.ceil(contents.length / columns);
  const step = across / columns;
  const room = step - 5 * INSET;
  return Array.from({ length: depth }, (_, line) => ({
    cells: contents
      .filter((__, index) => index % depth === line)
      .map(({ title }, column) => ({
        x: column * step + INSET,
        link: title,
        strips: beside(paragraph(title, type.body, room), 0, [
          pageReference(composition, title, room),
        ]),
      })),
    padding: 3,
    ruleAbove: line === 0 ? RULE.heavy : undefined,
    ruleBelow: RULE.hair,
  }));
}

/** With the line or test package, by which one binder is told from the next. */
const titleOf = ({ project, choices }: ReportSnapshot): string =>
  joinParts(
    reportTitle(choices),
    ...filteredValues(choices.values).map((pair) => filteredValueText(project, pair)),
  );

export const cover: Section = {
  title: TITLE,
  work: (snapshot) => 1 + openItemsOf(snapshot).length,
  async write(composition) {
    const { snapshot, flow, type, width } = composition;
    const { name } = snapshot.project;
    const style = widthOf(name, type.title) > 1.6 * width ? type.longTitle : type.title;
    flow.canvas.target(TITLE, 0);
    flow.add(...(await brandRows(composition, LOGO)));
    flow.add(plainRow([...paragraph(titleOf(snapshot), type.heading, width), gap(2)]));
    const about = paragraph(scopeSentence(snapshot), type.lead, width);
    flow.add(plainRow([...paragraph(name, style, width), ...about, gap(12)]));
    for (const row of titleBlock(composition)) flow.add(row);

    await composition.progress();
    const hasWelds = snapshot.welds.length > 0;
    const summary = hasWelds ? summaryRows(composition) : [];
    await composition.progress();
    const notes = noteRows(composition);
    // However many items are open, the totals stay on the first page.
    const room = flow.room - rowsHeight([...summary, ...notes]) - 3 * GAP;
    let open = await openItemRows(composition, room);
    // Unless the title block is too tall for that: then the items may fill the page.
    if (open.rest && rowsHeight([...open.rows, ...summary]) + 2 * GAP > flow.room)
      open = await openItemRows(composition, flow.room - GAP);

    function add(rows: Row[], together: number): void {
      if (rows.length === 0) return;
      flow.skip(GAP);
      flow.add(...rows.slice(0, together));
      for (const row of rows.slice(together)) flow.add(row);
    }
    if (hasWelds) add(open.rows, 3);
    add(summary, summary.length);
    add(notes, 1);
    const contents = (): Row[] => [heading(composition, 'Contents'), ...contentsRows(composition)];
    if (composition.file.pageCount > 0 || open.rest || GAP + rowsHeight(contents()) > flow.room)
      composition.fillCoverPage();
    add(contents(), Infinity);
    if (open.rest) await flowTable(composition, open.rest);
    await composition.advance(1 + open.shown);
  },
};
