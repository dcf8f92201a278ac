/** Something the app declines to do, with a message written for the user. */
export class Refusal extends Error {
  constructor(
    message: string,
    /** The form field that the message belongs beside. */
    readonly field?: string,
  ) {
    super(message);
  }
}

/** The user backed out of a question that a save asked. The form stays as it is, and says nothing. */
export class SaveCancelled extends Error {}

export const LOW_STORAGE =
  'Not enough storage. Free some space on this device and try again. Nothing you entered is lost.';

// How browsers, SQLite, Android and iOS each report a full disk.
const OUT_OF_SPACE =
  /QuotaExceeded|storage quota|SQLITE_FULL|disk is full|ENOSPC|No space left|enough space|out of space/i;

function causesOf(error: unknown): unknown[] {
  return error instanceof Error && error.cause ? [error, ...causesOf(error.cause)] : [error];
}

/** Only the root cause: a database error's wrapper quotes the user's own text. */
export function rootMessage(error: unknown): string {
  const root = causesOf(error).at(-1);
  return root instanceof Error ? root.message : String(root);
}

export const isOutOfSpace = (error: unknown): boolean =>
  !(error instanceof Refusal) && OUT_OF_SPACE.test(String(causesOf(error).at(-1)));

/** What to tell the user about anything that was thrown. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isOutOfSpace(error)) return LOW_STORAGE;
  return `That did not work, and nothing was changed. Try again. (${rootMessage(error)})`;
}
