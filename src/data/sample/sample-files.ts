// The files in assets/sample, which scripts/make-sample.mjs and scripts/sample/isometric.ts draw.
export const SAMPLE_PICTURES = [
  'bead',
  'gauge',
  'undersize',
  'porosity',
  'undercut',
  'ground',
  'repaired',
] as const;

export type SamplePicture = (typeof SAMPLE_PICTURES)[number];

export const SHEET_SIZES = {
  drawing: { widthPx: 2448, heightPx: 3168 },
  isometric: { widthPx: 2448, heightPx: 1584 },
};

export type SampleSheet = keyof typeof SHEET_SIZES;

export type SampleFile =
  | `${SampleSheet}.png`
  | `${SampleSheet}-small.png`
  | `${SampleSheet}-vector.pdf`
  | `${SamplePicture}.jpg`
  | `${SamplePicture}-small.jpg`;

export type ReadSampleFile = (name: SampleFile) => Promise<Uint8Array>;

export const PICTURE_SIZE = { widthPx: 1280, heightPx: 960 };
