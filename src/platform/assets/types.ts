/** The bytes of a file that is bundled with the app, from what `require` gives for it. */
export type ReadAsset = (module: number) => Promise<Uint8Array>;
