import type { CallMedia } from '@/lib/device/call-media';

import { CAPTURE_CONSTRAINTS } from './video-quality';

const VIDEO = { ...CAPTURE_CONSTRAINTS, facingMode: 'user' };
/** One missing device fails the whole request, so each is also tried alone. */
const REQUESTS = [{ audio: true, video: VIDEO }, { audio: true }, { video: VIDEO }];

export interface Capture {
  stream: MediaStream | null;
  /** The reason for any track that `stream` lacks. */
  missingTrackReason: 'denied' | 'unavailable';
}

/** Captures the microphone and the front camera, or whichever of them can be used. */
export async function captureMedia(callMedia: Pick<CallMedia, 'getUserMedia'>): Promise<Capture> {
  let missingTrackReason: Capture['missingTrackReason'] = 'denied';
  for (const constraints of REQUESTS) {
    try {
      return { stream: await callMedia.getUserMedia(constraints), missingTrackReason };
    } catch (error) {
      const { name } = error as Error;
      // A phone reports this when both were denied. Another request would prompt again.
      if (name === 'SecurityError') break;
      if (name !== 'NotAllowedError') missingTrackReason = 'unavailable';
    }
  }
  return { stream: null, missingTrackReason };
}
