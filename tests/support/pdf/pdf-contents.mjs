// Finds with pdf.js what `read-pdf.ts` describes.
import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function placeOf(pdf, [reference, , , top]) {
  const index = await pdf.getPageIndex(reference);
  return { page: index + 1, y: (await pdf.getPage(index + 1)).view[3] - top };
}

/** A close-up repeats a whole sheet behind a small window, and is marked as an artifact. */
function lessExcerpts(items, tagOf, isEnd) {
  const open = [];
  return items.filter((item) => {
    if (isEnd(item)) open.pop();
    else if (tagOf(item) !== undefined) open.push(tagOf(item));
    return !open.includes('Artifact');
  });
}

async function picturesOn(page) {
  const height = page.view[3];
  const { fnArray, argsArray } = await page.getOperatorList();
  const [pictures, saved] = [[], []];
  let matrix = [1, 0, 0, -1, 0, height];
  const begins = [OPS.beginMarkedContent, OPS.beginMarkedContentProps];
  const steps = lessExcerpts(
    fnArray.map((operator, index) => ({ operator, args: argsArray[index] })),
    ({ operator, args }) => (begins.includes(operator) ? (args[0].name ?? args[0]) : undefined),
    ({ operator }) => operator === OPS.endMarkedContent,
  );
  steps.forEach(({ operator, args }) => {
    if (operator === OPS.save) saved.push(matrix);
    if (operator === OPS.restore) matrix = saved.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, args);
    if (operator !== OPS.paintImageXObject) return;
    const [width, , , up, x, bottom] = matrix;
    pictures.push({ x, y: bottom + up, width, height: -up, widthPx: args[1], heightPx: args[2] });
  });
  return pictures;
}

async function render(pdf, number) {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: 2 });
  const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  return context;
}

function darkest(context, { x, y, width, height }) {
  const area = [x, y, width, height].map((value) => Math.round(value * 2));
  const pixels = context.getImageData(...area).data;
  let found = [255, 255, 255];
  for (let at = 0; at < pixels.length; at += 4) {
    const color = [...pixels.subarray(at, at + 3)];
    if (color[0] + color[1] + color[2] < found[0] + found[1] + found[2]) found = color;
  }
  return found;
}

async function contentsOf(pdf, number) {
  const page = await pdf.getPage(number);
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent({
    disableNormalization: true,
    includeMarkedContent: true,
  });
  const texts = lessExcerpts(
    items,
    ({ tag }) => tag,
    ({ type }) => type === 'endMarkedContent',
  )
    .filter(({ str }) => str?.trim())
    .map(({ str, transform: [size, , , , x, baseline], width: across }) => {
      return { text: str, x, y: height - baseline - size * 0.7, width: across, height: size * 0.7 };
    });
  const links = [];
  for (const { subtype, rect, dest } of await page.getAnnotations()) {
    if (subtype !== 'Link') continue;
    const [x, bottom, right, top] = rect;
    links.push({
      x,
      y: height - top,
      width: right - x,
      height: top - bottom,
      to: await placeOf(pdf, dest),
    });
  }
  const text = texts.map((item) => item.text).join(' ');
  return { number, width, height, text, texts, links };
}

async function eachPage(pdf, read) {
  const answers = [];
  for (let number = 1; number <= pdf.numPages; number++) answers.push(await read(number));
  return answers;
}

async function words(pdf) {
  const pages = await eachPage(pdf, (number) => contentsOf(pdf, number));
  const bookmarks = [];
  for (const { title, dest, items } of (await pdf.getOutline()) ?? []) {
    bookmarks.push({
      title,
      children: items.map((item) => item.title),
      ...(await placeOf(pdf, dest)),
    });
  }
  const { info } = await pdf.getMetadata();
  return { pages, text: pages.map((page) => page.text).join('\n'), bookmarks, info };
}

async function colors(pdf, probes) {
  const [found, rendered] = [[], {}];
  for (const probe of probes)
    found.push(darkest((rendered[probe.page] ??= await render(pdf, probe.page)), probe));
  return found;
}

const pictures = (pdf) => eachPage(pdf, async (number) => picturesOn(await pdf.getPage(number)));

export const CONTENTS = { words, pictures, colors };

export async function contents(data, task, ...input) {
  const pdf = await getDocument({ data, verbosity: 0, stopAtErrors: true }).promise;
  const answer = await CONTENTS[task](pdf, ...input);
  await pdf.destroy();
  return answer;
}
