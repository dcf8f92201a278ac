import { distance, type Point } from '@/lib/plane';

/** From the lift of one finger to the landing of the next. */
export const DOUBLE_TAP_MS = 500;
export const DOUBLE_TAP_DP = 24;
/** On a busy phone, several touches can be reported before the first one's gesture is. */
const KEPT_TOUCHES = 16;

/** Where a finger landed in the window. Times are the system's, so a busy app cannot stretch them. */
interface Touch extends Point {
  downAt: number;
  upAt?: number;
}

const isNear = (one: Point, other: Point): boolean => distance(one, other) <= DOUBLE_TAP_DP;

/**
 * Ignores the second tap of a double tap, whichever control is under the finger by then. It assumes
 * that every accepted tap saved something or changed the screen, so controls need not opt in.
 */
export class DoubleTapGuard {
  /** Newest first. */
  private touches: Touch[] = [];
  private acted?: { touch: Touch; repeatable?: string };

  touchDown({ x, y }: Point, downAt: number): void {
    this.touches = [{ x, y, downAt }, ...this.touches].slice(0, KEPT_TOUCHES);
  }

  touchUp(time: number): void {
    for (const touch of this.touches) touch.upAt ??= time;
  }

  /** Whether the newest touch is the second half of a double tap. */
  isInSecondTap(): boolean {
    const [touch] = this.touches;
    return touch !== undefined && this.followsAction(touch);
  }

  /**
   * Whether a press counts. `repeatable` identifies a control that takes both taps of a double tap.
   */
  admitPress(time: number, repeatable?: string): boolean {
    const [touch] = this.touches;
    // Some screen readers send a mouse's click with no touch before it.
    const isByTouch = touch !== undefined && time - (touch.upAt ?? time) <= DOUBLE_TAP_MS;
    return !isByTouch || this.admit(touch, repeatable);
  }

  /** Whether a gesture counts. It has no timestamp, so its touch is found by where it began. */
  admitGesture(start: Point): boolean {
    const touch = this.touches.find((each) => isNear(each, start));
    return !touch || this.admit(touch);
  }

  private admit(touch: Touch, repeatable?: string): boolean {
    const isRepeat = repeatable !== undefined && repeatable === this.acted?.repeatable;
    if (!isRepeat && this.followsAction(touch)) return false;
    this.acted = { touch, repeatable };
    return true;
  }

  /**
   * Whether it is close in place and time to the last accepted touch. That touch itself counts, so
   * that it cannot also press what it has opened.
   */
  private followsAction(touch: Touch): boolean {
    const first = this.acted?.touch;
    if (!first || !isNear(first, touch)) return false;
    return touch.downAt - (first.upAt ?? first.downAt) <= DOUBLE_TAP_MS;
  }
}

export const doubleTapGuard = new DoubleTapGuard();
