// The customary ranges overlap. These limits give each tempo one name.
const TEMPO_MARKINGS = [
  { name: 'Prestissimo', minBpm: 200 },
  { name: 'Presto', minBpm: 168 },
  { name: 'Vivace', minBpm: 156 },
  { name: 'Allegro', minBpm: 120 },
  { name: 'Moderato', minBpm: 108 },
  { name: 'Andante', minBpm: 76 },
  { name: 'Adagio', minBpm: 66 },
  { name: 'Larghetto', minBpm: 60 },
  { name: 'Largo', minBpm: 40 },
];

export function getTempoMarking(bpm: number): string {
  return TEMPO_MARKINGS.find(({ minBpm }) => bpm >= minBpm)?.name ?? 'Grave';
}
