import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Square from 'lucide-react-native/icons/square';
import { ActivityBarItem } from '@/components/ActivityBarItem';
import { useStoreValue } from '@/hooks/useStores';
import { formatNote } from '@/lib/noteNames';
import { formatFrequency } from '@/lib/tone/format';

export function ToneBarItem() {
  const { isPlaying, config, hz, stopTone } = useStoreValue('tone', (state) => state);
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  if (!isPlaying) return null;

  const isNote = config.mode === 'note';
  return (
    <ActivityBarItem
      screenName="ToneGenerator"
      toolName="Tone Generator"
      icon={AudioWaveform}
      title={isNote ? formatNote(config.midi, naming) : `${hz} Hz`}
      detail={isNote ? formatFrequency(hz) : undefined}
      action={{ label: 'Stop tone', icon: Square, onPress: stopTone }}
    />
  );
}
