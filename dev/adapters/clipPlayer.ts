import type { ClipPlayer } from '@/services/clipPlayer';

export const browserClipPlayer = {} as ClipPlayer;
