/** Mounted once, in the root layout. A phone has its own camera screen, but no canvas. */
export { WhiteCanvasHost as PictureHost } from '@/platform/pictures/white-canvas-host';
