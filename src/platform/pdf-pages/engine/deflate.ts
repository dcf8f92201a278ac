export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * Compresses what `produce` writes with the system's deflate, since JavaScript takes seconds a
 * sheet.
 */
export async function deflated(
  produce: (write: (bytes: Bytes) => Promise<void>) => Promise<void>,
): Promise<Bytes> {
  const { writable, readable } = new CompressionStream('deflate');
  const writer = writable.getWriter();
  const [whole] = await Promise.all([
    new Response(readable).arrayBuffer(),
    produce((bytes) => writer.write(bytes)).then(() => writer.close()),
  ]);
  return new Uint8Array(whole);
}
