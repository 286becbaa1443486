export const MAX_CLIP_DURATION_SEC = 600;
export const MAX_CLIP_NAME_LENGTH = 60;
export const MIN_FREE_STORAGE_BYTES = 50_000_000;
export const CLIP_PAGE_SIZE = 50;
export const SKIP_INTERVAL_SEC = 5;

export const LEVEL_POLL_INTERVAL_MS = 50;
/** The number of bars in the level meter and in a clip's waveform. */
export const LEVEL_BAR_COUNT = 56;
