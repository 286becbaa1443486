import Metronome from 'lucide-react-native/icons/metronome';
import Square from 'lucide-react-native/icons/square';
import { ActivityBarItem } from '@/components/ActivityBarItem';
import { useStoreValue } from '@/hooks/useStores';
import { formatTimeSignature, getSubdivisionName } from '@/lib/metronome/timeSignature';

export function MetronomeBarItem() {
  const isPlaying = useStoreValue('metronome', (state) => state.isPlaying);
  const config = useStoreValue('metronome', (state) => state.config);
  const stopMetronome = useStoreValue('metronome', (state) => state.stopMetronome);
  if (!isPlaying) return null;

  return (
    <ActivityBarItem
      screenName="Metronome"
      toolName="Metronome"
      icon={Metronome}
      title={`${config.bpm} BPM`}
      detail={`${formatTimeSignature(config)} · ${getSubdivisionName(config, config.subdivision)}`}
      action={{ label: 'Stop metronome', icon: Square, onPress: stopMetronome }}
    />
  );
}
