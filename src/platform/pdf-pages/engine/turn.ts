import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { isIntact, sealed } from '@/lib/page-seal';

import type { TaskInput } from '../protocol';
import { blankCanvas, encodeCanvas } from './canvas';
import type { Work } from './work';

/** The job's source is a picture. */
export async function turnPicture(
  { turns, format }: TaskInput<'turnPicture'>,
  { reading: { source }, send }: Work,
): Promise<boolean> {
  const bytes = (await source.readRange(0, source.size)) as Uint8Array<ArrayBuffer>;
  const picture = await createImageBitmap(new Blob([bytes])).catch(() => null);
  if (!picture) return false;
  const { width, height } = picture;
  const context = blankCanvas(turns % 2 ? { width: height, height: width } : picture);
  context.imageSmoothingEnabled = false;
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.rotate((turns * Math.PI) / 2);
  context.drawImage(picture, -width / 2, -height / 2);
  picture.close();
  await send(await encodeCanvas(context, format));
  return true;
}

/** The job's source is a stored page. A damaged one is refused, since a new seal would hide that. */
export async function turnPage(
  turns: number,
  { reading: { source }, send }: Work,
): Promise<boolean> {
  const bytes = await source.readRange(0, source.size);
  if (!isIntact(bytes)) return false;
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  const page = pdf.getPage(0);
  page.setRotation(degrees((page.getRotation().angle + 90 * turns) % 360));
  await send(sealed(await pdf.save({ useObjectStreams: false, updateFieldAppearances: false })));
  return true;
}
