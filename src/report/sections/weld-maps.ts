import { pinPlace } from '@/domain/pin-arrangement';
import { prefixNote } from '@/domain/pin-text';
import { fitInside } from '@/domain/plane';
import type { Drawing, Weld } from '@/domain/records';
import { countOf, joinParts } from '@/domain/wording';

import { mapTarget, type Composition, type Section } from '../composition';
import { RULE } from '../house-style';
import { shorten, widthOf } from '../layout/lines';
import { landscape } from '../layout/paper';
import { rowsHeight, type Cell, type Row } from '../layout/rows';
import { beside, gap, paragraph } from '../layout/strips';
import { drawLostPicture } from '../parts/lost-picture';
import { drawPins, fitPins, isCrowded } from '../parts/pins';
import { KEY_WIDTH, statusKey } from '../parts/status-key';
import { tallyOf } from '../parts/tally';
import { fullDrawingName } from '../parts/wording';

const TITLE = 'Weld maps';
const MAP_WORK = 100;
const LEGEND_GAP = 18;
const LONGEST_STATUS = 160;
const NOTE_HEIGHT = 12;

function mapHeading({ flow, type }: Composition, drawing: Drawing): Row {
  const words = 'Weld map';
  const start = widthOf(words, type.heading) + 12;
  const room = flow.body.width - start;
  const style = { ...type.heading, color: type.body.color };
  const name = paragraph(shorten(fullDrawingName(drawing), style, room - 1), style, room);
  const strips = [...beside(paragraph(words, type.heading, start), start, name), gap(5)];
  return { cells: [{ x: 0, strips }], target: mapTarget(drawing.id) };
}

function legend(composition: Composition, welds: readonly Weld[]): Row[] {
  const { snapshot, flow, type } = composition;
  const lines: Cell[][] = [];
  let x = Infinity;
  for (const { status, count } of tallyOf(snapshot.statuses, welds)) {
    const words = shorten(status.name, type.body, LONGEST_STATUS);
    const keyWidth = KEY_WIDTH + widthOf(words, type.body) + 5;
    const countWidth = widthOf(String(count), type.strong) + LEGEND_GAP;
    if (x + keyWidth + countWidth > flow.body.width) {
      lines.push([]);
      x = 0;
    }
    const key = statusKey(composition, status, keyWidth, { words });
    const strips = beside(key, keyWidth, paragraph(String(count), type.strong, countWidth));
    lines.at(-1)?.push({ x, strips });
    x += keyWidth + countWidth;
  }
  return lines.map((cells) => ({ cells, padding: 2 }));
}

async function writeMap(composition: Composition, drawing: Drawing): Promise<void> {
  const { snapshot, flow, type, picture } = composition;
  const welds = snapshot.welds.filter((weld) => weld.drawingId === drawing.id);
  const shape = { width: drawing.widthPx, height: drawing.heightPx };
  flow.newPage(shape.width > shape.height ? landscape(flow.paper) : flow.paper);
  if (drawing === snapshot.drawings[0]) flow.canvas.target(TITLE, 0);
  flow.draw(mapHeading(composition, drawing));

  const keys = legend(composition, welds);
  const height = flow.room - rowsHeight(keys) - NOTE_HEIGHT - 6;
  const bounds = { x: flow.body.x, y: flow.y, width: flow.body.width, height };
  const sheet = fitInside(bounds, shape);
  const image = await picture(drawing.imagePath);
  if (image) flow.canvas.picture(image.object, sheet);
  flow.canvas.rectangle(bounds, { pen: RULE.hair });
  if (!image) drawLostPicture(flow.canvas, sheet, 'Drawing', type);
  const layout = await fitPins(composition, welds, sheet, bounds);
  drawPins(composition, layout);

  flow.y += height + 6;
  for (const row of keys) flow.draw(row);
  const unpinned = welds.filter((weld) => !pinPlace(weld)).length;
  const note = joinParts(
    countOf(welds.length, 'weld'),
    unpinned > 0 && `${unpinned} with no pin, listed in the weld index`,
    isCrowded(layout) && 'Some pins overlap',
    prefixNote(layout.prefix),
  );
  flow.canvas.text(shorten(note, type.small, bounds.width), bounds.x, flow.y + 9, type.small);
  // Nothing else goes on a map's page.
  flow.y = Infinity;
}

export const weldMaps: Section = {
  title: TITLE,
  isWanted: ({ drawings }) => drawings.length > 0,
  work: ({ drawings }) => drawings.length * MAP_WORK,
  bookmarks: ({ drawings }) =>
    drawings.map((drawing) => ({ title: fullDrawingName(drawing), target: mapTarget(drawing.id) })),
  async write(composition) {
    for (const drawing of composition.snapshot.drawings) {
      await writeMap(composition, drawing);
      await composition.advance(MAP_WORK);
    }
  },
};
