// Draws PDFs with pdf.js, for `stored-page.ts` and `map-pixels.ts`.
import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const PDFJS = 'node_modules/pdfjs-dist';
const SIDE = 700;
/** Out of 255. Less than this is the smoothing of an edge. */
const VISIBLE_DIFFERENCE = 64;
/** In pixels: the map's own hairline frame. */
const EDGE = 2;

const open = (bytes) =>
  getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    cMapUrl: `${PDFJS}/cmaps/`,
    wasmUrl: `${PDFJS}/wasm/`,
  }).promise;

const pagesOf = (pdf) =>
  Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));

/** Where the first picture, or form that stands for one, is drawn. */
async function sheetOn(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const at = fnArray.findIndex(
    (operator, index) =>
      operator === OPS.paintImageXObject ||
      (operator === OPS.paintFormXObjectBegin && String(argsArray[index][1]) === '0,0,1,1'),
  );
  if (at < 0) return null;
  const placing = argsArray[fnArray.lastIndexOf(OPS.transform, at)];
  const [width, , , up, x, bottom] = Util.transform([1, 0, 0, 1, 0, 0], placing);
  const isVector = fnArray[at] !== OPS.paintImageXObject;
  return { x, y: bottom + up, width, height: -up, isVector };
}

/** The box of the page, stretched over the pixels. */
async function paint(pdf, page, box, [width, height]) {
  const { canvas, context } = pdf.canvasFactory.create(width, height);
  const [across, down] = [width / box.width, height / box.height];
  const transform = [across, 0, 0, down, -box.x * across, -box.y * down];
  await page.render({ canvas, viewport: page.getViewport({ scale: 1 }), transform }).promise;
  return context.getImageData(EDGE, EDGE, width - 2 * EDGE, height - 2 * EDGE).data;
}

async function compare(report, sourceBytes, pairs) {
  const source = await open(sourceBytes);
  const results = [];
  for (const [sourceNumber, reportNumber] of pairs) {
    const [original, map] = [
      await source.getPage(sourceNumber),
      await report.getPage(reportNumber),
    ];
    const { width, height } = original.getViewport({ scale: 1 });
    const size = [width, height].map((side) => Math.round((side * SIDE) / Math.max(width, height)));
    const expected = await paint(source, original, { x: 0, y: 0, width, height }, size);
    const found = await paint(report, map, await sheetOn(map), size);
    let [inked, differing] = [0, 0];
    for (let at = 0; at < expected.length; at += 4) {
      const channels = [at, at + 1, at + 2];
      if (channels.some((each) => expected[each] < 255 - VISIBLE_DIFFERENCE / 2)) inked++;
      if (channels.some((each) => Math.abs(expected[each] - found[each]) > VISIBLE_DIFFERENCE))
        differing++;
    }
    results.push({ inked, differing });
  }
  await source.destroy();
  return results;
}

/** The middle of what is pure red in each box, in points. */
async function redSpots(pdf, boxes) {
  const spots = [];
  for (const box of boxes) {
    const size = [box.width, box.height].map((side) => Math.round(side * 2));
    const pixels = await paint(pdf, await pdf.getPage(box.page), box, size);
    const columns = size[0] - 2 * EDGE;
    let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
    for (let at = 0; at < pixels.length / 4; at++) {
      if (pixels[4 * at] < 200 || pixels[4 * at + 1] > 70 || pixels[4 * at + 2] > 70) continue;
      const [x, y] = [(at % columns) + EDGE, Math.floor(at / columns) + EDGE];
      [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
    }
    const x = box.x + ((left + right) / 2 / size[0]) * box.width;
    spots.push(right ? { x, y: box.y + ((top + bottom) / 2 / size[1]) * box.height } : null);
  }
  return spots;
}

const TASKS = {
  frames: async (pdf) =>
    (await pagesOf(pdf)).map(({ ref, view, rotate, userUnit }) => ({
      ref,
      view,
      rotate,
      userUnit,
    })),
  sheets: async (pdf) => Promise.all((await pagesOf(pdf)).map(sheetOn)),
  compare,
  redSpots,
};

export async function pixels(bytes, task, ...words) {
  const pdf = await open(bytes);
  const answer = await TASKS[task](pdf, ...words);
  await pdf.destroy();
  return answer;
}
