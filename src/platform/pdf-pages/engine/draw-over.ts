import type { TaskInput } from '../protocol';
import { blankCanvas, encodeCanvas } from './canvas';
import type { Work } from './work';

/** The job's source is a picture. A canvas keeps nothing of it but the pixels. */
export async function drawOver(
  { strokes, width }: TaskInput<'drawOver'>,
  { reading: { source }, send }: Work,
): Promise<boolean> {
  const bytes = (await source.readRange(0, source.size)) as Uint8Array<ArrayBuffer>;
  const picture = await createImageBitmap(new Blob([bytes])).catch(() => null);
  if (!picture) return false;
  const context = blankCanvas(picture);
  const scale = picture.width / width;
  context.drawImage(picture, 0, 0);
  picture.close();
  context.scale(scale, scale);
  context.lineCap = context.lineJoin = 'round';
  for (const stroke of strokes) {
    context.strokeStyle = stroke.color;
    context.lineWidth = stroke.width;
    context.stroke(new Path2D(stroke.path));
  }
  await send(await encodeCanvas(context, 'jpeg'));
  return true;
}
