import { Glow } from '@/components/Glow';
import { MicrophonePrompt } from '@/components/MicrophonePrompt';
import { ClipList } from '@/components/recorder/ClipList';
import { QualitySelect } from '@/components/recorder/QualitySelect';
import { RecordPanel } from '@/components/recorder/RecordPanel';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useStoreValue } from '@/hooks/useStores';

export function RecorderScreen() {
  const isShortScreen = useIsShortScreen();
  const isMicrophoneAllowed = useStoreValue('permission', ({ status }) => status === 'granted');
  const isRecording = useStoreValue('recorder', ({ status }) => status === 'recording');
  const hasClips = useStoreValue('clipLibrary', ({ clips }) => clips.length > 0);

  return (
    <Screen backdrop={<Glow color="danger" isVisible={isRecording} />}>
      <TabHeader title="Recorder" action={<QualitySelect />} />
      {isMicrophoneAllowed && <RecordPanel isRecording={isRecording} />}
      <ClipList
        header={!isMicrophoneAllowed && <MicrophonePrompt hasIcon={!hasClips && !isShortScreen} />}
      />
    </Screen>
  );
}
