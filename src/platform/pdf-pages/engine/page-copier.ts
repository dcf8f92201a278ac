import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { latin1toString } from '@exodus/bytes/single-byte.js';

const namesOf = (...names: string[]): Set<PDFObject | undefined> =>
  new Set(names.map((name) => PDFName.of(name)));

/** Nothing drawn needs these, and they lead to the rest of the file. */
const FOREIGN_TYPES = namesOf(
  'Catalog',
  'Pages',
  'Page',
  'Annot',
  'Action',
  'Filespec',
  'EmbeddedFile',
  'Metadata',
);
const FOREIGN_STREAM_KEYS = namesOf('Metadata', 'PieceInfo', 'AF', 'OPI', 'Ref', 'Alternates');

/** Pages often share one list of these. Colour spaces are left whole: some apply unnamed. */
const NAMED_RESOURCES = namesOf('XObject', 'Font', 'Pattern', 'Shading', 'ExtGState', 'Properties');

export const contentOf = (stream: PDFRawStream): Uint8Array => decodePDFRawStream(stream).decode();

function namesIn(content: Uint8Array): Set<PDFName> {
  const tokens = new Set(latin1toString(content).match(/\/[^\0\t\n\f\r ()<>[\]{}/%]*/g));
  return new Set([...tokens].map((token) => PDFName.of(token.slice(1))));
}

/** Copies objects into another file. pdf-lib's own copier follows every link, to other pages too. */
export class PageCopier {
  private readonly copies = new Map<PDFRef, PDFRef>();

  constructor(
    private readonly source: PDFContext,
    private readonly target: PDFContext,
  ) {}

  copy(object: PDFObject | undefined): PDFObject {
    if (object instanceof PDFRef) return this.copyReferenced(object);
    if (object instanceof PDFRawStream) return this.copyStream(object);
    if (object instanceof PDFArray)
      return this.target.obj(object.asArray().map((each) => this.copy(each)));
    if (!(object instanceof PDFDict)) return object ?? PDFNull;
    return FOREIGN_TYPES.has(object.lookup(PDFName.Type)) ? PDFNull : this.copyDict(object);
  }

  copyEntry(from: PDFDict, to: PDFDict, name: string): void {
    const value = from.get(PDFName.of(name));
    if (value) to.set(PDFName.of(name), this.copy(value));
  }

  /** Those of `resources` that `content` names. */
  usedResources(resources: PDFDict | undefined, content: Uint8Array): PDFDict {
    const used = namesIn(content);
    const kept = this.target.obj({});
    for (const [kind, value] of resources?.entries() ?? []) {
      const list = this.source.lookup(value);
      const isNamed = NAMED_RESOURCES.has(kind) && list instanceof PDFDict;
      kept.set(kind, isNamed ? this.copyDict(list, (name) => used.has(name)) : this.copy(value));
    }
    return kept;
  }

  private copyReferenced(ref: PDFRef): PDFRef {
    let copy = this.copies.get(ref);
    if (!copy) {
      copy = this.target.nextRef();
      this.copies.set(ref, copy);
      this.target.assign(copy, this.copy(this.source.lookup(ref)));
    }
    return copy;
  }

  private copyDict(dict: PDFDict, isKept = (_key: PDFName): boolean => true): PDFDict {
    const copy = this.target.obj({});
    for (const [key, value] of dict.entries()) if (isKept(key)) copy.set(key, this.copy(value));
    return copy;
  }

  private copyStream(stream: PDFRawStream): PDFObject {
    if (FOREIGN_TYPES.has(stream.dict.lookup(PDFName.Type))) return PDFNull;
    const dict = this.copyDict(
      stream.dict,
      (key) => key !== PDFName.Resources && key !== PDFName.Length && !FOREIGN_STREAM_KEYS.has(key),
    );
    const resources = stream.dict.lookup(PDFName.Resources);
    if (resources instanceof PDFDict) {
      dict.set(PDFName.Resources, this.usedResources(resources, contentOf(stream)));
    }
    return PDFRawStream.of(dict, stream.contents);
  }
}
