import type { Fault, PageLimit } from '../protocol';

export class PictureLost extends Error {}

export class OverLimit extends Error {
  constructor(readonly limit: PageLimit) {
    super(`The page is over the limit on ${limit}.`);
  }
}

export function faultOf(error: unknown): Fault {
  if (error instanceof OverLimit) return error.limit;
  if (error instanceof PictureLost) return 'picture';
  return error instanceof Error && error.name === 'PasswordException' ? 'password' : 'damaged';
}
