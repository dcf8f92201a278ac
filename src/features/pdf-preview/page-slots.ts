import type { Size } from '@/platform/pdf-pages/types';

export interface Slot {
  pageNumber: number;
  offset: number;
  /** With the gap above the page. */
  length: number;
  box: Size;
}

/** Stacks the pages, each as wide as the column. */
export function slotsOf(pages: readonly Size[], width: number, gap: number): Slot[] {
  let end = 0;
  return pages.map((page, index) => {
    const height = Math.round((width * page.height) / page.width);
    const slot = {
      pageNumber: index + 1,
      offset: end,
      length: height + gap,
      box: { width, height },
    };
    end += slot.length;
    return slot;
  });
}

/** A place in the file that holds at any zoom: 2.5 is half way down page 2. */
export function placeAt(slots: readonly Slot[], offset: number): number {
  const slot = slots.find((each) => offset < each.offset + each.length);
  if (!slot) return slots.length;
  return slot.pageNumber + Math.max(0, offset - slot.offset) / slot.length;
}

export function offsetOf(slots: readonly Slot[], place: number): number {
  const slot = slots[Math.floor(place) - 1];
  return slot ? slot.offset + (place % 1) * slot.length : 0;
}
