import { Refusal } from '@/lib/failures';

import { jpegOnWhite } from './canvas';
import { createHostChannel } from './host-channel';
import { AccessDenied } from './types';

/** Shows the stream, and answers with the photo, or with null on Cancel. */
export const viewfinder = createHostChannel<MediaStream, Blob | null>();

async function openCamera(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      // Unasked, a browser gives 640 × 480.
      video: { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } },
    });
  } catch (error) {
    const { name } = error as Error;
    if (name === 'NotAllowedError') throw new AccessDenied();
    throw new Refusal(
      name === 'NotReadableError'
        ? 'The camera is busy. Close the other program that uses it, and try again.'
        : 'This browser found no camera. Choose a picture instead.',
    );
  }
}

export function captureFrame(video: HTMLVideoElement): Promise<Blob> {
  return jpegOnWhite(video, { widthPx: video.videoWidth, heightPx: video.videoHeight }, 0.95);
}

export async function takePicture(): Promise<File[]> {
  const stream = await openCamera();
  try {
    const frame = await viewfinder.request(stream);
    return frame ? [new File([frame], 'Camera picture')] : [];
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}
