import { override, type Dict, type Internals } from './internals';
import type { Markup, Plain, ShownPage } from '../markup/markup';
import { plainMarkup } from '../markup/plain-markup';

export function drawPlainMarkups(internals: Internals): void {
  const { Annotation, Name, Page, Stream, stringToPDFString } = internals;

  function toPlain(value: unknown): Plain {
    if (value instanceof Name) return value.name;
    if (value instanceof internals.Dict) return markupOf(value);
    if (Array.isArray(value)) return value.map(toPlain);
    if (typeof value === 'string') return stringToPDFString(value);
    return typeof value === 'number' ? value : undefined;
  }
  const markupOf =
    (dict: Dict): Markup =>
    (key) =>
      toPlain(dict.getArray(key));

  function toDict(entries: object, xref: object): Dict {
    const dict = new internals.Dict(xref);
    for (const [key, value] of Object.entries(entries)) {
      const isDict = typeof value === 'object' && !Array.isArray(value);
      dict.set(
        key,
        typeof value === 'string' ? Name.get(value) : isDict ? toDict(value, xref) : value,
      );
    }
    return dict;
  }

  // pdf.js does not tell an annotation which page it is on.
  const pages = new WeakMap<object, ShownPage>();
  override(
    Page.prototype,
    'getOperatorList',
    (original) =>
      async function (options) {
        // A damaged annotation is left for pdf.js to warn of.
        await Promise.allSettled(
          this.annotations.map(async (each) =>
            pages.set(await this.xref.fetchIfRefAsync(each), this),
          ),
        );
        return original.call(this, options);
      },
  );

  override(
    Annotation.prototype,
    'setAppearance',
    (original) =>
      function (dict) {
        original.call(this, dict);
        const page = pages.get(dict);
        const form = page && !this.appearance && plainMarkup(markupOf(dict), page);
        if (!form) return;
        const bytes = new TextEncoder().encode(form.content);
        this.appearance = new Stream(bytes, 0, bytes.length, toDict(form.entries, dict.xref));
        // The form is fitted to this, and is in the page's own coordinates.
        this.rectangle = [...form.entries.BBox];
      },
  );
}
