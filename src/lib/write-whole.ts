/** An atomic file write: the file exists whole after `commit`, or not at all. */
export interface FileWriter<Written = void> {
  /** The chunk may be held for a while, so the caller does not change it afterwards. */
  write(chunk: Uint8Array): Promise<void>;
  commit(): Promise<Written>;
  abandon(): Promise<void>;
}

export type Produce = (write: FileWriter['write']) => Promise<void>;

/** Leaves the whole file, or nothing. */
export async function writeWhole<Written>(
  creating: Promise<FileWriter<Written>>,
  produce: Produce,
): Promise<Written> {
  const writer = await creating;
  try {
    await produce(writer.write);
    return await writer.commit();
  } catch (error) {
    await writer.abandon().catch(() => undefined);
    throw error;
  }
}
