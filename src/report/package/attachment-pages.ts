import { isPdf, type AttachmentPage } from '@/domain/attachments/attachment';
import { includedAttachments, type PackedAttachment } from '@/domain/package/package';
import { joinParts } from '@/domain/records/wording';
import type { ReportChoices } from '@/domain/reports/report';
import { Refusal } from '@/lib/failures';
import type { Box, Size } from '@/lib/plane';

import { attachmentFrame } from './attachment-frame';
import { attachmentTarget } from './targets';
import type { Composition, Section } from '../composition';
import { RULE } from '../house-style';
import { landscape, mapPaperOf, paperOf } from '../layout/paper';
import type { Numbered } from '../pdf/pdfkit';
import { SharedStreams } from '../pdf/shared-streams';

const TITLE = 'Attachments';
const PAGE_WORK = 20;
/** In points: longer than US Legal, so more likely a drawing than a form. */
const LARGE_SHEET = 1010;

function paperFor(attachment: PackedAttachment, page: Size, choices: ReportChoices): Size {
  const isLarge = isPdf(attachment) && Math.max(page.width, page.height) > LARGE_SHEET;
  const upright = isLarge ? mapPaperOf(choices) : paperOf(choices);
  return page.width > page.height ? landscape(upright) : upright;
}

/** At the top and centred, and never enlarged. */
function placeIn(body: Box, page: Size): Box {
  const scale = Math.min(1, body.width / page.width, body.height / page.height);
  const [width, height] = [page.width * scale, page.height * scale];
  return { x: body.x + (body.width - width) / 2, y: body.y, width, height };
}

async function embed(
  { file, read, picture }: Composition,
  page: AttachmentPage,
  shared: SharedStreams,
): Promise<Numbered | undefined> {
  if (!isPdf(page)) return (await picture(page.path))?.object;
  const { embedPage } = await import('../maps/vector-sheet');
  return read(page.path)
    .then((bytes) => embedPage(file.document, bytes, page, shared))
    .catch(() => undefined);
}

/** Reads and writes one page at a time, so memory does not grow with their number. */
export const attachmentPages: Section = {
  title: TITLE,
  isWanted: ({ attachments }) => includedAttachments(attachments).length > 0,
  work: ({ attachments }) =>
    includedAttachments(attachments).reduce((sum, { pages }) => sum + pages.length * PAGE_WORK, 0),
  bookmarks: ({ attachments }) =>
    includedAttachments(attachments).map((each) => ({
      title: joinParts(each.reference, each.name),
      target: attachmentTarget(each),
    })),
  async write(composition) {
    const { snapshot, flow } = composition;
    const included = includedAttachments(snapshot.attachments);
    const shared = new SharedStreams();
    for (const attachment of included) {
      for (const [index, page] of attachment.pages.entries()) {
        const object = await embed(composition, page, shared);
        // The list has promised it by now, so the package must not go out with a gap.
        if (!object) {
          throw new Refusal(
            `Page ${index + 1} of ${attachment.name} could not be copied. Replace its file, or leave it out.`,
          );
        }
        const frame = attachmentFrame(composition, attachment, index);
        flow.newPage(paperFor(attachment, page, snapshot.choices), frame);
        if (index === 0) flow.canvas.target(attachmentTarget(attachment), 0);
        if (index === 0 && attachment === included[0]) flow.canvas.target(TITLE, 0);
        const box = placeIn(flow.body, page);
        flow.canvas.picture(object, box);
        flow.canvas.rectangle(box, { pen: RULE.hair });
        await composition.advance(PAGE_WORK);
      }
    }
  },
};
