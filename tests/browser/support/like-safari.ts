/**
 * For the page, before its own scripts. Safari and iOS up to 26 cannot iterate a `ReadableStream`, so
 * no test may, on the page or in a worker that is started from a blob, as the PDF engine's is.
 */
export function removeStreamIterator() {
  const removal = 'delete ReadableStream.prototype[Symbol.asyncIterator];';
  Reflect.deleteProperty(ReadableStream.prototype, Symbol.asyncIterator);
  globalThis.Blob = new Proxy(Blob, {
    construct(Original, [parts, options]) {
      const isScript = options?.type === 'text/javascript';
      return new Original(isScript ? [...parts, `\n;${removal}`] : parts, options);
    },
  });
}
