// The text of the weld log's cells. It is set smaller and closer than in an upright table.
import { dayPerformed } from '@/domain/entries/imported-entries';
import type { LoggedResult } from '@/domain/package/log-rows';
import type { PackedAttachment } from '@/domain/package/package';
import type { Entry, Id } from '@/domain/records';
import { isImported } from '@/domain/statuses/entry-order';
import { formatDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import { attachmentTarget } from './targets';
import type { Composition } from '../composition';
import { COLOR } from '../house-style';
import { breakLines, widthOf } from '../layout/lines';
import { baselineAt, inLines, paragraph, spaced, type Piece, type Strip } from '../layout/strips';
import { statusKey } from '../parts/status-key';
import type { TextStyle } from '../pdf/canvas';

export const IMPORTED_MARK = '†';
export const TECHNICIAN_MARK = '‡';
export const PHRASE_GAP = 5;
const RESULT_GAP = 3;

export interface LogSetting extends Composition {
  styles: Record<'plain' | 'strong' | 'muted' | 'link', TextStyle>;
  citedBy(entryId: Id): PackedAttachment[];
}

export function logSetting(composition: Composition): LogSetting {
  const { type, snapshot } = composition;
  const strong = { ...type.caption, fontFace: type.strong.fontFace };
  const cited = groupBy(
    (snapshot.attachments ?? []).flatMap((attachment) =>
      attachment.citations.map(({ entryId }) => ({ entryId, attachment })),
    ),
    ({ entryId }) => entryId,
  );
  return {
    ...composition,
    styles: {
      plain: type.caption,
      strong,
      muted: type.small,
      link: { ...strong, color: COLOR.accent },
    },
    citedBy: (entryId) => cited.get(entryId)?.map(({ attachment }) => attachment) ?? [],
  };
}

/** Words that stay on one line, unless they are too long for a line of their own. */
export interface Phrase {
  text: string;
  style: TextStyle;
  /** Set before the text, in the heads' type. */
  label?: string;
  link?: string;
}

export function phraseLines(
  { type }: LogSetting,
  phrases: readonly Phrase[],
  width: number,
  gap = PHRASE_GAP,
): Strip[] {
  const { leading, size } = type.caption;
  const baseline = baselineAt(leading / 2, size);
  const pieces = phrases.flatMap(({ text, style, label, link }) => {
    const indent = label ? widthOf(`${label} `, type.label) + 1 : 0;
    const lines = breakLines(text, style, width - indent);
    return lines.map((line, index): Piece => {
      const used = lines.length > 1 ? width : indent + widthOf(line, style);
      return {
        width: used,
        draw(canvas, x, top) {
          if (label && index === 0) canvas.text(label, x, top + baseline, type.label);
          canvas.text(line, x + indent, top + baseline, style);
          if (link) canvas.link({ x, y: top, width: used, height: leading }, link);
        },
      };
    });
  });
  return inLines(pieces, { width, gap, leading });
}

/** `[A3]`, each leading to that attachment. */
export const attachmentPhrases = ({ styles, citedBy }: LogSetting, { id }: Entry): Phrase[] =>
  citedBy(id).map((each) => ({
    text: `[${each.reference}]`,
    style: styles.link,
    link: attachmentTarget(each),
  }));

/** Its report, its attachments and its date. */
export function entryPhrases(setting: LogSetting, entry: Entry): Phrase[] {
  const { plain, muted } = setting.styles;
  const cited = attachmentPhrases(setting, entry);
  const day = dayPerformed(entry);
  const date = `${day ? formatDate(day) : 'No date'}${isImported(entry) ? IMPORTED_MARK : ''}`;
  return [
    ...(entry.reportNumber
      ? [{ text: entry.reportNumber, style: plain, link: cited[0]?.link }]
      : []),
    ...cited,
    { text: date, style: muted },
    ...(entry.technicianName
      ? [{ text: entry.technicianName + TECHNICIAN_MARK, style: muted }]
      : []),
  ];
}

function repairPhrases({ styles }: LogSetting, { repair }: Entry): Phrase[] {
  if (!repair) return [];
  const { number, welder } = repair;
  return [`After repair ${number}`, ...(welder ? [`by ${welder}`] : [])].map((text) => ({
    text,
    style: styles.plain,
  }));
}

export function resultsCell(
  setting: LogSetting,
  results: readonly LoggedResult[],
  width: number,
): Strip[] {
  const { styles, status } = setting;
  const blocks = results.map(({ words, isCurrent, entry }) => {
    const style = isCurrent ? styles.strong : styles.plain;
    if (!entry) return paragraph(words, style, width);
    return [
      ...(entry.statusId
        ? statusKey(setting, status(entry.statusId), width, { words, style })
        : paragraph(words, style, width)),
      ...phraseLines(setting, entryPhrases(setting, entry), width),
      ...phraseLines(setting, repairPhrases(setting, entry), width, 2),
    ];
  });
  return spaced(RESULT_GAP, ...blocks);
}
