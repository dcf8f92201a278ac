// A day's statement is one text, in which each saved statement starts and ends a line.

export const holdsStatement = (text: string, saved: string): boolean =>
  `\n${text.trim()}\n`.includes(`\n${saved}\n`);

/** Adds the saved statement at the end, or takes it out. What was typed around it stays. */
export function toggleStatement(text: string, saved: string): string {
  const framed = `\n${text.trim()}\n`;
  return (
    holdsStatement(text, saved) ? framed.replace(`\n${saved}\n`, '\n') : framed + saved
  ).trim();
}

/** What the text says besides the saved statements. */
export const unsavedPart = (text: string, saved: readonly string[]): string =>
  saved.reduce(
    (rest, each) => (holdsStatement(rest, each) ? toggleStatement(rest, each) : rest),
    text.trim(),
  );
