// The files in assets/sample, which scripts/make-sample.mjs draws.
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

export type SampleFile =
  | 'drawing.png'
  | 'drawing-small.png'
  | 'drawing-vector.pdf'
  | `${SamplePicture}.jpg`
  | `${SamplePicture}-small.jpg`;

export type ReadSampleFile = (name: SampleFile) => Promise<Uint8Array>;

export const SHEET_SIZE = { widthPx: 2448, heightPx: 3168 };
export const PICTURE_SIZE = { widthPx: 1280, heightPx: 960 };
