// The report copies a stored page's streams without opening them, so it would not notice damage
// inside one. A sum in a comment after the PDF's end tells it, at a fraction of the cost.

const LABEL = '\n%Sum ';
const SEAL_LENGTH = LABEL.length + 8;

/** Part of the stored format, so it must not change. CRC-32 takes three times as long without a JIT. */
function sealOf(bytes: Uint8Array): string {
  const words = new Int32Array(Math.ceil(bytes.length / 4));
  new Uint8Array(words.buffer).set(bytes);
  let sum = bytes.length;
  for (let at = 0; at < words.length; at++) sum = (sum * 33 + (words[at] as number)) | 0;
  return LABEL + (sum >>> 0).toString(16).padStart(8, '0');
}

export function sealed(pdf: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(pdf.length + SEAL_LENGTH);
  bytes.set(pdf);
  bytes.set(new TextEncoder().encode(sealOf(pdf)), pdf.length);
  return bytes;
}

/** A page that comes with the app has no seal, and only has to reach its end. */
export function isIntact(bytes: Uint8Array): boolean {
  const tail = String.fromCharCode(...bytes.subarray(-SEAL_LENGTH));
  return /%%EOF\s*$/.test(tail) || tail === sealOf(bytes.subarray(0, -SEAL_LENGTH));
}
