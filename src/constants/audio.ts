export const FRAME_SAMPLE_COUNT = 2048;
export const TUNER_SAMPLE_RATE_HZ = 44_100;
export const TICK_INTERVAL_MS = 50;

/** A fade-out that an audio client schedules in `stop` must end within this time. */
export const OUTPUT_DRAIN_MS = 80;

export const RECORD_QUALITIES = ['standard', 'high'] as const;

/** Mono AAC formats of the recorder. */
export const RECORDING_FORMATS = {
  standard: { sampleRateHz: 44_100, bitsPerSecond: 64_000 },
  high: { sampleRateHz: 48_000, bitsPerSecond: 192_000 },
} as const;

export const QUALITY_LABELS = { standard: 'Standard', high: 'High' };

export const QUALITY_OPTIONS = RECORD_QUALITIES.map((value) => ({
  value,
  label: QUALITY_LABELS[value],
}));
