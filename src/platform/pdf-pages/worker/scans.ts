// pdf.js would turn each bit of a scan into four bytes, even to shrink it: 2 GB for an A0 sheet at
// 600 dpi. Here it stays packed, and `engine/packed-scans.ts` draws it.
import { override, type Image, type Internals } from './internals';
import { LEAST_SCAN_PIXELS, type PackedScan } from './messages';

const isScan = ({ bpc, numComps, smask, mask, jpxDecoderOptions, width, height }: Image): boolean =>
  bpc * numComps === 1 &&
  !smask &&
  !mask &&
  !jpxDecoderOptions &&
  width * height >= LEAST_SCAN_PIXELS;

const brightness = (color: number[]): number => color.reduce((sum, value) => sum + value);

async function packedScan(image: Image): Promise<PackedScan> {
  const { width, height, colorSpace, needsDecode } = image;
  const data = await image.getImageBytes(Math.ceil(width / 8) * height, {});
  const colorOf = (bit: number): number[] => [
    ...colorSpace.getRgb([needsDecode ? 1 - bit : bit], 0),
    255,
  ];
  const inkBit = brightness(colorOf(1)) < brightness(colorOf(0)) ? 1 : 0;
  if (inkBit) for (let at = 0; at < data.length; at++) data[at] = ~(data[at] ?? 0);
  return { data, width, height, colors: { ink: colorOf(inkBit), paper: colorOf(1 - inkBit) } };
}

export function keepScansPacked({ PDFImage, ImageKind }: Internals): void {
  override(
    PDFImage.prototype,
    'createImageData',
    (original) =>
      async function (forceRGBA, asBitmap) {
        if (forceRGBA || !isScan(this)) return original.call(this, forceRGBA, asBitmap);
        return { ...(await packedScan(this)), kind: ImageKind.GRAYSCALE_1BPP };
      },
  );

  override(
    PDFImage,
    'createMask',
    (original) =>
      function (options) {
        const { dict } = options.image;
        const pixels = Number(dict?.get('W', 'Width')) * Number(dict?.get('H', 'Height'));
        const isOffscreenCanvasSupported =
          options.isOffscreenCanvasSupported && pixels < LEAST_SCAN_PIXELS;
        return original.call(this, { ...options, isOffscreenCanvasSupported });
      },
  );
}
