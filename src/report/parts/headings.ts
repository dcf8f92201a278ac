import type { Composition } from '../composition';
import { RULE, SECTION_GAP } from '../house-style';
import { plainRow, rowsHeight, type Row } from '../layout/rows';
import { gap, paragraph, type Strip } from '../layout/strips';

/** A section's heading, which is also where its bookmark leads. */
export function heading(
  { type, width }: Composition,
  title: string,
  note: string | Strip[] = [],
): Row {
  const strips = [
    ...paragraph(title, type.heading, width),
    ...(typeof note === 'string' ? paragraph(note, type.small, width) : note),
    gap(5),
  ];
  return { ...plainRow(strips), target: title };
}

/** Atop the further pages of a section or record. */
export const continued = ({ type, width }: Composition, title: string): Row =>
  plainRow([...paragraph(`${title}, continued`, type.strong, width), gap(4)]);

/** For a section with nothing in it, so that the reader knows that nothing was lost. */
export function writeEmptySection(composition: Composition, title: string, why: string): void {
  const { flow, type, width } = composition;
  const rows = [
    heading(composition, title),
    { ...plainRow(paragraph(why, type.soft, width)), padding: 5, ruleAbove: RULE.heavy },
  ];
  flow.skip(SECTION_GAP);
  flow.makeRoomForEnd(rowsHeight(rows) + composition.closingHeight());
  flow.add(...rows);
}
