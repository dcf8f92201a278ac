import {
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';

import type { PageCopier } from './page-copier';

/** The flags Invisible, Hidden and NoView. */
const NOT_SHOWN = 1 | 2 | 32;

const entry = (dict: PDFDict, key: string): unknown => dict.lookup(PDFName.of(key));

function numbersAt(dict: PDFDict, key: string): number[] {
  const list = entry(dict, key);
  if (!(list instanceof PDFArray)) return [];
  return list.asArray().map((_, index) => list.lookup(index, PDFNumber).asNumber());
}

/** The upright box around a rectangle that has been through a matrix. */
function boundsOf(
  [x0 = 0, y0 = 0, x1 = 0, y1 = 0]: number[],
  [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[] = [],
): Record<'x' | 'y' | 'width' | 'height', number> {
  const xs = [x0, x1].flatMap((x) => [y0, y1].map((y) => a * x + c * y + e));
  const ys = [x0, x1].flatMap((x) => [y0, y1].map((y) => b * x + d * y + f));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

function shownAppearance(annotation: PDFDict): unknown {
  const [flags, appearances, state] = ['F', 'AP', 'AS'].map((key) => entry(annotation, key));
  if (flags instanceof PDFNumber && flags.asNumber() & NOT_SHOWN) return undefined;
  if (!(appearances instanceof PDFDict) || entry(annotation, 'Subtype') === PDFName.of('Popup'))
    return undefined;
  const byState = entry(appearances, 'N');
  if (!(byState instanceof PDFDict)) return appearances.get(PDFName.of('N'));
  return state instanceof PDFName ? byState.get(state) : undefined;
}

/** Adds the stamps and redlines of `original` to the resources of `page`, and gives what draws them. */
export function drawAppearances(
  original: PDFPageLeaf,
  page: PDFPageLeaf,
  copier: PageCopier,
): string {
  const { context } = page;
  const operators: string[] = [];
  for (const each of original.Annots()?.asArray() ?? []) {
    const annotation = original.context.lookup(each);
    if (!(annotation instanceof PDFDict)) continue;
    const ref = shownAppearance(annotation);
    if (!(ref instanceof PDFRef)) continue;
    const appearance = original.context.lookup(ref);
    if (!(appearance instanceof PDFRawStream)) continue;
    const from = boundsOf(numbersAt(appearance.dict, 'BBox'), numbersAt(appearance.dict, 'Matrix'));
    const to = boundsOf(numbersAt(annotation, 'Rect'));
    if (from.width === 0 || from.height === 0) continue;

    // An appearance may leave out that it is a form, and its layer is on the annotation.
    appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
    const [across, down] = [to.width / from.width, to.height / from.height];
    const place = concatTransformationMatrix(
      across,
      0,
      0,
      down,
      to.x - from.x * across,
      to.y - from.y * down,
    );
    const form = context.flateStream(`${place}\n${drawObject('Appearance')}`, {
      Type: 'XObject',
      Subtype: 'Form',
      // With room to spare: the appearance clips itself, and a second clip would thin its edge.
      BBox: [to.x - 9, to.y - 9, to.x + to.width + 9, to.y + to.height + 9],
      Resources: { XObject: { Appearance: copier.copy(ref) } },
    });
    copier.copyEntry(annotation, form.dict, 'OC');
    const name = PDFName.of(`Annotation.${operators.length}`);
    page.setXObject(name, context.register(form));
    operators.push(`${drawObject(name)}`);
  }
  return operators.join('\n');
}
