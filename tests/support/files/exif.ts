type Tag = [id: number, value: number | string];

/** One directory of tags at `offset`, followed by the text that they point to. */
function directory(offset: number, tags: Tag[]) {
  const table = Buffer.alloc(6 + 12 * tags.length);
  let texts = Buffer.alloc(0);
  table.writeUInt16BE(tags.length);
  tags.forEach(([id, value], index) => {
    const at = 2 + 12 * index;
    const isText = typeof value === 'string';
    const isShort = id === ORIENTATION;
    table.writeUInt16BE(id, at);
    table.writeUInt16BE(isText ? 2 : isShort ? 3 : 4, at + 2);
    table.writeUInt32BE(isText ? value.length + 1 : 1, at + 4);
    const place = offset + table.length + texts.length;
    table.writeUInt32BE(isText ? place : isShort ? value << 16 : value, at + 8);
    if (isText) texts = Buffer.concat([texts, Buffer.from(`${value}\0`)]);
  });
  return Buffer.concat([table, texts], ROOM);
}

const ORIENTATION = 0x0112;
const ROOM = 128;

/** Found in the GPS tags of every file that `withExif` makes. */
export const GPS_TEXT = 'SECRET-SITE';

/** The JPEG as a camera would tag it. */
export function withExif(
  jpeg: Buffer,
  { orientation = 1, clock = '2026:11:05 23:30:00', offset = '-08:00' } = {},
) {
  const [camera, gps] = [8 + ROOM, 8 + 2 * ROOM];
  const body = Buffer.concat([
    Buffer.from('Exif\0\0MM\0*\0\0\0\x08', 'latin1'),
    directory(8, [
      [ORIENTATION, orientation],
      [0x8769, camera],
      [0x8825, gps],
    ]),
    directory(camera, [
      [0x9003, clock],
      [0x9011, offset],
    ]),
    directory(gps, [[0x0012, GPS_TEXT]]),
  ]);
  const marker = Buffer.from([0xff, 0xe1, 0, 0]);
  marker.writeUInt16BE(body.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), marker, body, jpeg.subarray(2)]);
}

/** The start of a PNG of that size, with no pixels. */
export function pngHeader(width: number, height: number) {
  const header = Buffer.from('89504e470d0a1a0a0000000d4948445200000000000000000802000000', 'hex');
  header.writeUInt32BE(width, 16);
  header.writeUInt32BE(height, 20);
  return Buffer.concat([header], 64);
}
