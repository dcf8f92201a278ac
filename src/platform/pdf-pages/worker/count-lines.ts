const SPACE = 32;
/** Of the operators that count, in letters. */
const LONGEST = 2;

const codeOf = (operator: string): number =>
  [...operator].reduce((code, letter) => (code << 8) | letter.charCodeAt(0), 0);

/** Lines, curves, rectangles, runs of text, and placed forms and pictures. */
const IS_COUNTED = new Uint8Array(2 ** 16);
for (const operator of ['l', 'c', 'v', 'y', 're', 'Tj', 'TJ', 'Do'])
  IS_COUNTED[codeOf(operator)] = 1;

/** What may stand next to an operator. After one that opens a name or a string comes no operator. */
const [CLOSES, OPENS] = [1, 2];
const DELIMITERS = new Uint8Array(256).fill(CLOSES, 0, SPACE + 1);
for (const mark of ')]>') DELIMITERS[codeOf(mark)] = CLOSES;
for (const mark of '([</') DELIMITERS[codeOf(mark)] = OPENS;

/** How many things a content stream draws. It does not parse, so a lone `l` in a text counts too. */
export function countLines(content: Uint8Array): number {
  let [lines, word, length] = [0, 0, 0];
  for (let at = 0; at <= content.length; at++) {
    const byte = content[at] ?? SPACE;
    if (DELIMITERS[byte]) {
      if (length <= LONGEST) lines += IS_COUNTED[word] ?? 0;
      word = 0;
      length = DELIMITERS[byte] === OPENS ? LONGEST + 1 : 0;
    } else if (++length <= LONGEST) word = (word << 8) | byte;
  }
  return lines;
}
