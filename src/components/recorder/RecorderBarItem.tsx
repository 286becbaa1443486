import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { ActivityBarItem } from '@/components/ActivityBarItem';
import { useStoreValue } from '@/hooks/useStores';
import { formatClockDuration } from '@/lib/time';

export function RecorderBarItem() {
  const isRecording = useStoreValue('recorder', (state) => state.status === 'recording');
  const elapsedSec = useStoreValue('recorder', (state) => state.elapsedSec);
  const stopRecording = useStoreValue('recorder', (state) => state.stopRecording);
  if (!isRecording) return null;

  return (
    <ActivityBarItem
      screenName="Recorder"
      toolName="Recorder"
      icon={Mic}
      color="danger"
      title={formatClockDuration(elapsedSec)}
      detail="Recording"
      action={{ label: 'Stop recording', icon: Square, onPress: stopRecording }}
    />
  );
}
