import { WELD_FIELDS, type WeldFieldKey } from '@/domain/records/weld-fields';
import { countOf } from '@/domain/records/wording';
import type { ReportSnapshot, ReportWeld } from '@/domain/reports/report';
import { numberAndIssue } from '@/domain/reports/report-series';
import { REQUEST_LABELS } from '@/domain/requests/request';
import { factText } from '@/domain/welds/weld-facts';
import { dayOf, formatDate } from '@/lib/dates';

import { mapTarget, recordTarget, type Composition, type Section } from '../composition';
import { SECTION_GAP } from '../house-style';
import { rowsHeight } from '../layout/rows';
import { paragraph } from '../layout/strips';
import { factRows } from '../parts/facts';
import { letterheadRows } from '../parts/letterhead';
import { pageReference } from '../parts/page-reference';
import { ownSigner, signatureBlock } from '../parts/signature-block';
import { writeTable, type Column } from '../parts/table';

const TITLE = 'Request';

type Part = [head: string, text: (weld: ReportWeld) => string | null | undefined];

const fact = (key: WeldFieldKey, head: string = WELD_FIELDS[key].printedLabel): Part => [
  head,
  (weld) => factText(weld, key),
];

/** Two facts, one under the other, so that all fit an upright page. One that no weld has is left out. */
function stacked({ snapshot, type }: Composition, ...all: Part[]): Column<ReportWeld> {
  const parts = all.filter(([, text]) => snapshot.welds.some(text));
  // A dash keeps the other value under its own head.
  const linesOf = (weld: ReportWeld): string[] => parts.map(([, text]) => text(weld) || '–');
  const heads = parts.map(([head]) => head);
  return {
    head: heads.join('\n'),
    text: (weld) => linesOf(weld).reduce((a, b) => (b.length > a.length ? b : a), ''),
    cell: (weld, width) =>
      linesOf(weld).flatMap((line, at) => paragraph(line, at === 0 ? type.body : type.soft, width)),
  };
}

function columnsOf(composition: Composition): Column<ReportWeld>[] {
  const { snapshot, type, names, hasMap } = composition;
  const mapOf = ({ drawingId, pinX }: ReportWeld): string | null =>
    drawingId && pinX !== null && hasMap(drawingId) ? mapTarget(drawingId) : null;
  const drawing: Part = ['Drawing', (weld) => names.drawing(weld.drawingId) ?? weld.loggedDrawing];
  return [
    { head: 'Weld', text: ({ code }) => code, style: type.strong },
    stacked(composition, fact('line'), drawing),
    stacked(composition, fact('spool', 'Spool'), fact('location')),
    stacked(composition, fact('welders', 'Welder'), fact('process')),
    stacked(composition, fact('size', 'Size'), fact('thickness')),
    stacked(composition, fact('material'), fact('jointType', 'Joint')),
    { head: 'Reason', text: ({ id }) => snapshot.request?.reasons[id] },
    {
      head: 'Map',
      text: (weld) => mapOf(weld) && '000',
      align: 'right',
      cell(weld, width) {
        const target = mapOf(weld);
        return target ? [pageReference(composition, target, width)] : [];
      },
    },
  ];
}

function extent({ welds, request, earlierIssues = [] }: ReportSnapshot): string {
  const leftOut = Object.keys(request?.reasons ?? {}).length - welds.length;
  const replaced = earlierIssues.at(-1);
  return [
    `${countOf(welds.length, 'weld')} awaiting ${request?.method}.`,
    leftOut > 0 && `Left out: ${countOf(leftOut, 'weld')} of this request no longer awaited.`,
    replaced && `This replaces the issue of ${formatDate(dayOf(replaced))}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const requestSheet: Section = {
  title: TITLE,
  work: ({ welds }) => welds.length,
  async write(composition) {
    const { snapshot, flow, type } = composition;
    const { request, welds } = snapshot;
    const head = await letterheadRows(composition, {
      title: `NDE request: ${request?.method}`,
      number: `No. ${numberAndIssue(snapshot)}`,
      facts: [
        [REQUEST_LABELS.addressee, request?.addressee],
        [REQUEST_LABELS.method, request?.method],
        [REQUEST_LABELS.neededBy, request?.neededBy && formatDate(request.neededBy)],
        ['Requested by', snapshot.inspector.name],
      ],
    });
    const instructions = factRows(
      composition,
      [[REQUEST_LABELS.instructions, request?.instructions]],
      {
        columns: 1,
        style: type.body,
        isBoxed: true,
      },
    );
    flow.canvas.target(TITLE, 0);
    for (const row of [...head, ...instructions]) flow.add(row);
    const signatures = signatureBlock(composition, [
      { ...ownSigner(composition), role: 'Requested by' },
      { role: 'Received for the NDE crew', name: request?.addressee ?? null },
    ]);
    // The signatures come before the maps, and must not stand on a page with no weld.
    const closingHeight = (): number => SECTION_GAP + rowsHeight(signatures);
    await writeTable(
      { ...composition, closingHeight },
      {
        title: 'Welds to examine',
        note: extent(snapshot),
        whenEmpty: 'No weld is awaited.',
        items: welds,
        target: ({ id }) => recordTarget(id),
        columns: columnsOf(composition),
      },
    );
    flow.skip(SECTION_GAP);
    flow.add(...signatures);
  },
};
