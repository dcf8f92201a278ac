import { setTimeout as delay } from 'node:timers/promises';

import type { Page } from '@playwright/test';

export interface Spot {
  x: number;
  y: number;
}

const STEPS = 12;

/** Real touches, through the browser's own input pipeline. */
export async function fingers(page: Page) {
  const session = await page.context().newCDPSession(page);
  let held: Spot[] = [];
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', spots: Spot[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spots.map((spot, id) => ({ ...spot, id })),
    });
  return {
    down: (...spots: Spot[]) => send('touchStart', (held = spots)),
    async slide(...ends: Spot[]) {
      for (let step = 1; step <= STEPS; step++) {
        const between = (from: number, to: number) => from + ((to - from) * step) / STEPS;
        await send(
          'touchMove',
          held.map(({ x, y }, n) => ({ x: between(x, ends[n]!.x), y: between(y, ends[n]!.y) })),
        );
      }
      held = ends;
    },
    up: () => send('touchEnd', []),
  };
}

export async function drag(page: Page, from: Spot, to: Spot) {
  const hand = await fingers(page);
  await hand.down(from);
  await hand.slide(to);
  await hand.up();
}

/** Two fingers either side of `centre`, from one distance apart to another. */
export async function pinch(page: Page, centre: Spot, from: number, to: number) {
  const apart = (gap: number) =>
    [-1, 1].map((side) => ({ ...centre, x: centre.x + (side * gap) / 2 }));
  const hand = await fingers(page);
  await hand.down(...apart(from));
  await hand.slide(...apart(to));
  await hand.up();
}

const CONTACT_MS = 40;

interface DoubleTap {
  /** From the first lift to the second landing. With several, a tap follows at each. */
  gapMs?: number | number[];
  /** Where the second lands, if not on the first. */
  second?: Spot;
  /** Holds the second touch back, as a busy app does: until the next screen is up, for one. */
  between?: () => Promise<unknown>;
}

/** Each touch carries its own time, as a touch screen's does, so the gap is exact on any machine. */
export async function doubleTap(page: Page, first: Spot, options: DoubleTap = {}) {
  const { gapMs = 100, second = first, between } = options;
  const session = await page.context().newCDPSession(page);
  async function tap(spot: Spot, downAt: number) {
    for (const [type, touchPoints, at] of [
      ['touchStart', [spot], downAt],
      ['touchEnd', [], downAt + CONTACT_MS],
    ] as const) {
      const touch = { type, touchPoints: [...touchPoints], timestamp: at / 1000 };
      await session.send('Input.dispatchTouchEvent', touch);
    }
  }
  await page.evaluate('tapsToPace = 1');
  const liftedAt = Date.now();
  await tap(first, liftedAt - CONTACT_MS);
  for (const gap of [gapMs].flat()) {
    await between?.();
    await delay(Math.max(0, liftedAt + gap - Date.now()));
    await tap(second, liftedAt + gap);
  }
  await page.evaluate('tapsToPace = Infinity');
  await session.detach();
}
