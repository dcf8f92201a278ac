import '@/lib/text-decoder';

import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { chardet } from 'jschardet';

import { notASpreadsheet } from './refusals';

/** The detector's names, and the decoder's. Given cp1250 too, it reads a lone Ø as Ř. */
const ENCODINGS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  cp1252: 'windows-1252',
  cp1251: 'windows-1251',
  cp1254: 'windows-1254',
  gb18030: 'gb18030',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
};

/** `chosen` is the user's answer, where the letters came out wrong. */
export function decodeText(bytes: Uint8Array, chosen?: string): { text: string; encoding: string } {
  const { encoding: detected } = chardet.detect(bytes, {
    // The only accent may be in the last row.
    maxBytes: bytes.length,
    includeEncodings: Object.keys(ENCODINGS),
    compatNames: false,
  });
  const encoding = chosen ?? ENCODINGS[detected ?? ''] ?? 'utf-8';
  const text = legacyHookDecode(bytes, encoding);
  // It names none for a picture, nor for text that is full of control characters.
  if (detected === null && text.includes('\uFFFD')) throw notASpreadsheet();
  return { text, encoding };
}
