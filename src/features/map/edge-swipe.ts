/** From iOS 26 a swipe anywhere goes back, which on a map is a pan. */
export const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };
