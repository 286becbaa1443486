import type { ClipRecorder } from '@/services/clipRecorder';

export const browserClipRecorder = {} as ClipRecorder;
