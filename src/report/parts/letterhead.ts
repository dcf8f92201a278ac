// What heads the first page of every paper, so that they read as one firm's stationery.
import type { Project } from '@/domain/records';
import { EXAMINATION_NAMES } from '@/domain/records/examination';
import { dayOf, formatDate } from '@/lib/dates';
import type { Size } from '@/lib/plane';

import type { Composition } from '../composition';
import { reportTitle, RULE } from '../house-style';
import { factRows, type Fact } from './facts';
import { widthOf } from '../layout/lines';
import { sizeToFit } from '../layout/paper';
import { spacer, type Row } from '../layout/rows';
import { gap, heightOf, paragraph, type Strip } from '../layout/strips';

const COMPACT_LOGO: Size = { width: 140, height: 34 };
const GUTTER = 16;

/** A subscriber's logo and company name, over a rule. Nothing where there is neither. */
export async function brandRows(
  { snapshot, type, width, picture }: Composition,
  logoRoom: Size,
): Promise<Row[]> {
  const { logoPath, companyName } = snapshot.branding ?? {};
  const logo = logoPath ? await picture(logoPath) : null;
  if (!logo && !companyName) return [];
  const size = logo ? sizeToFit(logo, logoRoom) : { width: 0, height: 0 };
  const mark: Strip = {
    height: size.height,
    draw: (canvas, x, y) => logo && canvas.picture(logo.object, { x, y, ...size }),
  };
  const start = logo ? size.width + GUTTER : 0;
  const name = paragraph(companyName, type.subheading, width - start, logo ? 'right' : 'left');
  const centring = gap(Math.max(0, size.height - heightOf(name)) / 2);
  const cells = [
    { x: 0, strips: [mark] },
    { x: start, strips: [centring, ...name] },
  ];
  const air = logoRoom.height / 6;
  return [{ cells }, { ...spacer(air), ruleBelow: RULE.heavy }, spacer(1.6 * air)];
}

export const projectFacts = (project: Project): Fact[] => [
  ['Client', project.client],
  [EXAMINATION_NAMES.contractor, project.examination.contractor],
  ['Site', project.site],
  ['Job number', project.jobNumber],
  ['Permit number', project.permitNumber],
];

export interface Letterhead {
  /** The kind's own title by default. */
  title?: string;
  /** `No. 004` by default. */
  number?: string;
  /** The day on which the paper is made, by default. */
  date?: string;
  /** The paper's own, which follow the project's. Empty ones are skipped. */
  facts?: readonly Fact[];
}

/** Branding, title, project, number, date and a ruled block of facts, for a paper with no cover. */
export async function letterheadRows(
  composition: Composition,
  head: Letterhead = {},
): Promise<Row[]> {
  const { snapshot, type, width } = composition;
  const { project } = snapshot;
  const {
    title = reportTitle(snapshot.choices),
    number = `No. ${snapshot.number}`,
    date = formatDate(dayOf(snapshot.generatedAt)),
    facts = [],
  } = head;
  const numberStyle = { ...type.heading, color: type.strong.color };
  const dateStyle = { ...type.lead, leading: type.subheading.leading };
  const wanted = Math.max(widthOf(number, numberStyle), widthOf(date, dateStyle)) + 1;
  const right = Math.min(0.4 * width, wanted);
  const left = width - right - GUTTER;
  const cells = [
    {
      x: 0,
      strips: [
        ...paragraph(title, type.heading, left),
        ...paragraph(project.name, type.subheading, left),
      ],
    },
    {
      x: width - right,
      strips: [
        ...paragraph(number, numberStyle, right, 'right'),
        ...paragraph(date, dateStyle, right, 'right'),
      ],
    },
  ];
  return [
    ...(await brandRows(composition, COMPACT_LOGO)),
    { cells },
    spacer(6),
    ...factRows(
      composition,
      [...projectFacts(project), ['Acceptance standard', project.examination.standard], ...facts],
      { columns: 4, style: type.body, isBoxed: true },
    ),
  ];
}
