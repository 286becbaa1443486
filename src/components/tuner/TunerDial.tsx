import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { NoteReadout } from '@/components/NoteReadout';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStoreValue } from '@/hooks/useStores';
import { DIAL_HEIGHT, DIAL_WIDTH } from './dialGeometry';
import { DialScale } from './DialScale';
import { Needle } from './Needle';

const MAX_SCALE = 1.4;

function TargetNote({ scale }: { scale: number }) {
  const isOwnTonePlaying = useStoreValue('tuner', (state) => state.isOwnTonePlaying);
  const writtenMidi = useStoreValue(
    'tuner',
    ({ tuning: { reading }, config }) =>
      reading && reading.targetMidi + config.transpositionSemitones,
  );

  if (writtenMidi !== null) return <NoteReadout midi={writtenMidi} fontSize={126 * scale} />;
  return (
    <Icon
      icon={isOwnTonePlaying ? Volume2 : AudioLines}
      size={80 * scale}
      strokeWidth={5 * scale}
      color="muted"
    />
  );
}

/** The scale, the needle and the note, sized to the available space. */
export function TunerDial() {
  const { width, height, onLayout } = useLayoutSize();
  const scale = Math.min(width / DIAL_WIDTH, height / DIAL_HEIGHT);
  const maxHeight = DIAL_HEIGHT * Math.min(MAX_SCALE, (width || DIAL_WIDTH) / DIAL_WIDTH);

  return (
    <View onLayout={onLayout} style={[styles.container, { maxHeight }]}>
      {scale > 0 && (
        <View style={[styles.dial, { width: DIAL_WIDTH * scale, height: DIAL_HEIGHT * scale }]}>
          <DialScale scale={scale} />
          <Needle scale={scale} />
          <View style={styles.note}>
            <TargetNote scale={scale} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: 92 },
  // Absolute, so that the dial's size does not affect the space from which it is computed.
  dial: { position: 'absolute' },
  note: {
    position: 'absolute',
    top: '36%',
    height: '68%',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
