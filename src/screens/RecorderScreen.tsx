import { useWindowDimensions } from 'react-native';
import { Glow } from '@/components/Glow';
import { MicrophonePrompt } from '@/components/MicrophonePrompt';
import { ClipList } from '@/components/recorder/ClipList';
import { QualitySelect } from '@/components/recorder/QualitySelect';
import { RecordPanel } from '@/components/recorder/RecordPanel';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useStoreValue } from '@/hooks/useStores';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

export function RecorderScreen() {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const isMicrophoneAllowed = useStoreValue('permission', ({ status }) => status === 'granted');
  const isRecording = useStoreValue('recorder', ({ status }) => status === 'recording');
  const hasClips = useStoreValue('clipLibrary', ({ clips }) => clips.length > 0);

  return (
    <Screen backdrop={<Glow color="danger" isVisible={isRecording} />}>
      <TabHeader title="Recorder" action={<QualitySelect />} />
      {isMicrophoneAllowed && <RecordPanel isRecording={isRecording} isCompact={isCompact} />}
      <ClipList
        header={!isMicrophoneAllowed && <MicrophonePrompt hasIcon={!hasClips && !isCompact} />}
      />
    </Screen>
  );
}
