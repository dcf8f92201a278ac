import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from '@cantoo/pdf-lib';

import type { ObjectCopier } from './object-copier';
import type { PdfDocument } from '../pdf/pdfkit';

const OFF = PDFName.of('OFF');

interface Layers {
  OCGs: unknown[];
  D: { OFF: unknown[]; Order: [] };
}

const entryAt = (start: PDFObject | undefined, ...path: string[]): PDFObject | undefined =>
  path.reduce(
    (dict, key) => (dict instanceof PDFDict ? dict.lookup(PDFName.of(key)) : undefined),
    start,
  );

function listAt(start: PDFObject | undefined, ...path: string[]): PDFObject[] {
  const list = entryAt(start, ...path);
  return list instanceof PDFArray ? list.asArray() : [];
}

/**
 * Lists a page's layers in the report, each shown or hidden as the inspector saw it, on screen and
 * on paper alike. It must come before the page is copied.
 */
export function keepLayers(catalog: PDFDict, copier: ObjectCopier, document: PdfDocument): void {
  const properties = entryAt(catalog, 'OCProperties');
  const [on, off] = ['ON', 'OFF'].map((key) => new Set(listAt(properties, 'D', key)));
  const startsOff = entryAt(properties, 'D', 'BaseState') === OFF;
  for (const ref of listAt(properties, 'OCGs')) {
    const layer = catalog.context.lookup(ref);
    if (!(ref instanceof PDFRef && layer instanceof PDFDict)) continue;
    const isHidden =
      off?.has(ref) ||
      (startsOff && !on?.has(ref)) ||
      entryAt(layer, 'Usage', 'View', 'ViewState') === OFF;
    layer.delete(PDFName.of('Usage'));
    const none: Layers = { OCGs: [], D: { OFF: [], Order: [] } };
    const layers = (document._root.data.OCProperties ??= none) as Layers;
    layers.OCGs.push(copier.copy(ref));
    if (isHidden) layers.D.OFF.push(copier.copy(ref));
  }
}
