import type { Fault } from '../protocol';

export class PictureLost extends Error {}

export function faultOf(error: unknown): Fault {
  if (error instanceof PictureLost) return 'picture';
  return error instanceof Error && error.name === 'PasswordException' ? 'password' : 'damaged';
}
