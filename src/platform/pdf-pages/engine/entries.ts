import { PDFArray, PDFName, PDFNumber, type PDFDict } from '@cantoo/pdf-lib';

export const entry = (dict: PDFDict, key: string): unknown => dict.lookup(PDFName.of(key));

export function numbersIn(list: unknown): number[] {
  if (!(list instanceof PDFArray)) return [];
  return list.asArray().map((_, index) => list.lookup(index, PDFNumber).asNumber());
}

export const numbersAt = (dict: PDFDict, key: string): number[] => numbersIn(entry(dict, key));
