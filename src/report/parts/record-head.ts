// What opens a weld's record: its band, its facts, and what it replaced or was replaced by.
import { pinPlace } from '@/domain/pins/pin-arrangement';
import { isOwnKey } from '@/domain/records/own-fields';
import { WELD_FIELDS } from '@/domain/records/weld-fields';
import { joinParts } from '@/domain/records/wording';
import type { Relative, ReportWeld } from '@/domain/reports/report';
import { fieldsOf, fieldText } from '@/domain/welds/project-fields';
import { formatDate } from '@/lib/dates';

import { mapTarget, recordTarget, type Composition } from '../composition';
import { COLOR, INSET, RULE } from '../house-style';
import { factRows, type Fact } from './facts';
import { paragraph } from '../layout/strips';
import { NO_DRAWING } from '../names';
import { stageMarks, stagesWidth } from './stage-marks';
import { statusHead } from './status-basis';
import { KEY_WIDTH, statusKey } from './status-key';
import { widthOf } from '../layout/lines';
import type { Row } from '../layout/rows';

/** The weld's ID, stages and status, which the entries under it may not share. */
export function band(composition: Composition, weld: ReportWeld): Row {
  const { snapshot, type, width, names } = composition;
  const { leading } = type.subheading;
  const [style, label] = [
    { ...type.strong, leading },
    { ...type.label, leading },
  ];
  const [status, head] = [composition.status(weld.statusId), statusHead(snapshot)];
  const wanted = widthOf(status.name, style) + KEY_WIDTH + INSET + 1;
  const room = Math.min(width / 4, Math.max(width / 6 - INSET, wanted));
  const labelRoom = widthOf(head, label) + INSET;
  const labelAt = width - room - labelRoom;
  const stagesRoom = Math.min(labelAt - width / 4, stagesWidth(composition, weld.stages) + 1);
  const stagesAt = labelAt - 3 * INSET - stagesRoom;
  return {
    cells: [
      { x: INSET, strips: paragraph(names.weld(weld), type.subheading, stagesAt - 2 * INSET) },
      { x: stagesAt, strips: stageMarks(composition, weld.stages, stagesRoom, leading) },
      { x: labelAt, strips: paragraph(head, label, labelRoom) },
      { x: width - room, strips: statusKey(composition, status, room - INSET, { style }) },
    ],
    padding: 2.5,
    fill: COLOR.ground,
    ruleAbove: RULE.heavy,
    target: recordTarget(weld.id),
  };
}

/** Each name leads to that weld's record. */
export function lineageRows(composition: Composition, weld: ReportWeld): Row[] {
  if (!weld.cutOutOn && !weld.replacesId) return [];
  const { type, names, hasWeld } = composition;
  const { replaced, replacements } = composition.relatives(weld);
  const fact = (label: string, other: Relative): Fact => {
    const name = other.drawingId === weld.drawingId ? other.code : names.weld(other);
    return hasWeld(other.id)
      ? [label, name, recordTarget(other.id)]
      : [label, `${name} (not in this report)`];
  };
  const facts: Fact[] = [
    ...replaced.map((o) => fact('Replaces', o)),
    ['Cut out', weld.cutOutOn && formatDate(weld.cutOutOn)],
    // A Daily may be of a day before the cut-out.
    ...(weld.cutOutOn ? replacements : []).map((o) => fact('Replaced by', o)),
  ];
  return factRows(composition, facts, { columns: 4, style: type.strong }).map((row, index) => {
    return index === 0 ? { ...row, ruleAbove: RULE.hair } : row;
  });
}

export function weldFacts(composition: Composition, weld: ReportWeld): Fact[] {
  const drawing = composition.drawing(weld.drawingId);
  const place: Fact = drawing
    ? [
        joinParts('Drawing', !pinPlace(weld) && 'no pin'),
        composition.names.drawing(drawing.id),
        composition.mapPlaces.get(weld.id)?.target ??
          (composition.hasMap(drawing.id) ? mapTarget(drawing.id) : undefined),
      ]
    : ['Drawing', weld.loggedDrawing ?? NO_DRAWING];
  return [
    place,
    ...fieldsOf(composition.snapshot.project).map(({ key, label }): Fact => [
      isOwnKey(key) ? label : WELD_FIELDS[key].printedLabel,
      fieldText(weld, key),
    ]),
  ];
}
