import { PDFArray, PDFDict, PDFHexString, PDFName, PDFNumber, PDFString } from '@cantoo/pdf-lib';

import { numbersOf, type Markup, type Plain } from '../markup/markup';

export const entry = (dict: PDFDict, key: string): unknown => dict.lookup(PDFName.of(key));

function toPlain(value: unknown): Plain {
  if (value instanceof PDFDict) return markupOf(value);
  if (value instanceof PDFArray) return value.asArray().map((_, at) => toPlain(value.lookup(at)));
  if (value instanceof PDFNumber) return value.asNumber();
  const isText =
    value instanceof PDFName || value instanceof PDFString || value instanceof PDFHexString;
  return isText ? value.decodeText() : undefined;
}

export const markupOf =
  (dict: PDFDict): Markup =>
  (key) =>
    toPlain(entry(dict, key));

export const numbersAt = (dict: PDFDict, key: string): number[] => numbersOf(markupOf(dict)(key));
