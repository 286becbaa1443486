import { WaveFile } from 'wavefile';
import { RECORDING_FORMATS } from '@/constants/audio';
import { LEVEL_POLL_INTERVAL_MS } from '@/constants/recorder';
import { createConnection } from '@/db/connection';
import { createRecordingQueries } from '@/db/recordingQueries';
import { convertMidiToHz } from '@/lib/notes';
import type { Clip } from '@/lib/recorder/clips';
import { formatDefaultClipName } from '@/lib/recorder/clipText';
import { convertDbfsToLevel, createWaveform } from '@/lib/recorder/levels';
import type { RecordQuality } from '@/lib/settings';
import type { Services } from '@/services';
import { writeFile } from '../adapters/fileStore';

interface SampleDefinition {
  name?: string;
  quality: RecordQuality;
  durationSec: number;
  noteDurationSec: number;
}

const NEWEST_SAMPLES: SampleDefinition[] = [
  { name: 'Etude, bars 9 to 16', quality: 'high', durationSec: 24, noteDurationSec: 3 },
  { quality: 'high', durationSec: 12, noteDurationSec: 1 },
  { name: 'Riff idea', quality: 'standard', durationSec: 8, noteDurationSec: 0.5 },
  { name: 'Lesson, slow movement', quality: 'standard', durationSec: 68, noteDurationSec: 4 },
];
// Every older clip is this short, so that thousands of them are written quickly.
const OLDER_SAMPLE: SampleDefinition = {
  quality: 'standard',
  durationSec: 2,
  noteDurationSec: 0.5,
};

const MELODY_MIDIS = [57, 60, 64, 69, 67, 64, 62, 60];
const NOTE_GAINS = [0.6, 0.35, 0.5, 0.25, 0.45];
const DECAY_PER_NOTE = 4;
const BITS_PER_SAMPLE = 16;
const CLIP_INTERVAL_MS = 11 * 3_600_000;
const WRITE_BATCH_SIZE = 50;

/** A plucked melody as a WAV file with the bit rate of its quality, so that its size is typical. */
function renderSample({ name, quality, durationSec, noteDurationSec }: SampleDefinition) {
  const sampleRateHz = RECORDING_FORMATS[quality].bitsPerSecond / BITS_PER_SAMPLE;

  function getNote(timeSec: number) {
    const noteIndex = Math.floor(timeSec / noteDurationSec);
    const decay = Math.exp(-DECAY_PER_NOTE * (timeSec / noteDurationSec - noteIndex));
    return {
      hz: convertMidiToHz(MELODY_MIDIS[noteIndex % MELODY_MIDIS.length], 440),
      gain: decay * NOTE_GAINS[noteIndex % NOTE_GAINS.length],
    };
  }

  const samples = Int16Array.from({ length: durationSec * sampleRateHz }, (_, index) => {
    const timeSec = index / sampleRateHz;
    const { hz, gain } = getNote(timeSec);
    return 32767 * gain * Math.sin(2 * Math.PI * hz * timeSec);
  });
  const durationMs = durationSec * 1000;
  const levels = Array.from({ length: durationMs / LEVEL_POLL_INTERVAL_MS }, (_, index) =>
    convertDbfsToLevel(20 * Math.log10(getNote((index * LEVEL_POLL_INTERVAL_MS) / 1000).gain)),
  );

  const wavFile = new WaveFile();
  wavFile.fromScratch(1, sampleRateHz, String(BITS_PER_SAMPLE), samples);
  const contents = new Blob([new Uint8Array(wavFile.toBuffer())]);
  return { name, quality, durationMs, waveform: createWaveform(levels), contents };
}

export async function addSampleClips(services: Services, clipCount: number): Promise<void> {
  const newestSamples = NEWEST_SAMPLES.map(renderSample);
  const olderSample = renderSample(OLDER_SAMPLE);

  const samples = Array.from({ length: clipCount }, (_, index) => {
    const { name, contents, ...clipFields } = newestSamples[index] ?? olderSample;
    const id = crypto.randomUUID();
    const createdAt = new Date(Date.now() - index * CLIP_INTERVAL_MS);
    const clip: Clip = {
      ...clipFields,
      id,
      fileName: `${id}.wav`,
      name: name ?? formatDefaultClipName(createdAt),
      sizeBytes: contents.size,
      createdAt: createdAt.toISOString(),
      loop: false,
    };
    return { clip, contents };
  });

  // The rows come first, or the app's launch scan could recover the files as unsaved takes.
  await createConnection(await services.openDatabase()).runTransaction(async (transaction) => {
    const recordings = createRecordingQueries(transaction);
    for (const { clip } of samples) await recordings.put(clip);
  });

  for (let startIndex = 0; startIndex < clipCount; startIndex += WRITE_BATCH_SIZE) {
    const batch = samples.slice(startIndex, startIndex + WRITE_BATCH_SIZE);
    await Promise.all(
      batch.map(({ clip, contents }) =>
        writeFile(services.fileStore.getClipUri(clip.fileName), contents),
      ),
    );
  }
}
