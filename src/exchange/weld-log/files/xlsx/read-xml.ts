import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { decode, Parser } from 'saxen';

import { LONGEST_ROW, notASpreadsheet } from '../refusals';
import type { Archive } from './archive';

/** With their entities as written; see `unescaped`. */
export type Attributes = Record<string, string | undefined>;

/** Names come without their prefix. Attributes are parsed only if they are asked for. */
export interface XmlHandler {
  open(name: string, attributes: () => Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

const LONG_REFERENCE = /&#(x[\da-f]{5}|\d{5,6});/gi;

/** saxen alone would cut a character such as `&#128512;` to 16 bits. */
export const unescaped = (text = ''): string =>
  text.includes('&')
    ? decode(text.replace(LONG_REFERENCE, (_, code) => String.fromCodePoint(Number(`0${code}`))))
    : text;

export const isTrue = (value: string | undefined): boolean => value === '1' || value === 'true';

const unprefixed = (name: string): string => name.slice(name.indexOf(':') + 1);

export async function readXml(archive: Archive, path: string, handler: XmlHandler): Promise<void> {
  const parser = new Parser()
    .on('openTag', (name, attributes) => handler.open(unprefixed(name), attributes))
    .on('text', (text) => handler.text?.(unescaped(text)))
    .on('cdata', (text) => handler.text?.(text))
    .on('closeTag', (name) => handler.close?.(unprefixed(name)));
  const decoder = new TextDecoder();
  let waiting = '';
  await archive.read(path, (piece) => {
    const text = decoder.decode(piece, { stream: true });
    // Whole tags only: given half an attribute, saxen takes a > inside it for the end of the tag.
    const lastTag = text.lastIndexOf('<');
    if (lastTag >= 0) {
      parser.write(waiting + text.slice(0, lastTag));
      waiting = text.slice(lastTag);
    } else if ((waiting += text).length > LONGEST_ROW) throw notASpreadsheet();
  });
  parser.write(waiting).end();
}
