import type { Point } from '@/lib/plane';

/** A proposed pin. `x` and `y` are fractions of the sheet, at the middle of the dot. */
export interface FoundWeld extends Point {
  /** The weld number that the sheet prints for it. No two on a sheet have the same. */
  code: string | null;
  /** The dot is misshapen, or unlike the sheet's others, so the user should look at it. */
  isDoubtful: boolean;
}
